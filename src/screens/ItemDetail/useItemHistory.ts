import {useInfiniteQuery} from '@tanstack/react-query';
import {useSession} from '../../hooks';
import {fetchItemHistory} from '../../services/items.api';

export function useItemHistory(itemId: string) {
  const {api} = useSession();
  const query = useInfiniteQuery({
    queryKey: ['item', itemId, 'history'],
    queryFn: ({pageParam}) => fetchItemHistory(api, itemId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
  const events = query.data?.pages.flatMap(page =>
    page.results.map(event => ({
      ...event,
      id: `${event.version}.${event.position}`,
    })),
  );
  return {events, query};
}
