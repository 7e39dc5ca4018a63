import * as fc from 'fast-check';
import {Collection} from '../../domain/Collection';
import {
  createItem,
  deleteItem,
  updateItem,
} from '../operations/items.operations';
import {buildCollections} from '../replica/collections';
import {applyPendingOps} from './applyPendingOps';

const idArbitrary = fc.constantFrom('a001', 'b001', 'c002');
const nameArbitrary = fc.constantFrom('Tripod', 'Boom pole');

const buildItem = (id, name) => ({
  id,
  name,
  assetTag: id,
  codes: [],
  parentCaseId: null,
});

function buildReplica(items) {
  const collections = {...buildCollections(() => Collection.from()), items};
  return {collections, cursor: null, isComplete: true, totalCount: 0};
}

let operationCount = 0;

function buildOperation(request) {
  return {...request, clientOpId: String(operationCount++), status: 'queued'};
}

const enqueue = request => state => ({
  ...state,
  queue: [...state.queue, buildOperation(request)],
});

const pull = (records, deletedIds) => state => ({
  ...state,
  replica: buildReplica(
    state.replica.collections.items.applyChanges(records, deletedIds),
  ),
});

const setStatus = (changedIndex, status) => state => ({
  ...state,
  queue: state.queue.map((operation, index) =>
    index === changedIndex ? {...operation, status} : operation,
  ),
});

const stepArbitrary = fc.oneof(
  fc
    .tuple(idArbitrary, nameArbitrary)
    .chain(([id, name]) =>
      fc.constantFrom(
        enqueue(createItem(buildItem(id, name))),
        enqueue(updateItem({itemId: id, changes: {name}})),
        enqueue(deleteItem({itemId: id})),
        pull([buildItem(id, name)], []),
        pull([], [id]),
      ),
    ),
  fc
    .tuple(fc.nat(4), fc.constantFrom('queued', 'acknowledged', 'rejected'))
    .map(([index, status]) => setStatus(index, status)),
);

function readView({data}) {
  return {
    items: data.items.getMany(['a001', 'b001', 'c002']),
    size: data.items.size,
    pendingIds: data.pendingIds,
  };
}

test('a view that follows changes equals one built from scratch', async () => {
  await fc.assert(
    fc.property(
      fc.array(stepArbitrary, {minLength: 20, maxLength: 30}),
      steps => {
        let state = {replica: buildReplica(Collection.from()), queue: []};
        let view;
        for (const step of steps) {
          state = step(state);
          view = applyPendingOps(state.replica, state.queue, 'member', view);
          expect(readView(view)).toEqual(
            readView(applyPendingOps(state.replica, state.queue, 'member')),
          );
        }
      },
    ),
    {seed: 1, numRuns: 50},
  );
});

test('a pending record keeps its identity when a pull changes another', () => {
  const items = Collection.from([buildItem('a001', 'Tripod')]);
  const queue = [
    buildOperation(updateItem({itemId: 'a001', changes: {name: 'Dolly'}})),
  ];
  const before = applyPendingOps(buildReplica(items), queue, 'member');

  const replica = buildReplica(items.applyChanges([buildItem('b001', 'Lamp')]));
  const after = applyPendingOps(replica, queue, 'member', before);

  expect(after.data.items.get('a001')).toBe(before.data.items.get('a001'));
});
