import {changePassword} from '../../src/services/account.api';
import {needsAttention} from '../../src/sync/queue/PendingOp';
import {createWorkspace, PASSWORD} from '../harness/members';
import {openSyncedClient} from '../harness/SyncClient';
import {buildCheckout, buildNewItem, fetchAssetTags, isWrite} from './requests';

const SHORT_TIMEOUT_MS = 300;

let admin;
let client;

beforeEach(async () => {
  admin = await createWorkspace();
  client = await openSyncedClient(admin);
});

function failWrites(fault) {
  client.link.getFault = request => (isWrite(request) ? fault : undefined);
}

async function exhaustAttempts() {
  while (!needsAttention(client.queue[0])) {
    await client.sync();
  }
}

test('an accepted operation leaves the queue once the replica holds it', async () => {
  await client.enqueue(buildNewItem('A-1'));

  await client.sync();

  expect([client.queue, client.data.items.size]).toEqual([[], 1]);
});

test('an accepted operation stays visible until a later pull succeeds', async () => {
  client.link.getFault = request => (isWrite(request) ? undefined : 503);
  await client.enqueue(buildNewItem('A-1'));

  await client.sync();

  expect([client.queue[0].status, client.data.items.size]).toEqual([
    'acknowledged',
    1,
  ]);
});

describe('an unreachable server', () => {
  test('no connection is not counted as an attempt', async () => {
    client.link.setOffline(true);
    await client.enqueue(buildNewItem('A-1'));

    await client.sync();

    expect(client.queue).toMatchObject([{status: 'queued', attempts: 0}]);
  });

  test('a timeout is not counted while GET /health fails too', async () => {
    client.session.api.defaults.timeout = SHORT_TIMEOUT_MS;
    client.link.getFault = request => (isWrite(request) ? 'hang' : 502);
    await client.enqueue(buildNewItem('A-1'));

    await client.sync();

    expect(client.queue).toMatchObject([{status: 'queued', attempts: 0}]);
  });

  test('a write whose response was lost is applied once', async () => {
    failWrites('loseResponse');
    await client.enqueue(buildNewItem('A-1'));
    await client.sync();
    failWrites(undefined);

    await client.sync();

    expect([client.queue, await fetchAssetTags(admin)]).toEqual([[], ['A-1']]);
  });
});

describe('a failing server', () => {
  test('a 5xx needs attention after five attempts', async () => {
    failWrites(500);
    await client.enqueue(buildNewItem('A-1'));

    await exhaustAttempts();
    await client.sync();

    expect([
      client.queue[0].attempts,
      client.link.requests.filter(isWrite).length,
    ]).toEqual([5, 5]);
  });

  test('a timeout is counted while GET /health answers', async () => {
    client.session.api.defaults.timeout = SHORT_TIMEOUT_MS;
    failWrites('hang');
    await client.enqueue(buildNewItem('A-1'));

    await client.sync();

    expect(client.queue[0].attempts).toBeGreaterThan(0);
  });

  test('later operations wait behind one that needs attention', async () => {
    failWrites(500);
    await client.enqueue(buildNewItem('A-1'), buildNewItem('A-2'));
    await exhaustAttempts();
    failWrites(undefined);

    await client.sync();

    expect(await fetchAssetTags(admin)).toEqual([]);
  });

  test('pulls continue while an operation needs attention', async () => {
    failWrites(500);
    await client.enqueue(buildNewItem('A-1'));
    await exhaustAttempts();
    const item = await admin.createItem();

    await client.sync();

    expect(client.data.items.get(item.id)).toEqual(item);
  });

  test.each([
    ['retryOperation', ['A-1', 'A-2']],
    ['discardOperation', ['A-2']],
  ])('%s lets the queue continue', async (command, expectedTags) => {
    failWrites(500);
    await client.enqueue(buildNewItem('A-1'), buildNewItem('A-2'));
    await exhaustAttempts();
    failWrites(undefined);

    await client.session.engine.queue[command](client.queue[0].id);
    await client.sync();

    expect(await fetchAssetTags(admin)).toEqual(expectedTags);
  });
});

test('a 429 backs off without counting an attempt', async () => {
  failWrites(429);
  await client.enqueue(buildNewItem('A-1'));

  await client.sync();

  expect(client.queue).toMatchObject([{status: 'queued', attempts: 0}]);
});

test('a 401 ends the session and keeps the queue', async () => {
  await admin.post('/me/password', {
    currentPassword: PASSWORD,
    newPassword: 'another password',
  });
  await client.enqueue(buildNewItem('A-1'));

  await client.sync();

  expect(client.unauthorizedErrors[0].code).toBe('invalid_token');
  expect(client.queue).toMatchObject([{status: 'queued', attempts: 0}]);
});

test("a pull during the phone's own password change keeps the session", async () => {
  const {session} = client;

  await session.runTokenRevocation(async () => {
    const token = await changePassword(session.api, {
      currentPassword: PASSWORD,
      newPassword: 'another password',
    });
    await session.engine.pull();
    await session.setToken(token);
  });

  expect(client.unauthorizedErrors).toEqual([]);
});

describe('a refusal', () => {
  test('another 4xx keeps the rejection with what the user entered', async () => {
    await admin.createItem({assetTag: 'A-1'});
    await client.enqueue(buildNewItem('A-1'));

    await client.sync();

    expect(client.queue).toMatchObject([
      {
        status: 'rejected',
        rejection: {code: 'asset_tag_used'},
        payload: {name: 'Item A-1'},
      },
    ]);
  });

  test('the queue continues after a rejection', async () => {
    await admin.createItem({assetTag: 'A-1', name: 'Existing'});
    await client.enqueue(buildNewItem('A-1'), buildNewItem('A-2'));

    await client.sync();

    expect(await fetchAssetTags(admin)).toEqual(['A-1', 'A-2']);
  });

  test('a rejected line stays after the other lines are committed', async () => {
    const [heldItem, freeItem] = [
      await admin.createItem(),
      await admin.createItem(),
    ];
    await (await admin.inviteMember('Jon Keller')).checkOut([heldItem]);
    await client.enqueue(buildCheckout(admin, [heldItem.id, freeItem.id]));

    await client.sync();

    expect(client.queue[0].rejection.lines).toMatchObject([
      {itemId: heldItem.id, holderName: 'Jon Keller'},
    ]);
    expect(client.data.items.get(freeItem.id).holderId).toBe(admin.id);
  });
});
