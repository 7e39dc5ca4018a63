import {
  createWorkspace,
  fireEvent,
  launchApp,
  openPath,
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

function waitForItem(item: {id: string}, expected: object) {
  return waitForServer(() => admin.get(`/items/${item.id}`), expected);
}

test('the item screen names the holder', async () => {
  const item = await admin.createItem();
  await (await admin.inviteMember('Jon Keller')).checkOut([item]);
  await launchApp(admin);

  await openPath(`items/${item.id}`);

  expect(await screen.findByText('With Jon Keller')).toBeOnTheScreen();
});

test('the item screen adds a checkout from another phone to the history', async () => {
  const item = await admin.createItem();
  await launchApp(admin);
  await openPath(`items/${item.id}`);
  await screen.findByText('Added to the inventory');

  await admin.checkOut([item]);

  expect(
    await screen.findByText('Checked out to Mara Okafor'),
  ).toBeOnTheScreen();
});

test('the item screen loads older history at the end of the list', async () => {
  const item = await admin.createItem();
  for (let index = 1; index <= 50; index++) {
    await admin.put(`/items/${item.id}`, {location: `Bay ${index}`});
  }
  const phone = await launchApp(admin);
  await openPath(`items/${item.id}/history`);

  await fireEvent(await screen.findByText('Moved to Bay 50'), 'endReached');

  await waitFor(() =>
    expect(phone.link.requests).toContainEqual(
      expect.objectContaining({
        path: expect.stringContaining('/history?cursor='),
        status: 200,
      }),
    ),
  );
});

test('the item screen says that history needs signal', async () => {
  const item = await admin.createItem();
  (await launchApp(admin)).goOffline();

  await openPath(`items/${item.id}`);

  expect(
    await screen.findByText('History loads when you have signal.'),
  ).toBeOnTheScreen();
});

test('the item screen sends a note that was written offline', async () => {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  phone.goOffline();
  await openPath(`items/${item.id}`);

  await press('Note');
  await typeInto('New note', 'Fan is loud');
  await press('Add note');
  await screen.findByText('Pending');
  await phone.goOnline();

  await waitForServer(() => admin.get(`/items/${item.id}/notes`), {
    results: [{text: 'Fan is loud'}],
  });
});

test('the item screen removes a code', async () => {
  const item = await admin.createItem({codes: ['old-1', 'old-2']});
  await launchApp(admin);
  await openPath(`items/${item.id}`);

  await press('Remove old-1');
  await press('Remove');

  await waitForItem(item, {codes: ['old-2']});
});

test('the item screen restores a retired item', async () => {
  const item = await admin.createItem();
  await admin.post(`/items/${item.id}/retire`);
  await launchApp(admin);
  await openPath(`items/${item.id}`);

  await press('Restore item');

  await waitForItem(item, {status: 'available'});
});

test('the item screen says when the item was deleted elsewhere', async () => {
  const item = await admin.createItem();
  await launchApp(admin);
  await openPath(`items/${item.id}`);

  await admin.delete(`/items/${item.id}`);

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});
