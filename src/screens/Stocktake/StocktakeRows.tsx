import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconTile, ListRow, PendingPill, Pill} from '../../components';
import {countExpectedOnSite, type Stocktake} from '../../domain/stocktakes';
import {useIsNarrow, useIsPending, usePersonName} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {formatRelativeDate} from '../../utils/dates';
import {getScopeIcon} from './outcomeDisplay';
import type {StocktakeDraft} from './stocktake.slice';
import {useDraftOutcomes} from './useDraftOutcomes';

export function DraftRow({draft}: {draft: StocktakeDraft}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const {groups} = useDraftOutcomes(draft);
  return (
    <ListRow
      title={draft.name}
      subtitle={t('stocktake.progress', {
        found: groups.foundItemIds.length,
        total: countExpectedOnSite(groups),
      })}
      leading={!isNarrow && <IconTile icon={getScopeIcon(draft)} />}
      trailing={<Pill tone="info" label={t('stocktake.continue')} />}
      onPress={() =>
        navigation.navigate(RouteName.StocktakeCount, {stocktakeId: draft.id})
      }
    />
  );
}

export function ResultRow({stocktake}: {stocktake: Stocktake}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const creatorName = usePersonName(stocktake.createdBy);
  const isNarrow = useIsNarrow();
  const isPending = useIsPending(stocktake.id);
  const missingCount = stocktake.missingItemIds.length;
  const resultPill =
    missingCount > 0 ? (
      <Pill
        tone="danger"
        label={t('stocktake.missingCount', {count: missingCount})}
      />
    ) : (
      <Pill tone="success" label={t('stocktake.complete')} />
    );
  return (
    <ListRow
      title={stocktake.name}
      subtitle={[formatRelativeDate(stocktake.finishedAt), creatorName]}
      leading={!isNarrow && <IconTile icon={getScopeIcon(stocktake)} />}
      trailing={isPending ? <PendingPill /> : resultPill}
      onPress={() =>
        navigation.navigate(RouteName.StocktakeResult, {
          stocktakeId: stocktake.id,
        })
      }
    />
  );
}
