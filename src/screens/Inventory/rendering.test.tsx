import {createWorkspace, launchApp, press, screen} from '../../../test/harness';
import {ListRow} from '../../components/ListRow';

jest.mock('../../components/ListRow', () => {
  const actual = jest.requireActual('../../components/ListRow');
  return {...actual, ListRow: jest.fn(actual.ListRow)};
});

const ROW_NAME = /^Tripod/;

function getRenderedTitles() {
  const titles = jest.mocked(ListRow).mock.calls.map(([{title}]) => title);
  return titles.filter(title => ROW_NAME.test(title));
}

async function createItems(admin, count) {
  const items = [];
  for (let index = 0; index < count; index++) {
    items.push(await admin.createItem({name: `Tripod ${100 + index}`}));
  }
  return items;
}

function addCopies(admin, item, count) {
  const copies = Array.from({length: count}, (_, index) => ({
    assetTag: `T-${count}-${index}`,
  }));
  return admin.post(`/items/${item.id}/copies`, {copies});
}

async function openInventory(admin) {
  await launchApp(admin);
  await press('Inventory', 'tab');
  await screen.findAllByText('Tripod 100');
}

test('a change to one item renders only its row again', async () => {
  const admin = await createWorkspace();
  const [, item] = await createItems(admin, 5);
  await openInventory(admin);
  await screen.findByText('Tripod 104');
  jest.mocked(ListRow).mockClear();

  await admin.put(`/items/${item.id}`, {location: 'Van 2'});
  await screen.findByText(/Van 2/);

  expect(getRenderedTitles()).toEqual(['Tripod 101']);
});

test('the mounted rows do not grow with the list', async () => {
  const admin = await createWorkspace();
  const [item] = await createItems(admin, 1);
  await addCopies(admin, item, 39);
  await openInventory(admin);
  const rowCount = screen.getAllByText(ROW_NAME).length;

  await addCopies(admin, item, 200);
  await screen.findByText('All 240');

  expect(rowCount).toBeLessThan(40);
  expect(screen.getAllByText(ROW_NAME)).toHaveLength(rowCount);
});
