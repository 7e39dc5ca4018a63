import MapPin from 'lucide-react-native/icons/map-pin';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  IconTile,
  ListRow,
  ListScreen,
  NoResultsState,
  Pill,
  SearchField,
} from '../../components';
import {countItemsByLocation, searchItems} from '../../domain/inventory';
import {getExpectedItems, type StocktakeScope} from '../../domain/stocktakes';
import {foldText, splitSearchTerms} from '../../domain/text';
import {useAppDispatch, useCollection} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {generateId} from '../../utils/ids';
import {flattenSections} from '../../utils/listSections';
import {getScopeIcon} from './outcomeDisplay';
import {stocktakeActions} from './stocktake.slice';
import {useDrafts} from './useDrafts';

interface ScopeRow extends StocktakeScope {
  id: string;
  assetTag?: string;
}

export function StocktakeStartScreen({
  navigation,
}: ScreenProps<RouteName.StocktakeStart>) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const drafts = useDrafts();
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');

  const rows = useMemo((): (ScopeRow | string)[] => {
    const terms = splitSearchTerms(query);
    const locations = [...countItemsByLocation(items).keys()]
      .filter(
        name => name && terms.every(term => foldText(name).includes(term)),
      )
      .sort((first, second) => first.localeCompare(second))
      .map(name => ({id: `location:${name}`, name, caseId: null}));
    const cases = searchItems(
      items,
      query,
      item => item.isCase && item.status !== 'retired',
    ).map(({id, name, assetTag}) => ({id, name, assetTag, caseId: id}));
    return flattenSections<ScopeRow>([
      {title: t('stocktake.start.locations'), rows: locations},
      {title: t('stocktake.start.cases'), rows: cases},
    ]);
  }, [items, query, t]);

  const findDraft = ({name, caseId}: StocktakeScope) =>
    drafts.find(
      draft => draft.caseId === caseId && (caseId || draft.name === name),
    );

  const openCount = ({name, caseId}: StocktakeScope) => {
    const draft = findDraft({name, caseId});
    const id = draft?.id ?? generateId();
    if (!draft) {
      dispatch(stocktakeActions.startDraft({id, name, caseId}));
    }
    navigation.replace(RouteName.StocktakeCount, {stocktakeId: id});
  };

  return (
    <ListScreen
      title={t('stocktake.start.title')}
      accessory={
        items.size > 0 && (
          <SearchField
            value={query}
            onChange={setQuery}
            placeholder={t('stocktake.start.search')}
          />
        )
      }
      rows={rows}
      renderRow={row => (
        <ListRow
          title={row.name}
          subtitle={[
            row.assetTag,
            t('common.itemCount', {count: getExpectedItems(items, row).length}),
          ]}
          leading={<IconTile icon={getScopeIcon(row)} />}
          trailing={
            findDraft(row) && (
              <Pill tone="info" label={t('stocktake.continue')} />
            )
          }
          onPress={() => openCount(row)}
        />
      )}
      emptyState={
        query ? (
          <NoResultsState onClear={() => setQuery('')} />
        ) : (
          <EmptyState
            icon={MapPin}
            title={t('stocktake.start.empty.title')}
            hint={t('stocktake.start.empty.hint')}
            action={{
              label: t('inventory.newItem'),
              onPress: () => navigation.navigate(RouteName.ItemEdit),
            }}
          />
        )
      }
    />
  );
}
