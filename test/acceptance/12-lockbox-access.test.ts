import {createWorkspace, launchApp, press, screen} from '../harness';

async function openMenu() {
  await press('Open menu');
  await screen.findByRole('menuitem', {name: 'Kits'});
}

test('check 12: the Lockbox is absent from a member’s menu', async () => {
  const admin = await createWorkspace();
  await launchApp(await admin.inviteMember());

  await openMenu();

  expect(
    screen.queryByText('Lockbox', {includeHiddenElements: true}),
  ).toBeNull();
});

test('check 12: the Lockbox is in an admin’s menu', async () => {
  await launchApp(await createWorkspace());

  await openMenu();

  expect(screen.getByRole('menuitem', {name: 'Lockbox'})).toBeOnTheScreen();
});
