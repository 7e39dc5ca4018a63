import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemRow, Pill} from '../../components';
import type {Outcome, StocktakeScope} from '../../domain/stocktakes';
import {usePersonName, useRecord} from '../../hooks';
import {OUTCOME_TONES} from './outcomeDisplay';

interface OutcomeRowProps extends Omit<
  ComponentProps<typeof ItemRow>,
  'subtitle'
> {
  outcome: Outcome;
  scope: StocktakeScope;
}

/** An item with its outcome, and with what helps to find it or explains where it came from. */
export function OutcomeRow({outcome, scope, ...rowProps}: OutcomeRowProps) {
  const {t} = useTranslation();
  const {assetTag, status, location, holderId, parentCaseId} = rowProps.item;
  const holderName = usePersonName(holderId);
  const parentCase = useRecord('items', parentCaseId);
  const caseName =
    parentCase?.id === scope.caseId ? undefined : parentCase?.name;
  const hasOtherLocation = outcome === 'unexpected' && location !== scope.name;

  return (
    <ItemRow
      subtitle={[
        assetTag,
        holderName
          ? t('stocktake.outWith', {name: holderName})
          : status !== 'available' && t(`common.itemStatus.${status}`),
        caseName ?? (hasOtherLocation && location),
      ]}
      trailing={
        <Pill
          tone={OUTCOME_TONES[outcome]}
          label={t(`stocktake.outcomes.${outcome}`)}
        />
      }
      {...rowProps}
    />
  );
}
