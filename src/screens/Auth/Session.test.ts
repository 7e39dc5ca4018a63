import {
  checkOutByScanning,
  createWorkspace,
  launchApp,
  PASSWORD,
  press,
  screen,
  typeInto,
  waitFor,
  waitForServer,
} from '../../../test/harness';

const NEW_PASSWORD = 'another good password';

let admin;
let item;

beforeEach(async () => {
  admin = await createWorkspace();
  item = await admin.createItem({name: 'Sony FX6', assetTag: 'A-1'});
});

async function signIn(email: string, password: string) {
  await typeInto('E-mail', email);
  await typeInto('Password', password);
  await press('Sign in');
}

test('a cold start with no network opens the workspace', async () => {
  const phone = await launchApp(admin);
  phone.goOffline();

  await phone.restartApp();
  await press('Inventory', 'tab');

  expect(await screen.findByText('Sony FX6')).toBeOnTheScreen();
});

test("a teammate's change arrives live after the socket has reconnected", async () => {
  const phone = await launchApp(admin);
  await press('Inventory', 'tab');
  phone.goOffline();
  await screen.findAllByText('Offline');
  phone.link.setOffline(false);
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());

  await admin.put(`/items/${item.id}`, {name: 'Sony FX9'});

  expect(await screen.findByText('Sony FX9')).toBeOnTheScreen();
});

test('an unreadable storage is reported, and a retry finds the queue intact', async () => {
  const phone = await launchApp(admin);
  phone.goOffline();
  await checkOutByScanning(phone, 'A-1');
  phone.device.storage.isUnreadable = true;
  await phone.restartApp();
  await screen.findByText("Saved changes can't be read");

  phone.device.storage.isUnreadable = false;
  await press('Try again');

  expect(await screen.findByText('Offline · 1 pending')).toBeOnTheScreen();
});

describe('with a queued checkout', () => {
  let member;
  let phone;

  beforeEach(async () => {
    member = await admin.inviteMember();
    phone = await launchApp(member);
    phone.goOffline();
    await checkOutByScanning(phone, 'A-1');
  });

  async function expireToken() {
    await member.post('/me/password', {
      currentPassword: PASSWORD,
      newPassword: NEW_PASSWORD,
    });
    await phone.goOnline();
    await screen.findByText(/Please sign in again/);
  }

  test('after a 401, the same member signs in and the queue resumes', async () => {
    await expireToken();

    await signIn(member.profile.email, NEW_PASSWORD);

    await waitForServer(() => admin.get(`/items/${item.id}`), {
      holderId: member.id,
    });
  });

  test('another member on the phone sees and sends none of it', async () => {
    const outsider = await createWorkspace({workspaceName: 'Other Films'});
    await expireToken();
    phone.link.requests.length = 0;

    await signIn(outsider.profile.email, PASSWORD);
    await screen.findByText('Up to date');
    await press('Inventory', 'tab');

    expect(await screen.findByText('No gear yet')).toBeOnTheScreen();
    expect(phone.link.requests.map(({path}) => path)).not.toContain(
      '/checkouts',
    );
  });

  test("a removed member's replica is erased", async () => {
    await admin.delete(`/members/${member.id}`);

    await phone.goOnline();

    await screen.findByText('You were removed from this workspace.');
    expect(JSON.stringify(phone.device.storage.getAllEntries())).not.toContain(
      'A-1',
    );
  });
});
