import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemRow, Pill} from '../../components';
import type {Outcome, StocktakeScope} from '../../domain/stocktakes';
import {
  useCurrentMember,
  useIsNarrow,
  usePersonName,
  useRecord,
} from '../../hooks';
import {OUTCOME_TONES} from './outcomeDisplay';

interface OutcomeRowProps extends Omit<
  ComponentProps<typeof ItemRow>,
  'subtitle'
> {
  outcome: Outcome;
  scope: StocktakeScope;
  /** Leaves the outcome out, where a section title or the checkbox already tells it. */
  hidesOutcome?: boolean;
}

/** An item with its outcome, and with what helps to find it or explains where it came from. */
export function OutcomeRow({
  outcome,
  scope,
  hidesOutcome,
  ...rowProps
}: OutcomeRowProps) {
  const {t} = useTranslation();
  const {assetTag, status, location, holderId, parentCaseId} = rowProps.item;
  const holderName = usePersonName(holderId);
  const isMine = useCurrentMember().id === holderId;
  const holderText = isMine
    ? t('inventory.detail.heldByYou')
    : t('inventory.detail.heldBy', {name: holderName});
  const parentCase = useRecord('items', parentCaseId);
  const caseName =
    parentCase?.id === scope.caseId ? undefined : parentCase?.name;
  const hasOtherLocation = outcome === 'unexpected' && location !== scope.name;

  const label = !hidesOutcome && t(`stocktake.outcomes.${outcome}`);
  // A pill and a checkbox together would leave a narrow row no room for the name.
  const isLabelInline = useIsNarrow() && !!rowProps.action;

  return (
    <ItemRow
      subtitle={[
        isLabelInline && label,
        assetTag,
        holderName
          ? holderText
          : status !== 'available' && t(`common.itemStatus.${status}`),
        caseName ?? (hasOtherLocation && location),
      ]}
      trailing={
        label && !isLabelInline ? (
          <Pill tone={OUTCOME_TONES[outcome]} label={label} />
        ) : null
      }
      {...rowProps}
    />
  );
}
