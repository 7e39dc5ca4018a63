import {createWorkspace, launchApp, press, screen} from '../harness';

// The drawer reveals itself through an animated prop, which Jest does not apply.
const IN_DRAWER = {includeHiddenElements: true};

async function queryLockboxMenuItem() {
  await press('Open menu');
  await screen.findByRole('menuitem', {name: 'Kits', ...IN_DRAWER});
  return screen.queryByRole('menuitem', {name: 'Lockbox', ...IN_DRAWER});
}

test('check 12: the Lockbox is absent from a member’s menu', async () => {
  const admin = await createWorkspace();
  await launchApp(await admin.inviteMember());

  expect(await queryLockboxMenuItem()).toBeNull();
});

test('check 12: the Lockbox is in an admin’s menu', async () => {
  await launchApp(await createWorkspace());

  expect(await queryLockboxMenuItem()).toBeOnTheScreen();
});
