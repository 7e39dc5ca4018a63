import type {Item} from '../domain/records';
import {groupBy} from '../utils/groupBy';
import {returnItems} from './operations/checkouts.operations';
import type {OperationRequest} from './operations/defineOperation';

/** Returns the requests that return `items` undamaged: one for each checkout that holds some. */
export function buildReturns(items: readonly Item[]): OperationRequest[] {
  return [...groupBy(items, item => item.checkoutId)].map(
    ([checkoutId, checkoutItems]) =>
      returnItems({checkoutId, itemIds: checkoutItems.map(item => item.id)}),
  );
}
