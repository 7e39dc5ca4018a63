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
  useConfirm,
} from '../../components';
import {searchItems} from '../../domain/inventory';
import {
  listOutcomes,
  type Outcome,
  type Stocktake,
} from '../../domain/stocktakes';
import {
  useCollection,
  useEnqueue,
  useIsAdmin,
  usePersonName,
  useRecord,
} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {
  deleteStocktake,
  moveStocktakeItems,
} from '../../sync/operations/stocktakes.operations';
import {formatDateTime} from '../../utils/dates';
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
}: ScreenProps<'StocktakeResult'>) {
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
  const confirm = useConfirm();
  const isAdmin = useIsAdmin();
  const counterName = usePersonName(stocktake.createdBy);
  const [filter, setFilter] = useState<Outcome | null>(null);
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const {id: stocktakeId, name, caseId, movedItemIds} = stocktake;

  const outcomes = useMemo(() => listOutcomes(stocktake), [stocktake]);
  const rows = useMemo(() => {
    const sortedItems = searchItems.sortRecords(
      items.getMany([...outcomes.keys()]),
    );
    return (filter ? [filter] : SECTION_ORDER).flatMap(outcome => {
      const section = sortedItems.filter(
        ({id}) => outcomes.get(id) === outcome,
      );
      return section.length > 0
        ? [t(`stocktake.outcomes.${outcome}`), ...section]
        : [];
    });
  }, [items, outcomes, filter, t]);

  const hasDestination = !caseId || !!items.get(caseId)?.isCase;
  const movableIds = stocktake.unexpectedItemIds.filter(
    id => hasDestination && items.get(id) && !movedItemIds.includes(id),
  );
  const itemIds = movableIds.filter(id => !keptIds.includes(id));

  const moveItems = async () => {
    if (await enqueue(moveStocktakeItems({stocktakeId, itemIds}))) {
      showToast(t('stocktake.move.done', {name}));
    }
  };

  const deleteResult = async () => {
    const isConfirmed = await confirm({
      title: t('stocktake.delete.title'),
      message: t('stocktake.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await enqueue(deleteStocktake({stocktakeId})))) {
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
            counterName,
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
                isChecked={!keptIds.includes(item.id)}
                onChange={isChecked =>
                  setKeptIds(
                    isChecked
                      ? keptIds.filter(id => id !== item.id)
                      : [...keptIds, item.id],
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
