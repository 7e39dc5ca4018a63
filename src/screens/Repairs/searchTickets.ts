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
  const issueMatches = new Set(searchIssues(tickets, query));
  const itemMatches = new Set<Item | undefined>(searchItems(items, query));
  return searchIssues(
    tickets,
    '',
    ticket =>
      issueMatches.has(ticket) || itemMatches.has(items.get(ticket.itemId)),
  ).reverse();
}
