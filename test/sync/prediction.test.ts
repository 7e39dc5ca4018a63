import {createWorkspace} from '../harness/members';
import {openSyncedClient} from '../harness/SyncClient';
import {
  buildRandomRequest,
  createStartingItems,
  getSeeds,
  sampleWithSeed,
  userActionArbitrary,
} from './randomRequests';

const ACTION_COUNT = 40;

/** Leaves out what only the server can decide: timestamps and the order of id lists. */
function normalizeRecords(data) {
  const normalizeField = ([name, value]) => [
    name,
    name.endsWith('Ids') ? [...value].sort() : value,
  ];
  const normalizeRecord = record =>
    Object.fromEntries(
      Object.entries(record)
        .filter(([name]) => name !== 'createdAt' && name !== 'updatedAt')
        .map(normalizeField),
    );
  const records = ['items', 'checkouts', 'tickets', 'notes'].flatMap(name =>
    data[name].getAll(),
  );
  return Object.fromEntries(
    records.map(record => [record.id, normalizeRecord(record)]),
  );
}

test.each(getSeeds(4))(
  'what a pending operation shows is what the server then stores (seed %i)',
  async seed => {
    const admin = await createWorkspace();
    await createStartingItems(admin);
    const client = await openSyncedClient(admin);

    for (const action of await sampleWithSeed(
      userActionArbitrary,
      seed,
      ACTION_COUNT,
    )) {
      const request = buildRandomRequest(client, action);
      if (!request) {
        continue;
      }
      await client.enqueue(request);
      const predicted = normalizeRecords(client.data);
      await client.sync();

      const [operation] = client.queue;
      if (operation?.status !== 'rejected') {
        expect({action, records: predicted}).toEqual({
          action,
          records: normalizeRecords(client.data),
        });
      }
      await client.session.engine.queue.discardOperation(operation?.id);
    }
  },
);
