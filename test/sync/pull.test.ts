import {addCleanup} from '../harness/cleanups';
import {createWorkspace} from '../harness/members';
import {openSyncedClient, SyncClient} from '../harness/SyncClient';
import {buildNewItem, isWrite} from './requests';

function limitPageSize(client: SyncClient, limit: number) {
  client.session.api.interceptors.request.use(config => ({
    ...config,
    params: config.params && {...config.params, limit},
  }));
}

function failLaterPages(client: SyncClient) {
  let firstPageRequest;
  client.link.getFault = ({path}) => {
    firstPageRequest ??= path.includes('cursor') ? undefined : path;
    return firstPageRequest && path.includes('cursor') ? 503 : undefined;
  };
}

async function interruptFirstSync() {
  const admin = await createWorkspace();
  for (let index = 0; index < 6; index++) {
    await admin.createItem();
  }
  const client = await SyncClient.create(admin);
  addCleanup(() => client.close());
  limitPageSize(client, 4);
  failLaterPages(client);
  await client.sync();
  return client;
}

test('an interrupted first sync reports its progress and is incomplete', async () => {
  const client = await interruptFirstSync();

  expect([client.status.fullPullProgress, client.data.isComplete]).toEqual([
    0.5,
    false,
  ]);
});

test('an interrupted first sync resumes from its cursor after a restart', async () => {
  const client = await interruptFirstSync();
  client.link.getFault = () => undefined;
  await client.restart();
  client.link.requests.length = 0;

  await client.sync();

  expect(client.link.requests[0].path).toContain('cursor=');
  expect([client.data.items.size, client.data.isComplete]).toEqual([6, true]);
});

describe('after a change of role', () => {
  let item;
  let client;

  beforeEach(async () => {
    const admin = await createWorkspace();
    const secondAdmin = await admin.inviteMember('Jon Keller', 'admin');
    await admin.post('/customers', {name: 'Bright Studio'});
    item = await admin.createItem();
    client = await openSyncedClient(secondAdmin);
    await admin.put(`/members/${secondAdmin.id}`, {role: 'member'});
  });

  test('a full pull drops what the member may no longer see, also from the storage', async () => {
    await client.sync();
    await client.restart();

    expect([client.data.customers.size, client.data.items.size]).toEqual([
      0, 1,
    ]);
    expect(JSON.stringify(client.device.storage.getAllEntries())).not.toContain(
      'Bright Studio',
    );
  });

  test('the old replica stays in use until the full pull is complete', async () => {
    limitPageSize(client, 1);
    failLaterPages(client);

    await client.sync();

    expect(client.data.items.get(item.id)).toEqual(item);
  });

  test('a full pull keeps the queue', async () => {
    client.link.getFault = request => (isWrite(request) ? 429 : undefined);
    await client.enqueue(buildNewItem('A-1'));

    await client.sync();

    expect([client.data.customers.size, client.queue.length]).toEqual([0, 1]);
  });
});

test('a pull that is requested during a pull runs afterwards', async () => {
  const client = await openSyncedClient(await createWorkspace());
  client.link.requests.length = 0;
  client.link.getFault = () => {
    client.link.getFault = () => undefined;
    client.session.engine.pull();
    return undefined;
  };

  await client.session.engine.pull();

  expect(client.link.requests).toHaveLength(2);
});

test('records and collections that did not change keep their identity', async () => {
  const admin = await createWorkspace();
  const [changedItem, otherItem] = [
    await admin.createItem(),
    await admin.createItem(),
  ];
  const client = await openSyncedClient(admin);
  const before = client.data;

  await admin.put(`/items/${changedItem.id}`, {location: 'Bay 3'});
  await client.sync();

  expect(client.data.items.get(otherItem.id)).toBe(
    before.items.get(otherItem.id),
  );
  expect(client.data.members).toBe(before.members);
});
