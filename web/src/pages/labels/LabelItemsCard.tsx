import {useInfiniteQuery, useMutation} from '@tanstack/react-query';
import {Package, SearchX} from 'lucide-react';
import {useState} from 'react';
import {useNavigate, useSearchParams} from 'react-router';
import {MAX_LABEL_COUNT} from '../../../../src/domain/labels';
import {getErrorMessage} from '../../api/errors';
import {buildItemsQuery, fetchMatchingIds} from '../../api/labels';
import {Button} from '../../components/Button';
import {ActionRow, Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {GearSearchInput} from '../../components/GearSearchInput';
import {Identity} from '../../components/Identity';
import {ItemThumbnail} from '../../components/ItemThumbnail';
import {Notice} from '../../components/Notice';
import {Pill} from '../../components/Pill';
import {QueryContent} from '../../components/QueryContent';
import {formatCount} from '../../utils/format';
import styles from './Labels.module.css';

interface LabelItemsCardProps {
  selectedIds: string[];
  /** The items whose labels were downloaded during this visit. */
  printedIds: ReadonlySet<string>;
  onChange(selectedIds: string[]): void;
}

export function LabelItemsCard({
  selectedIds,
  printedIds,
  onChange,
}: LabelItemsCardProps) {
  const [params] = useSearchParams();
  const [query, setQuery] = useState(params.get('query') ?? '');
  const items = useInfiniteQuery(buildItemsQuery(query));
  const isFull = selectedIds.length >= MAX_LABEL_COUNT;

  // Printed items are left out, so that a large inventory prints in successive batches.
  const unprintedIds = selectedIds.filter(id => !printedIds.has(id));
  const selectAllMutation = useMutation({
    mutationFn: () =>
      fetchMatchingIds(
        query,
        new Set([...selectedIds, ...printedIds]),
        MAX_LABEL_COUNT - unprintedIds.length,
      ),
    onSuccess: ids => onChange([...unprintedIds, ...ids]),
  });
  const error = selectAllMutation.error ?? (items.data && items.error);

  function toggleItem(id: string, isSelected: boolean) {
    const otherIds = selectedIds.filter(other => other !== id);
    onChange(isSelected ? [...otherIds, id] : otherIds);
  }

  return (
    <Card
      title="Gear"
      description={`${formatCount(selectedIds.length)} selected`}
      action={
        <ActionRow>
          {selectedIds.length > 0 && (
            <Button variant="plain" isCompact onClick={() => onChange([])}>
              Clear
            </Button>
          )}
          <Button
            variant="secondary"
            isCompact
            disabled={!items.data?.pages[0]?.results.length}
            isLoading={selectAllMutation.isPending}
            onClick={() => selectAllMutation.mutate()}>
            {printedIds.size > 0 ? 'Select the rest' : 'Select all'}
          </Button>
        </ActionRow>
      }>
      <GearSearchInput query={query} onChange={setQuery} />
      {isFull && (
        <Notice tone="info">
          One PDF holds {formatCount(MAX_LABEL_COUNT)} labels. Download these,
          then select the rest.
        </Notice>
      )}
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      <QueryContent query={items}>
        {({pages}) =>
          pages[0]?.results.length === 0 ? (
            <NoItems query={query} onClearQuery={() => setQuery('')} />
          ) : (
            <div className={styles.items}>
              {pages
                .flatMap(page => page.results)
                .map(item => (
                  <label key={item.id} className={styles.item}>
                    <input
                      type="checkbox"
                      checked={selectedIds.includes(item.id)}
                      disabled={isFull && !selectedIds.includes(item.id)}
                      onChange={({target}) =>
                        toggleItem(item.id, target.checked)
                      }
                    />
                    <Identity
                      picture={<ItemThumbnail item={item} />}
                      title={item.name}
                      caption={[item.assetTag, item.location]
                        .filter(Boolean)
                        .join(' · ')}
                    />
                    {printedIds.has(item.id) && (
                      <Pill tone="success">Downloaded</Pill>
                    )}
                  </label>
                ))}
            </div>
          )
        }
      </QueryContent>
      {items.hasNextPage && (
        <Button
          variant="secondary"
          isCompact
          isLoading={items.isFetchingNextPage}
          onClick={() => items.fetchNextPage()}>
          Show more
        </Button>
      )}
    </Card>
  );
}

function NoItems({query, onClearQuery}: {query: string; onClearQuery(): void}) {
  const navigate = useNavigate();
  return query ? (
    <EmptyState
      icon={SearchX}
      title="No gear matches"
      hint="Try another name, serial or tag.">
      <Button variant="secondary" onClick={onClearQuery}>
        Clear search
      </Button>
    </EmptyState>
  ) : (
    <EmptyState
      icon={Package}
      title="No gear to label yet"
      hint="Add items in the Kitcall app, or bring in your list.">
      <Button onClick={() => navigate('/import-export')}>
        Import a spreadsheet
      </Button>
    </EmptyState>
  );
}
