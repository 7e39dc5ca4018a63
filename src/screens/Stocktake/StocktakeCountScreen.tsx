import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash-2';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Checkbox,
  HeaderButton,
  ListScreen,
  MissingRecordScreen,
  NoResultsState,
  Notice,
  SearchField,
  SyncPill,
} from '../../components';
import {searchItems} from '../../domain/inventory';
import {isCountable, type Outcome} from '../../domain/stocktakes';
import {useIsReplicaComplete} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {CountSummary} from './CountSummary';
import {isCountedOutcome} from './outcomeDisplay';
import {OutcomeRow} from './OutcomeRow';
import type {StocktakeDraft} from './stocktake.slice';
import {useDraftActions} from './useDraftActions';
import {useDraftOutcomes} from './useDraftOutcomes';
import {useDraft} from './useDrafts';

type Props = ScreenProps<RouteName.StocktakeCount>;

export function StocktakeCountScreen({navigation, route}: Props) {
  const {t} = useTranslation();
  const currentDraft = useDraft(route.params.stocktakeId);
  // A finished or discarded draft stays visible while the screen slides away.
  const [firstDraft] = useState(currentDraft);
  const draft = currentDraft ?? firstDraft;
  return draft ? (
    <CountList draft={draft} navigation={navigation} />
  ) : (
    <MissingRecordScreen title={t('stocktake.title')} />
  );
}

function CountList({
  draft,
  navigation,
}: {draft: StocktakeDraft} & Pick<Props, 'navigation'>) {
  const {t} = useTranslation();
  const {items, expectedItems, outcomes, groups, setCounted} =
    useDraftOutcomes(draft);
  const {finishDraft, discardDraft, isFinishing} = useDraftActions(
    draft,
    groups,
    navigation,
  );
  const isReplicaComplete = useIsReplicaComplete();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Outcome | null>(null);

  // A search also finds gear from elsewhere, so that an item without a label can be counted.
  // It does not depend on the count, so a scan does not search the inventory again.
  const {caseId} = draft;
  const matches = useMemo(
    () =>
      query
        ? searchItems(
            items,
            query,
            item => !item.isCase || isCountable(items, {caseId}, item.id),
          )
        : searchItems.sortRecords(expectedItems),
    [items, query, expectedItems, caseId],
  );
  const allRows = query
    ? matches
    : [...items.getMany(groups.unexpectedItemIds), ...matches];
  const rows = filter
    ? allRows.filter(({id}) => outcomes.get(id) === filter)
    : allRows;

  return (
    <ListScreen
      title={draft.name}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Trash}
            label={t('stocktake.discard.action')}
            onPress={discardDraft}
          />
        </>
      }
      accessory={
        <SearchField
          value={query}
          onChange={setQuery}
          placeholder={t('common.searchItems')}
        />
      }
      listHeader={
        <CountSummary
          groups={groups}
          caption={t('stocktake.countHint')}
          filter={filter}
          onChangeFilter={setFilter}
        />
      }
      rows={rows}
      renderRow={item => {
        const outcome = outcomes.get(item.id);
        const isCounted = isCountedOutcome(outcome);
        const toggleItem = () => setCounted([item.id], !isCounted);

        return (
          <OutcomeRow
            item={item}
            scope={draft}
            outcome={outcome ?? 'unexpected'}
            hidesOutcome={outcome !== 'checkedOut' && outcome !== 'unexpected'}
            action={
              <Checkbox
                isChecked={isCounted}
                label={item.name}
                onChange={toggleItem}
              />
            }
            onPress={toggleItem}
          />
        );
      }}
      emptyState={
        query ? (
          <NoResultsState onClear={() => setQuery('')} />
        ) : (
          <Notice
            tone="neutral"
            text={t(
              filter
                ? 'stocktake.noneWithOutcome'
                : 'stocktake.nothingExpected',
            )}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('stocktake.finish.action')}
            isDisabled={!isReplicaComplete}
            isLoading={isFinishing}
            onPress={finishDraft}
          />
          <Button
            icon={ScanLine}
            label={t('stocktake.scan.action')}
            onPress={() =>
              navigation.navigate(RouteName.StocktakeScan, {
                stocktakeId: draft.id,
              })
            }
          />
        </ButtonRow>
      }
    />
  );
}
