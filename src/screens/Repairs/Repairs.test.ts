import {
  createWorkspace,
  launchApp,
  openPath,
  openSection,
  press,
  screen,
  type TestMember,
  typeInto,
  waitFor,
  waitForServer,
} from '../../../test/harness';

let admin: TestMember;

beforeEach(async () => {
  admin = await createWorkspace();
});

function openTicket(item: {id: string}, issue = 'Loose SDI port') {
  return admin.post('/tickets', {itemId: item.id, issue});
}

test('a ticket that is opened offline puts the item in repair', async () => {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  phone.goOffline();
  await openPath(`items/${item.id}`);

  await press('Repair');
  await typeInto('Issue', 'Cracked screen');
  await press('Save');
  await screen.findByRole('button', {name: 'View repair ticket'});
  await phone.goOnline();

  await waitForServer(() => admin.get(`/items/${item.id}`), {
    status: 'in_repair',
  });
});

test('a ticket needs an item', async () => {
  await launchApp(admin);
  await openSection('Repairs');
  await press('New ticket');

  await typeInto('Issue', 'Cracked screen');
  await press('Save');

  expect(
    await screen.findByText('Choose the item that needs repair.'),
  ).toBeOnTheScreen();
});

test('fixing the ticket makes the item available', async () => {
  const item = await admin.createItem();
  const ticket = await openTicket(item);
  await launchApp(admin);
  await openPath(`repairs/${ticket.id}`);

  await press('Fixed');

  await waitForServer(() => admin.get(`/items/${item.id}`), {
    status: 'available',
  });
});

test('scrapping retires the item after a confirmation', async () => {
  const item = await admin.createItem();
  const ticket = await openTicket(item);
  await launchApp(admin);
  await openPath(`repairs/${ticket.id}`);

  await press('Scrapped');
  await press('Scrap item');

  await waitForServer(() => admin.get(`/items/${item.id}`), {
    status: 'retired',
  });
});

test('an item that is out cannot be scrapped', async () => {
  const item = await admin.createItem();
  await admin.checkOut([item]);
  const ticket = await openTicket(item);
  await launchApp(admin);
  await openPath(`repairs/${ticket.id}`);

  await press('Scrapped');

  expect(
    await screen.findByText('This item is checked out. Return it first.'),
  ).toBeOnTheScreen();
});

test.each(['shogun', 'cracked'])(
  'a search for "%s" finds only its ticket',
  async query => {
    await openTicket(
      await admin.createItem({name: 'Shogun 7'}),
      'Cracked screen',
    );
    await openTicket(await admin.createItem({name: 'Sony FX6'}));
    await launchApp(admin);
    await openSection('Repairs');

    await typeInto('Item or issue', query);

    await waitFor(() => expect(screen.queryByText('Sony FX6')).toBeNull());
    expect(screen.getByText('Shogun 7')).toBeOnTheScreen();
  },
);
