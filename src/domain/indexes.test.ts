import * as fc from 'fast-check';
import {Collection} from './Collection';
import {createCountIndex, createGroupIndex, createSearchIndex} from './indexes';

const NAMES = ['Étagère', 'etagere', 'Tripod', 'Boom pole', ''];

const search = createSearchIndex({getSearchText: record => record.name});
const recordsByName = createGroupIndex(record => record.name);
const countByName = createCountIndex(record => record.name);

const idArbitrary = fc.constantFrom('a001', 'b001', 'c002', 'd003', 'e004');
const batchesArbitrary = fc.array(
  fc.record({
    records: fc.array(
      fc.record({id: idArbitrary, name: fc.constantFrom(...NAMES)}),
    ),
    deletedIds: fc.array(idArbitrary, {maxLength: 2}),
  }),
);

const sortIds = records => records.map(record => record.id).sort();

test.each([
  ['a search index', collection => search(collection)],
  [
    'a group index',
    collection =>
      NAMES.map(name => sortIds(recordsByName.find(collection, name))),
  ],
  ['a count index', collection => Object.fromEntries(countByName(collection))],
  ['the size', collection => collection.size],
])('%s that follows changes equals one built from scratch', async (_, read) => {
  await fc.assert(
    fc.property(batchesArbitrary, batches => {
      let collection = Collection.from();
      for (const {records, deletedIds} of batches) {
        collection = collection.applyChanges(records, deletedIds);
        expect(read(collection)).toEqual(
          read(Collection.from(collection.getAll())),
        );
      }
    }),
    {seed: 1, numRuns: 50},
  );
});

test('an earlier version of a collection keeps its own results', () => {
  const before = Collection.from([{id: 'a001', name: 'Tripod'}]);
  search(before.applyChanges([], ['a001']));

  expect(search(before, 'tri')).toHaveLength(1);
});

test.each(['etagere', 'étagère', 'GERE eta'])(
  'the search for %p finds Étagère',
  query => {
    const collection = Collection.from([
      {id: 'a001', name: 'Étagère'},
      {id: 'b001', name: 'Tripod'},
    ]);

    expect(search(collection, query)).toEqual([{id: 'a001', name: 'Étagère'}]);
  },
);

function buildRecords(count) {
  return Array.from({length: count}, (_, index) => ({
    id: `${index}-${(index % 97).toString(16).padStart(3, '0')}`,
    name: NAMES[index % NAMES.length],
  }));
}

test('a search index that is built in steps equals one built at once', () => {
  const records = buildRecords(300);
  const collection = Collection.from(records);

  let stepCount = 1;
  while (!collection.deriveInPart(search.derivation, 50)) {
    stepCount += 1;
  }

  expect(stepCount).toBe(6);
  expect(search(collection)).toEqual(search(Collection.from(records)));
});

test('a search between two steps finds every record', () => {
  const collection = Collection.from(buildRecords(300));
  collection.deriveInPart(search.derivation, 50);

  expect(search(collection, 'tripod')).toHaveLength(60);
});

test('a search index follows a change of thousands of records', () => {
  const records = buildRecords(6000);
  const before = Collection.from(records.slice(0, 10));
  search(before);

  const after = before.applyChanges(records.slice(5), [records[0].id]);

  expect(search(after)).toEqual(search(Collection.from(records.slice(1))));
});

test('sortRecords gives the order of the search results', () => {
  const records = buildRecords(20);

  expect(search.sortRecords(records)).toEqual(search(Collection.from(records)));
});

test('a matcher accepts the records that the search finds', () => {
  const collection = Collection.from(buildRecords(20));

  expect(search(collection).filter(search.createMatcher('GERE éta'))).toEqual(
    search(collection, 'GERE éta'),
  );
});
