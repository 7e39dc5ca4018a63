import {createShoot} from '../../../test/factories/shootRequests';
import {
  createWorkspace,
  launchApp,
  press,
  screen,
  waitForServer,
} from '../../../test/harness';

test("a new workspace's Home leads to the first item", async () => {
  await launchApp(await createWorkspace());

  await press('Add your first item');

  expect(await screen.findByLabelText('Asset tag')).toBeOnTheScreen();
});

test("Home shows which day of today's shoot it is", async () => {
  const admin = await createWorkspace();
  await createShoot(admin);

  await launchApp(admin);

  expect(await screen.findByText('Today · day 2 of 3')).toBeOnTheScreen();
});

test('what I hold is returned in two taps', async () => {
  const admin = await createWorkspace();
  const checkout = await admin.checkOut([
    await admin.createItem(),
    await admin.createItem(),
  ]);
  await launchApp(admin);

  await press('Return my gear');
  await press('Return 2 items');

  await waitForServer(() => admin.get(`/checkouts/${checkout.id}`), {
    state: 'closed',
  });
});

test('Home counts what I hold, and the overdue checkouts of everyone', async () => {
  const admin = await createWorkspace();
  const member = await admin.inviteMember();
  await admin.checkOut([await admin.createItem(), await admin.createItem()]);
  await member.checkOut([await admin.createItem()], {
    dueAt: '2020-01-01T18:00:00Z',
  });

  await launchApp(admin);

  expect(
    await screen.findByRole('button', {name: 'With me: 2'}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Overdue: 1'})).toBeOnTheScreen();
});
