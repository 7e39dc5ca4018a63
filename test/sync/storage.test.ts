import {openAccountStorages} from '../../src/core/account';
import {createWorkspace} from '../harness/members';
import {openSyncedClient} from '../harness/SyncClient';
import {buildNewItem, fetchAssetTags} from './requests';

let admin;
let client;

beforeEach(async () => {
  admin = await createWorkspace();
  client = await openSyncedClient(admin);
});

function openStorages() {
  return openAccountStorages(client.device.storage, client.session.account);
}

test('20 offline operations are still pending after the app is killed', async () => {
  client.link.setOffline(true);
  for (let index = 0; index < 20; index++) {
    await client.enqueue(buildNewItem(`A-${index}`));
  }

  await client.restart();

  expect([client.queue.length, client.data.pendingIds.size]).toEqual([20, 20]);
});

test('an operation that cannot be stored is refused and never sent', async () => {
  client.device.storage.isFull = true;

  await expect(client.enqueue(buildNewItem('A-1'))).rejects.toMatchObject({
    code: 'storage_full',
  });

  await client.sync();
  expect([client.queue, await fetchAssetTags(admin)]).toEqual([[], []]);
});

test('a discard that cannot be stored leaves the queue as it was', async () => {
  client.link.setOffline(true);
  await client.enqueue(buildNewItem('A-1'), buildNewItem('A-2'));
  const {queue} = client;
  client.device.storage.isFull = true;

  await expect(
    client.session.engine.queue.discardOperation(queue[0].id),
  ).rejects.toMatchObject({code: 'storage_full'});

  expect(client.queue).toEqual(queue);
});

test('operations stored before the storage filled up are still sent', async () => {
  client.link.setOffline(true);
  await client.enqueue(buildNewItem('A-1'));
  client.device.storage.isFull = true;
  client.link.setOffline(false);

  await client.sync();

  expect([client.status.isStorageFull, await fetchAssetTags(admin)]).toEqual([
    true,
    ['A-1'],
  ]);
});

test('records pulled while the storage was full are stored once there is room', async () => {
  const item = await admin.createItem();
  client.device.storage.isFull = true;
  await client.sync();
  client.device.storage.isFull = false;

  await client.sync();
  await client.restart();

  expect(client.data.items.get(item.id)).toEqual(item);
});

test.each([
  ['is corrupt', '{"queue":"[{', 'storage_unreadable'],
  [
    'comes from a later release',
    JSON.stringify({_persist: JSON.stringify({version: 999})}),
    'storage_too_new',
  ],
])(
  'a stored queue that %s is reported and left untouched',
  async (_, storedText, code) => {
    const {state} = openStorages();
    client.session.close();
    state.setString('store', storedText);

    await expect(client.restart()).rejects.toMatchObject({code});

    expect(state.getString('store')).toBe(storedText);
  },
);

test('a corrupt replica is pulled again, and the queue stays', async () => {
  const item = await admin.createItem();
  await client.sync();
  client.link.setOffline(true);
  await client.enqueue(buildNewItem('A-1'));
  openStorages().slots[0].setString(`items/${item.id}`, '{');

  await client.restart();
  client.link.setOffline(false);
  await client.sync();

  expect(client.data.items.size).toBe(2);
});
