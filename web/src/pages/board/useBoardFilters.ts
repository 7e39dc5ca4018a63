import {useSearchParams} from 'react-router';
import type {Schemas} from '../../../../src/services/types';
import type {BoardFilters} from '../../api/board';

export const STATUS_LABELS: Record<Schemas['BoardFilter'], string> = {
  available: 'Available',
  checked_out: 'Out',
  overdue: 'Overdue',
  in_repair: 'In repair',
  retired: 'Retired',
};

export const STATUSES = Object.keys(STATUS_LABELS) as Schemas['BoardFilter'][];

/** Keeps the filters in the URL, so that a filtered board can be bookmarked and linked to. */
export function useBoardFilters(): [
  BoardFilters,
  (filters: BoardFilters) => void,
] {
  const [params, setParams] = useSearchParams();
  const filters = {
    query: params.get('query') ?? undefined,
    status: STATUSES.find(status => status === params.get('status')),
    holderId: params.get('holderId') ?? undefined,
  };

  function setFilters(nextFilters: BoardFilters) {
    const entries = Object.entries(nextFilters).filter(([, value]) => value);
    // The search input is controlled by the URL, so a deferred update would drop keystrokes.
    setParams(entries, {
      replace: true,
      preventScrollReset: true,
      flushSync: true,
    });
  }

  return [filters, setFilters];
}
