import * as fc from 'fast-check';
import {getOpenItemIds} from '../../src/domain/checkouts';
import {findBlockers} from '../../src/sync/queue/dependencies';
import {COLLECTION_NAMES} from '../../src/sync/replica/collections';
import {getChangedRecords} from '../../src/sync/replica/columns';
import {createWorkspace} from '../harness/members';
import type {RecordedRequest} from '../harness/NetworkLink';
import {SyncClient} from '../harness/SyncClient';
import {
  buildRandomRequest,
  createStartingItems,
  getSeeds,
  sampleWithSeed,
  userActionArbitrary,
} from './randomRequests';
import {isWrite} from './requests';

const STEP_COUNT = 60;

function failNextWrite(client: SyncClient, fault) {
  client.link.getFault = request => {
    if (isWrite(request)) {
      client.link.getFault = () => undefined;
      return fault;
    }
  };
}

const EVENTS = {
  disconnect: client => client.link.setOffline(true),
  reconnect: client => client.link.setOffline(false),
  loseResponse: client => failNextWrite(client, 'loseResponse'),
  failRequest: client => failNextWrite(client, 500),
  restart: client => client.restart(),
  sync: client => client.sync(),
};

const stepArbitrary = fc.record({
  clientIndex: fc.nat(2),
  eventName: fc.option(
    fc.constantFrom(...Object.keys(EVENTS), 'reconnect', 'sync', 'sync'),
    {freq: 2},
  ),
  action: userActionArbitrary,
});

/** Runs the steps of `seed`, and returns every operation that a phone queued. */
async function runSteps(clients: SyncClient[], seed: number) {
  const operations = [];
  for (const {clientIndex, eventName, action} of await sampleWithSeed(
    stepArbitrary,
    seed,
    STEP_COUNT,
  )) {
    const client = clients[clientIndex];
    const request = eventName ? undefined : buildRandomRequest(client, action);
    if (request) {
      const storing = client.enqueue(request);
      operations.push(client.queue.at(-1));
      await storing;
    } else if (eventName) {
      await EVENTS[eventName](client);
    }
  }
  return operations;
}

function hasSendableOperation({queue}: SyncClient) {
  const blockers = findBlockers(queue);
  return queue.some(
    ({id, status}) =>
      status === 'acknowledged' || (status === 'queued' && !blockers.has(id)),
  );
}

/** The first request after a reconnection can still meet the connection that was just cut. */
async function pullUntilOnline(client: SyncClient) {
  do {
    await client.sync();
  } while (client.status.connection !== 'online');
}

async function syncUntilIdle(clients: SyncClient[]) {
  for (const client of clients) {
    client.link.setOffline(false);
    client.link.getFault = () => undefined;
    while (hasSendableOperation(client)) {
      const [failed] = client.queue.filter(
        ({status, attempts}) => status === 'queued' && attempts >= 5,
      );
      await client.session.engine.queue.retryOperation(failed?.id);
      await client.sync();
    }
  }
  await Promise.all(clients.map(pullUntilOnline));
}

/** A checkout, handover or return is committed, with its rejected lines, even when it gives 409. */
function isCommitted({method, path, status = 0}: RecordedRequest) {
  return (
    (status >= 200 && status < 300) ||
    (status === 409 &&
      method === 'POST' &&
      /^\/(checkouts|handovers)/.test(path))
  );
}

function expectAppliedOnceOrRejected(
  clients: SyncClient[],
  operations,
  commitCount: number,
) {
  const writes = clients.flatMap(client =>
    client.link.requests.filter(isWrite),
  );
  const getIds = requests =>
    new Set(requests.map(request => request.clientOpId));
  const committedIds = getIds(writes.filter(isCommitted));
  const alreadyDeletedIds = getIds(
    writes.filter(({method, status}) => method === 'DELETE' && status === 404),
  );
  const shownIds = getIds(clients.flatMap(client => client.queue));

  const lostOperations = operations.filter(
    ({clientOpId: id}) =>
      !committedIds.has(id) && !alreadyDeletedIds.has(id) && !shownIds.has(id),
  );
  expect(lostOperations).toEqual([]);
  expect(commitCount).toBe(committedIds.size);
}

function expectOneHolderEach(changes) {
  const lines = getChangedRecords(changes, 'checkouts').flatMap(checkout =>
    getOpenItemIds(checkout).map(
      id => `${id} ${checkout.id} ${checkout.assigneeId}`,
    ),
  );
  const holdings = getChangedRecords(changes, 'items')
    .filter(item => item.status === 'checked_out')
    .map(item => `${item.id} ${item.checkoutId} ${item.holderId}`);
  expect(lines.sort()).toEqual(holdings.sort());
}

async function expectEqualToServer(client: SyncClient) {
  const sortById = records =>
    [...records].sort((first, second) => first.id.localeCompare(second.id));
  for (const {id} of [...client.queue].reverse()) {
    await client.session.engine.queue.discardOperation(id);
  }
  // The restart proves that the stored replica is equal too.
  await client.restart();
  const {changes} = await client.member.get('/sync');
  for (const name of COLLECTION_NAMES) {
    expect(sortById(client.data[name].getAll())).toEqual(
      sortById(getChangedRecords(changes, name)),
    );
  }
}

test.concurrent.each(getSeeds(8))(
  'three phones under random faults lose nothing and converge (seed %i)',
  async seed => {
    const admin = await createWorkspace();
    const members = [
      admin,
      await admin.inviteMember('Jon'),
      await admin.inviteMember('Aiko'),
    ];
    await createStartingItems(admin);
    const startVersion = (await admin.get('/sync')).version;
    const clients = await Promise.all(
      members.map(member => SyncClient.create(member)),
    );

    try {
      await syncUntilIdle(clients);
      const operations = await runSteps(clients, seed);
      await syncUntilIdle(clients);

      const {version, changes} = await admin.get('/sync');
      expectAppliedOnceOrRejected(clients, operations, version - startVersion);
      expectOneHolderEach(changes);
      await Promise.all(clients.map(expectEqualToServer));
    } finally {
      await Promise.all(clients.map(client => client.close()));
    }
  },
);
