import {Linking} from 'react-native';
import {
  createWorkspace,
  launchApp,
  openPath,
  PASSWORD,
  press,
  screen,
  TestMember,
  typeInto,
  waitFor,
} from '../../../test/harness';

const NEW_PASSWORD = 'a brand new password';

function logIn({serverUrl, profile}: TestMember, password: string) {
  return TestMember.open(serverUrl, '/auth/login', {
    email: profile.email,
    password,
  });
}

async function changePassword(currentPassword: string) {
  await openPath('settings/password');
  await typeInto('Current password', currentPassword);
  await typeInto('New password', NEW_PASSWORD);
  await press('Change password');
}

async function deleteAccount(buttonLabel: string) {
  await openPath('settings/delete-account');
  await typeInto('Password', PASSWORD);
  await press(buttonLabel);
  await press('Delete');
}

test('a saved job title appears in Settings', async () => {
  await launchApp(await createWorkspace());
  await openPath('settings');

  await press('Edit profile');
  await typeInto('Job title', 'Gaffer');
  await press('Save');

  expect(await screen.findByText('Gaffer')).toBeOnTheScreen();
});

test('saving the profile offline explains why it failed and keeps the input', async () => {
  const phone = await launchApp(await createWorkspace());
  await openPath('settings/profile');
  phone.goOffline();

  await typeInto('Job title', 'Gaffer');
  await press('Save');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Gaffer');
});

test('the chosen language survives a restart', async () => {
  const phone = await launchApp(await createWorkspace());
  await openPath('settings');
  await press('Language');
  await press('Deutsch');

  await phone.restartApp();
  await openPath('settings');

  expect(await screen.findByText('Darstellung')).toBeOnTheScreen();
});

test('the link opens the web workspace', async () => {
  const admin = await createWorkspace();
  await launchApp(admin);
  await openPath('settings');

  await press('Open web workspace');

  expect(Linking.openURL).toHaveBeenCalledWith(`${admin.serverUrl}/app/`);
});

test('the phone stays signed in after a password change, also after a restart', async () => {
  const admin = await createWorkspace();
  const phone = await launchApp(admin);

  await changePassword(PASSWORD);
  await screen.findByText('Password changed');
  await phone.restartApp();

  await (await logIn(admin, NEW_PASSWORD)).put('/me', {jobTitle: 'Gaffer'});
  await openPath('settings');
  expect(await screen.findByText('Gaffer')).toBeOnTheScreen();
});

test('a wrong current password is shown as an error', async () => {
  await launchApp(await createWorkspace());

  await changePassword('wrong');

  expect(
    await screen.findByText("That isn't your current password."),
  ).toBeOnTheScreen();
});

test('signing out asks, then leads to sign-in', async () => {
  await launchApp(await createWorkspace());
  await openPath('settings');

  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');

  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
});

test('a member deletes their account', async () => {
  const member = await (await createWorkspace()).inviteMember();
  await launchApp(member);

  await deleteAccount('Delete account');

  expect(
    await screen.findByText('Your account has been deleted.'),
  ).toBeOnTheScreen();
  await expect(logIn(member, PASSWORD)).rejects.toThrow('401');
});

test('the only member deletes the workspace with their account', async () => {
  await launchApp(await createWorkspace());

  await deleteAccount('Delete account and workspace');

  expect(
    await screen.findByText('Your account has been deleted.'),
  ).toBeOnTheScreen();
});

test('the last admin of a team is sent to the team page', async () => {
  const admin = await createWorkspace();
  await admin.inviteMember();
  await launchApp(admin);
  await openPath('settings/delete-account');

  await press('Manage the team');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(`${admin.serverUrl}/app/team`),
  );
});
