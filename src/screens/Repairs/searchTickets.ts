import type {Collection} from '../../domain/Collection';
import {createSearchIndex} from '../../domain/indexes';
import {searchItems} from '../../domain/inventory';
import type {Item, RepairTicket} from '../../domain/records';

const searchIssues = createSearchIndex<RepairTicket>({
  getSearchText: ticket => ticket.issue,
  getSortKey: ticket => ticket.createdAt,
});

/** Returns the tickets whose issue or item matches `query`, newest first. */
export function searchTickets(
  tickets: Collection<RepairTicket>,
  items: Collection<Item>,
  query: string,
): RepairTicket[] {
  if (query.trim() === '') {
    return searchIssues(tickets).reverse();
  }
  const matchesIssue = searchIssues.createMatcher(query);
  const matchesItem = searchItems.createMatcher(query);
  return searchIssues(tickets, '', ticket => {
    const item = items.get(ticket.itemId);
    return matchesIssue(ticket) || (!!item && matchesItem(item));
  }).reverse();
}
