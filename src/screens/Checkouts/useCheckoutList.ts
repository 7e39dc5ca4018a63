import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {isOverdue, sortByDueDate} from '../../domain/checkouts';
import type {Checkout} from '../../domain/records';
import {useCollection, useNow, useSession} from '../../hooks';
import {fetchClosedCheckouts} from '../../services/checkouts.api';

export const CHECKOUT_FILTERS = ['mine', 'all', 'overdue', 'closed'] as const;

export type CheckoutFilter = (typeof CHECKOUT_FILTERS)[number];

/** Open checkouts come from the replica. Closed ones are paged from the server. */
export function useCheckoutList(filter: CheckoutFilter) {
  const {account, api} = useSession();
  const openCheckouts = useCollection('checkouts');
  const now = useNow();
  const closedQuery = useInfiniteQuery({
    queryKey: ['checkout', 'closed'],
    queryFn: ({pageParam}) => fetchClosedCheckouts(api, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    enabled: filter === 'closed',
  });

  const checkouts = useMemo(() => {
    if (filter === 'closed') {
      return closedQuery.data?.pages.flatMap(page => page.results) ?? [];
    }
    const isIncluded = {
      mine: (checkout: Checkout) => checkout.assigneeId === account.profile.id,
      all: () => true,
      overdue: (checkout: Checkout) => isOverdue(checkout, now),
    }[filter];
    return sortByDueDate(openCheckouts.getAll().filter(isIncluded));
  }, [account, closedQuery.data, filter, now, openCheckouts]);

  return {checkouts, closedQuery};
}
