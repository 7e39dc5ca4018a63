import {
  checkOutByScanning,
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  typeInto,
  waitForServer,
} from '../../../test/harness';

let admin;

beforeEach(async () => {
  admin = await createWorkspace();
});

describe('a rejected line', () => {
  let item;
  let phone;

  beforeEach(async () => {
    item = await admin.createItem({assetTag: 'A-1'});
    const teammate = await admin.inviteMember('Jon Keller');
    phone = await launchApp(admin);
    phone.goOffline();
    await teammate.checkOut([item]);
    await checkOutByScanning(phone, 'A-1');
    await phone.goOnline();
    await press('Sync: 1 to review');
  });

  test('"I have it" takes the item over', async () => {
    await press('I have it: Sony FX6');

    await waitForServer(() => admin.get(`/items/${item.id}`), {
      holderId: admin.id,
    });
  });

  test('it is still there after a restart', async () => {
    await phone.restartApp();
    await press('Sync: 1 to review');

    expect(
      await screen.findByText('Rejected: held by Jon Keller'),
    ).toBeOnTheScreen();
  });

  test('it goes when it is dismissed', async () => {
    await press('Dismiss: Sony FX6');

    await screen.findByText('Everything is synced');
    expect(screen.queryByText('Rejected: held by Jon Keller')).toBeNull();
  });
});

describe('an item that was created offline with a used tag', () => {
  let existingItem;

  beforeEach(async () => {
    const phone = await launchApp(admin);
    phone.goOffline();
    existingItem = await admin.createItem({name: 'Tripod', assetTag: 'A-1'});
    await openPath('edit-item');
    await typeInto('Name', 'Sticks');
    await typeInto('Asset tag', 'A-1');
    await press('Save');
    await screen.findByText('Offline · 1 pending');
    await checkOutByScanning(phone, 'A-1');
    await phone.goOnline();
    await press('Sync: 1 to review');
  });

  test('its checkout explains why it waits', async () => {
    expect(
      await screen.findByText(
        'Waits for “New item: Sticks”, which was rejected',
      ),
    ).toBeOnTheScreen();
  });

  test('"use the existing item" checks that one out instead', async () => {
    await press('Use the existing item: Tripod');

    await waitForServer(() => admin.get(`/items/${existingItem.id}`), {
      holderId: admin.id,
    });
  });

  test('it can be reopened with what was typed, and corrected', async () => {
    await press('Edit');
    await typeInto('Asset tag', 'A-2');
    await press('Save');

    await waitForServer(() => admin.get('/items?query=A-2'), {
      results: [{name: 'Sticks', holderId: admin.id}],
    });
  });
});

test('an operation that failed five times can be retried', async () => {
  const item = await admin.createItem({assetTag: 'A-1'});
  const phone = await launchApp(admin);
  phone.link.getFault = ({path}) => (path === '/checkouts' ? 500 : undefined);
  await checkOutByScanning(phone, 'A-1');
  await press(/^Sync: /);
  while (!screen.queryByText('Needs attention')) {
    await press('Sync now');
    await screen.findByRole('button', {name: 'Sync now', disabled: false});
  }
  phone.link.getFault = () => undefined;

  await press('Retry');

  await waitForServer(() => admin.get(`/items/${item.id}`), {
    holderId: admin.id,
  });
});
