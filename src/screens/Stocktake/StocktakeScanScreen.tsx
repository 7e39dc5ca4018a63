import {useTranslation} from 'react-i18next';
import {
  Button,
  MissingRecordScreen,
  type Scan,
  type ScanFeedback,
  ScanHint,
  ScannedRows,
  ScanScreen,
} from '../../components';
import {getCaseContents} from '../../domain/cases';
import {countExpectedOnSite, isCountable} from '../../domain/stocktakes';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {isCountedOutcome} from './outcomeDisplay';
import {OutcomeRow} from './OutcomeRow';
import type {StocktakeDraft} from './stocktake.slice';
import {useDraftOutcomes} from './useDraftOutcomes';
import {useDraft} from './useDrafts';

const MAX_ROW_COUNT = 20;

export function StocktakeScanScreen({
  navigation,
  route,
}: ScreenProps<RouteName.StocktakeScan>) {
  const {t} = useTranslation();
  const draft = useDraft(route.params.stocktakeId);
  return draft ? (
    <CountScanner draft={draft} onDone={navigation.goBack} />
  ) : (
    <MissingRecordScreen title={t('stocktake.title')} />
  );
}

function CountScanner({
  draft,
  onDone,
}: {
  draft: StocktakeDraft;
  onDone: () => void;
}) {
  const {t} = useTranslation();
  const {items, outcomes, groups, setCounted} = useDraftOutcomes(draft);
  const recentItems = items.getMany(draft.countedIds.slice(0, MAX_ROW_COUNT));

  // A closed case proves nothing about its contents, so counting them takes a press.
  const lastItem = recentItems[0];
  const uncountedContentIds = (
    lastItem ? getCaseContents(items, lastItem.id) : []
  )
    .filter(
      ({id, status}) =>
        !isCountedOutcome(outcomes.get(id)) &&
        status !== 'checked_out' &&
        status !== 'retired',
    )
    .map(({id}) => id);

  const countItem = ({item}: Scan): ScanFeedback | undefined => {
    if (!item) {
      return undefined;
    }
    const {id, name} = item;
    if (!isCountable(items, draft, id)) {
      return {tone: 'warning', label: t('stocktake.scan.ownCase')};
    }
    const outcome = outcomes.get(id);
    setCounted([id], true);
    if (isCountedOutcome(outcome)) {
      return {tone: 'warning', label: t('stocktake.scan.repeated', {name})};
    }
    return outcome
      ? {tone: 'success', label: t('stocktake.scan.found', {name})}
      : {tone: 'warning', label: t('stocktake.scan.unexpected', {name})};
  };

  return (
    <ScanScreen
      title={draft.name}
      onScan={countItem}
      footer={
        <>
          {uncountedContentIds.length > 0 && (
            <Button
              isCompact
              variant="secondary"
              label={t('stocktake.scan.countContents', {
                count: uncountedContentIds.length,
              })}
              onPress={() => setCounted(uncountedContentIds, true)}
            />
          )}
          <Button
            label={t('stocktake.scan.review', {
              found: groups.foundItemIds.length,
              total: countExpectedOnSite(groups),
            })}
            onPress={onDone}
          />
        </>
      }>
      {recentItems.length > 0 ? (
        <ScannedRows>
          {recentItems.map(item => (
            <OutcomeRow
              key={item.id}
              item={item}
              scope={draft}
              outcome={outcomes.get(item.id) ?? 'unexpected'}
              onPress={null}
            />
          ))}
        </ScannedRows>
      ) : (
        <ScanHint
          title={t('stocktake.scan.title')}
          hint={t('stocktake.scan.hint')}
        />
      )}
    </ScanScreen>
  );
}
