import {
  act,
  createWorkspace,
  launchApp,
  openPath,
  openSection,
  press,
  screen,
  waitFor,
  waitForServer,
} from '../../../test/harness';

const FUTURE = '2099-01-15T17:00:00Z';

let admin;
let camera;
let tripod;

beforeEach(async () => {
  admin = await createWorkspace();
  camera = await admin.createItem({name: 'Sony FX6'});
  tripod = await admin.createItem({name: 'Tripod'});
});

async function openCheckout(fields = {}) {
  const checkout = await admin.checkOut([camera, tripod], fields);
  const phone = await launchApp(admin);
  await openPath(`checkouts/${checkout.id}`);
  return {phone, fetchCheckout: () => admin.get(`/checkouts/${checkout.id}`)};
}

test('the overdue filter lists only checkouts past their due date', async () => {
  await admin.checkOut([camera], {dueAt: FUTURE});
  await (
    await admin.inviteMember('Jon Keller')
  ).checkOut([tripod], {dueAt: '2020-01-01T12:00:00Z'});
  await launchApp(admin);

  await openSection('Checkouts');
  await press('Overdue', 'radio');

  expect(
    await screen.findByRole('button', {name: /Jon Keller.*Overdue/}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Mara Okafor/})).toBeNull();
});

test('a closed checkout stays readable after its item is deleted', async () => {
  const checkout = await admin.checkOut([tripod]);
  await admin.post(`/checkouts/${checkout.id}/return`, {itemIds: [tripod.id]});
  await admin.delete(`/items/${tripod.id}`);
  await launchApp(admin);

  await openSection('Checkouts');
  await press('Closed', 'radio');
  await press('Mara Okafor');

  expect(await screen.findByText('Tripod')).toBeOnTheScreen();
});

test('returning the selected items leaves the checkout partial', async () => {
  const {fetchCheckout} = await openCheckout();

  await press('Select Tripod', 'checkbox');
  await press('Return 1 item');
  await screen.findByRole('heading', {name: 'Cart'});
  await press('Return 1 item');

  await waitForServer(fetchCheckout, {
    state: 'partial',
    returnedItemIds: [tripod.id],
  });
});

test('returning everything offline closes the checkout once the phone reconnects', async () => {
  const {phone, fetchCheckout} = await openCheckout();
  phone.goOffline();

  await press('Return all');
  await press('Return 2 items');
  await screen.findByText('Everything is back');
  await phone.goOnline();

  await waitForServer(fetchCheckout, {state: 'closed'});
});

test('the due date can be changed', async () => {
  const {phone, fetchCheckout} = await openCheckout();

  await press('Due back');
  await act(async () => phone.device.datePicker.selectDate(new Date(FUTURE)));
  await press('Done');

  await waitForServer(fetchCheckout, {dueAt: FUTURE});
});

test('the holder gets a local reminder for the due time', async () => {
  const {phone} = await openCheckout({dueAt: FUTURE});

  await waitFor(async () =>
    expect(
      await phone.device.localNotifications.getScheduledIds(),
    ).toHaveLength(1),
  );
});

test('the reminder is cancelled when a teammate returns the gear', async () => {
  const {phone, fetchCheckout} = await openCheckout({dueAt: FUTURE});
  const {id, itemIds} = await fetchCheckout();

  await admin.post(`/checkouts/${id}/return`, {itemIds});

  await waitFor(async () =>
    expect(await phone.device.localNotifications.getScheduledIds()).toEqual([]),
  );
});
