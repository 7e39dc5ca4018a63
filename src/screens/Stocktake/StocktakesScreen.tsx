import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, HeaderButton, ListScreen, SyncPill} from '../../components';
import type {Stocktake} from '../../domain/stocktakes';
import {useCollection} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {flattenSections} from '../../utils/listSections';
import type {StocktakeDraft} from './stocktake.slice';
import {DraftRow, ResultRow} from './StocktakeRows';
import {useDrafts} from './useDrafts';

export function StocktakesScreen({
  navigation,
}: ScreenProps<RouteName.Stocktakes>) {
  const {t} = useTranslation();
  const drafts = useDrafts();
  const stocktakes = useCollection('stocktakes');
  const results = useMemo(
    () =>
      [...stocktakes.getAll()].sort(
        (first, second) =>
          Date.parse(second.finishedAt) - Date.parse(first.finishedAt),
      ),
    [stocktakes],
  );
  const rows = flattenSections<StocktakeDraft | Stocktake>([
    {title: t('stocktake.inProgress'), rows: drafts},
    {title: t('stocktake.finished'), rows: results},
  ]);
  const startStocktake = () => navigation.navigate(RouteName.StocktakeStart);

  return (
    <ListScreen
      title={t('stocktake.title')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Plus}
            label={t('stocktake.new')}
            onPress={startStocktake}
          />
        </>
      }
      rows={rows}
      renderRow={row =>
        'countedIds' in row ? (
          <DraftRow draft={row} />
        ) : (
          <ResultRow stocktake={row} />
        )
      }
      emptyState={
        <EmptyState
          icon={ClipboardCheck}
          title={t('stocktake.empty.title')}
          hint={t('stocktake.empty.hint')}
          action={{label: t('stocktake.new'), onPress: startStocktake}}
        />
      }
    />
  );
}
