import {Collection} from '../../domain/Collection';
import {findItemByCode, searchItems} from '../../domain/inventory';
import {buildCollections} from '../replica/collections';
import {keepIndexesWarm} from './warmIndexes';

/** Returns an engine with 1,000 items, which counts the reads of their asset tags. */
function createEngine() {
  const readAssetTag = jest.fn(index => `A-${index}`);
  const items = Collection.from(
    Array.from({length: 1000}, (_, index) => ({
      id: index.toString(16).padStart(4, '0'),
      name: 'Tripod',
      codes: [],
      get assetTag() {
        return readAssetTag(index);
      },
    })),
  );
  const data = {
    ...buildCollections(() => Collection.from()),
    items,
    isComplete: true,
  };
  const getData = () => data;
  return {items, readAssetTag, getData, subscribe: () => () => {}};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first scan and search after the warm-up index no item', () => {
  const engine = createEngine();
  keepIndexesWarm(engine);
  jest.runAllTimers();
  engine.readAssetTag.mockClear();

  findItemByCode(engine.items, 'A-7');
  searchItems(engine.items, 'tripod');

  expect(engine.readAssetTag).not.toHaveBeenCalled();
});

test('a stopped warm-up indexes no item', () => {
  const engine = createEngine();

  keepIndexesWarm(engine)();
  jest.runAllTimers();

  expect(engine.readAssetTag).not.toHaveBeenCalled();
});
