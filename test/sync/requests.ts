import {createCheckout} from '../../src/sync/operations/checkouts.operations';
import {createItem} from '../../src/sync/operations/items.operations';
import {generateId} from '../../src/utils/ids';
import type {TestMember} from '../harness/members';
import type {RecordedRequest} from '../harness/NetworkLink';

export function buildNewItem(assetTag: string, id = generateId()) {
  return createItem({id, name: `Item ${assetTag}`, assetTag});
}

export function buildCheckout(
  member: TestMember,
  itemIds: string[],
  id = generateId(),
) {
  return createCheckout({
    id,
    itemIds,
    assigneeId: member.id,
    assigneeType: 'member',
  });
}

export function isWrite({method}: RecordedRequest) {
  return method !== 'GET';
}

export async function fetchAssetTags(member: TestMember) {
  return (await member.get('/items')).results.map(item => item.assetTag);
}
