import Trash from 'lucide-react-native/icons/trash-2';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Checkbox,
  HeaderButton,
  joinDetails,
  ListScreen,
  MissingRecordScreen,
  Notice,
  Pill,
  showToast,
  SyncPill,
} from '../../components';
import {searchItems} from '../../domain/inventory';
import {
  listOutcomes,
  type Outcome,
  type Stocktake,
} from '../../domain/stocktakes';
import {
  useCollection,
  useDeleteRecord,
  useEnqueue,
  useIsAdmin,
  usePersonName,
  useRecord,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {
  deleteStocktake,
  moveStocktakeItems,
} from '../../sync/operations/stocktakes.operations';
import {formatDateTime} from '../../utils/dates';
import {flattenSections} from '../../utils/listSections';
import {CountSummary} from './CountSummary';
import {OutcomeRow} from './OutcomeRow';

const SECTION_ORDER: Outcome[] = [
  'unexpected',
  'missing',
  'checkedOut',
  'found',
];

export function StocktakeResultScreen({
  navigation,
  route,
}: ScreenProps<RouteName.StocktakeResult>) {
  const {t} = useTranslation();
  const stocktake = useRecord('stocktakes', route.params.stocktakeId);
  return stocktake ? (
    <ResultList stocktake={stocktake} onDeleted={navigation.goBack} />
  ) : (
    <MissingRecordScreen title={t('stocktake.title')} />
  );
}

function ResultList({
  stocktake,
  onDeleted,
}: {
  stocktake: Stocktake;
  onDeleted: () => void;
}) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const enqueue = useEnqueue();
  const deleteRecord = useDeleteRecord();
  const isAdmin = useIsAdmin();
  const creatorName = usePersonName(stocktake.createdBy);
  const [filter, setFilter] = useState<Outcome | null>(null);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const {id: stocktakeId, name, caseId, movedItemIds} = stocktake;

  const outcomes = useMemo(() => listOutcomes(stocktake), [stocktake]);
  const rows = useMemo(() => {
    const sortedItems = searchItems.sortRecords(
      items.getMany([...outcomes.keys()]),
    );
    return flattenSections(
      (filter ? [filter] : SECTION_ORDER).map(outcome => ({
        title: t(`stocktake.outcomes.${outcome}`),
        rows: sortedItems.filter(({id}) => outcomes.get(id) === outcome),
      })),
    );
  }, [items, outcomes, filter, t]);

  const hasDestination = !caseId || !!items.get(caseId)?.isCase;
  const movableIds = stocktake.unexpectedItemIds.filter(
    id => hasDestination && items.get(id) && !movedItemIds.includes(id),
  );
  const itemIds = movableIds.filter(id => !excludedIds.includes(id));

  const moveItems = async () => {
    if (await enqueue(moveStocktakeItems({stocktakeId, itemIds}))) {
      showToast(t('stocktake.move.done', {name}));
    }
  };

  const deleteResult = async () => {
    const isDeleted = await deleteRecord(deleteStocktake({stocktakeId}), {
      title: t('stocktake.delete.title'),
      message: t('stocktake.delete.message'),
    });
    if (isDeleted) {
      onDeleted();
    }
  };

  return (
    <ListScreen
      title={name}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          {isAdmin && (
            <HeaderButton
              icon={Trash}
              label={t('stocktake.delete.action')}
              onPress={deleteResult}
            />
          )}
        </>
      }
      listHeader={
        <CountSummary
          groups={stocktake}
          caption={joinDetails([
            formatDateTime(stocktake.finishedAt),
            creatorName,
          ])}
          filter={filter}
          onChangeFilter={setFilter}
        />
      }
      rows={rows}
      renderRow={item => (
        <OutcomeRow
          item={item}
          scope={stocktake}
          hidesOutcome
          outcome={outcomes.get(item.id) ?? 'found'}
          trailing={
            movedItemIds.includes(item.id) ? (
              <Pill tone="success" label={t('stocktake.move.moved')} />
            ) : null
          }
          action={
            movableIds.includes(item.id) && (
              <Checkbox
                label={t('stocktake.move.include', {name: item.name})}
                isChecked={!excludedIds.includes(item.id)}
                onChange={isChecked =>
                  setExcludedIds(
                    isChecked
                      ? excludedIds.filter(id => id !== item.id)
                      : [...excludedIds, item.id],
                  )
                }
              />
            )
          }
        />
      )}
      emptyState={
        <Notice tone="neutral" text={t('stocktake.noneWithOutcome')} />
      }
      footer={
        movableIds.length > 0 && (
          <Button
            label={t('stocktake.move.action', {count: itemIds.length})}
            isDisabled={itemIds.length === 0}
            onPress={moveItems}
          />
        )
      }
    />
  );
}
