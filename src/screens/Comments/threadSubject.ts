import type {Comment} from '../../domain/comments';
import type {Collections} from '../../domain/records';

/** Returns the name of a thread's shoot or task, or of its ticket's item. */
export function getThreadSubject(
  data: Collections,
  parentType: Comment['parentType'],
  parentId: string,
): string | undefined {
  switch (parentType) {
    case 'shoot':
      return data.shoots.get(parentId)?.name;
    case 'task':
      return data.tasks.get(parentId)?.title;
    case 'ticket': {
      const ticket = data.tickets.get(parentId);
      return ticket && (data.items.get(ticket.itemId)?.name ?? ticket.issue);
    }
  }
}
