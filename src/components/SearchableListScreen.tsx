import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {EmptyState, type EmptyStateProps, NoResultsState} from './EmptyState';
import {HeaderButton} from './Header';
import {ListScreen, type ListScreenProps} from './ListScreen';
import {SearchField, type SearchFieldProps} from './SearchField';
import {SyncPill} from './SyncPill';

interface SearchableListScreenProps<Row> extends Pick<
  ListScreenProps<Row>,
  'title' | 'rows' | 'renderRow' | 'listFooter'
> {
  /** Whether any record exists, matching or not. If none does, search and filters are hidden. */
  hasRecords: boolean;
  search: SearchFieldProps;
  filters?: ReactNode;
  /** If set, `filters` that match nothing count as a search without results. */
  onClearFilters?: () => void;
  /** The header's plus button, and the empty state's button. */
  createAction: {label: string; onPress: () => void};
  emptyState: Pick<EmptyStateProps, 'icon' | 'title' | 'hint'>;
}

/** The list of one kind of record, with its search, its create button and both empty states. */
export function SearchableListScreen<Row extends {id: string}>({
  hasRecords,
  search,
  filters,
  onClearFilters,
  createAction,
  emptyState,
  ...listProps
}: SearchableListScreenProps<Row>) {
  const isClearable = search.value.trim() !== '' || !!onClearFilters;
  const clearSearch = () => {
    search.onChange('');
    onClearFilters?.();
  };
  return (
    <ListScreen
      {...listProps}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton icon={Plus} {...createAction} />
        </>
      }
      accessory={hasRecords && <SearchField {...search} />}
      listHeader={hasRecords && filters}
      emptyState={
        hasRecords && isClearable ? (
          <NoResultsState hasFilters={!!onClearFilters} onClear={clearSearch} />
        ) : (
          <EmptyState {...emptyState} action={createAction} />
        )
      }
    />
  );
}
