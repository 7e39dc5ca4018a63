import {useQuery} from '@tanstack/react-query';
import {ChevronLeft, ChevronRight, Package, SearchX} from 'lucide-react';
import {useEffect, useState} from 'react';
import {useNavigate} from 'react-router';
import {
  BOARD_PAGE_SIZE,
  type BoardFilters,
  buildBoardQuery,
} from '../../api/board';
import {useProfile} from '../../api/profile';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryContent} from '../../components/QueryContent';
import {formatCount} from '../../utils/format';
import styles from './Board.module.css';
import {BoardTable} from './BoardTable';

const SEARCH_DELAY_MS = 150;

interface BoardResultsProps {
  filters: BoardFilters;
  onClearFilters(): void;
}

/** Shows one page at a time, so the cost of a live update does not grow with the inventory. */
export function BoardResults({
  filters: {query, status, holderId},
  onClearFilters,
}: BoardResultsProps) {
  // `cursors` holds the cursor of each page after the first, up to the visible one.
  const [{filters, cursors}, setView] = useState({
    filters: {query, status, holderId},
    cursors: [] as string[],
  });
  useEffect(() => {
    const timer = setTimeout(
      () => setView({filters: {query, status, holderId}, cursors: []}),
      SEARCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [query, status, holderId]);
  const page = useQuery(buildBoardQuery(filters, cursors.at(-1)));

  function showPage(nextCursors: string[]) {
    setView({filters, cursors: nextCursors});
    window.scrollTo({top: 0});
  }

  return (
    <QueryContent query={page}>
      {({results, nextCursor}) => {
        if (results.length === 0 && cursors.length === 0) {
          return Object.values(filters).some(Boolean) ? (
            <NoMatches onClearFilters={onClearFilters} />
          ) : (
            <NoGear />
          );
        }
        const offset = cursors.length * BOARD_PAGE_SIZE;
        return (
          <>
            <BoardTable rows={results} />
            {(nextCursor || offset > 0) && (
              <nav className={styles.pagination} aria-label="Pages">
                <small>
                  Items {formatCount(offset + 1)}–
                  {formatCount(offset + results.length)}
                </small>
                <Button
                  variant="secondary"
                  isCompact
                  icon={ChevronLeft}
                  aria-label="Previous page"
                  disabled={offset === 0}
                  onClick={() => showPage(cursors.slice(0, -1))}
                />
                <Button
                  variant="secondary"
                  isCompact
                  icon={ChevronRight}
                  aria-label="Next page"
                  disabled={!nextCursor || page.isPlaceholderData}
                  onClick={() =>
                    nextCursor && showPage([...cursors, nextCursor])
                  }
                />
              </nav>
            )}
          </>
        );
      }}
    </QueryContent>
  );
}

function NoMatches({onClearFilters}: {onClearFilters(): void}) {
  return (
    <EmptyState
      icon={SearchX}
      title="No gear matches"
      hint="Try another search, status or holder.">
      <Button variant="secondary" onClick={onClearFilters}>
        Clear filters
      </Button>
    </EmptyState>
  );
}

function NoGear() {
  const isAdmin = useProfile().role === 'admin';
  const navigate = useNavigate();
  return (
    <EmptyState
      icon={Package}
      title="No gear yet"
      hint="Items added in the Kitcall app appear here straight away.">
      {isAdmin && (
        <Button onClick={() => navigate('/import-export')}>
          Import a spreadsheet
        </Button>
      )}
    </EmptyState>
  );
}
