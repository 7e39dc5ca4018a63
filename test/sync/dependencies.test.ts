import {returnItems} from '../../src/sync/operations/checkouts.operations';
import {findBlockers} from '../../src/sync/queue/dependencies';
import {generateId} from '../../src/utils/ids';
import {createWorkspace} from '../harness/members';
import {openSyncedClient} from '../harness/SyncClient';
import {buildCheckout, buildNewItem} from './requests';

const duplicateId = generateId();
const checkoutId = generateId();

let admin;
let client;
let existingItem;
let otherItem;

// The phone creates an item whose tag turns out to be used, and checks it out with another one.
beforeEach(async () => {
  admin = await createWorkspace();
  otherItem = await admin.createItem();
  client = await openSyncedClient(admin);
  existingItem = await admin.createItem({assetTag: 'A-1'});
  await client.enqueue(
    buildNewItem('A-1', duplicateId),
    buildCheckout(admin, [duplicateId, otherItem.id], checkoutId),
  );
  await client.sync();
});

test('an operation waits for the rejected one that it depends on', () => {
  const [creation, checkout] = client.queue;

  expect(findBlockers(client.queue).get(checkout.id)).toBe(creation);
});

test('an operation that depends on a waiting one waits too', async () => {
  await client.enqueue(returnItems({checkoutId, itemIds: [otherItem.id]}));

  await client.sync();

  expect(findBlockers(client.queue).size).toBe(2);
});

test('using the existing item points the waiting operations at it', async () => {
  await client.session.engine.queue.redirectOperations(
    client.queue[0].id,
    duplicateId,
    existingItem.id,
  );
  await client.sync();

  expect([
    client.queue,
    client.data.items.get(existingItem.id).holderId,
  ]).toEqual([[], admin.id]);
});

test('a corrected operation lets the waiting ones go', async () => {
  await client.session.engine.queue.replaceOperation(
    client.queue[0].id,
    buildNewItem('A-2', duplicateId),
  );
  await client.sync();

  expect([client.queue, client.data.items.get(duplicateId).holderId]).toEqual([
    [],
    admin.id,
  ]);
});

test('discarding an operation keeps its dependents, with the reason', async () => {
  await client.session.engine.queue.discardOperation(client.queue[0].id);

  expect(client.queue).toMatchObject([
    {type: 'checkout.create', rejection: {code: 'dependency_discarded'}},
  ]);
});

test('retrying such a dependent commits what is still possible', async () => {
  const [creation, checkout] = client.queue;
  await client.session.engine.queue.discardOperation(creation.id);

  await client.session.engine.queue.retryOperation(checkout.id);
  await client.sync();

  expect(client.data.checkouts.get(checkoutId).itemIds).toEqual([otherItem.id]);
});
