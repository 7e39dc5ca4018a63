import {FakeCryptography} from '../../../dev/device/FakeCryptography';
import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  type TestMember,
  waitFor,
  waitForServer,
} from '../../../test/harness';
import {
  enterRecoveryCode,
  findKeySecretName,
  saveRecoveryCode,
  setUpLockbox,
} from '../../../test/support/lockbox';
import {
  createRecovery,
  generateKey,
  recoverWorkspaceKey,
} from '../../domain/lockboxEncryption';

const WRONG_CODE = 'A'.repeat(32);
const cryptography = new FakeCryptography();

async function setUpOnAnotherPhone(admin: TestMember) {
  const {code, wrappedKey} = await createRecovery(
    cryptography,
    generateKey(cryptography),
  );
  const {id} = await admin.post('/lockbox/keys', {wrappedKey});
  return {id, code, wrappedKey};
}

async function launchLockedPhone() {
  const admin = await createWorkspace();
  const key = await setUpOnAnotherPhone(admin);
  const member = await admin.inviteMember('Aiko Sato', 'admin');
  const phone = await launchApp(member);
  await openPath('lockbox');
  return {admin, member, key, phone};
}

async function launchUnlockedPhone() {
  const context = await launchLockedPhone();
  await enterRecoveryCode(context.key.code, 'Unlock');
  await screen.findByText('No documents yet');
  return context;
}

test('set-up stores no key until the code is typed back correctly', async () => {
  const admin = await createWorkspace();
  await launchApp(admin);
  await openPath('lockbox/set-up');
  await saveRecoveryCode();

  await enterRecoveryCode(WRONG_CODE, 'Confirm code');

  await screen.findByText(/That isn't the code you were shown/);
  expect((await admin.get('/lockbox/keys')).results).toEqual([]);
});

test('set-up gives way to another admin who finishes first', async () => {
  const admin = await createWorkspace();
  await launchApp(admin);
  await openPath('lockbox/set-up');
  await saveRecoveryCode();

  const {code} = await setUpOnAnotherPhone(admin);
  await press('Enter their code');
  await enterRecoveryCode(code, 'Unlock');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('the phone stays unlocked after a restart', async () => {
  const phone = await launchApp(await createWorkspace());
  await setUpLockbox();

  await phone.restartApp();
  await openPath('lockbox');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('a wrong code says so', async () => {
  await launchLockedPhone();

  await enterRecoveryCode(WRONG_CODE, 'Unlock');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
});

test('a new recovery code opens the same workspace key', async () => {
  const {admin, key} = await launchUnlockedPhone();

  await press('New recovery code');
  const code = await saveRecoveryCode();
  await enterRecoveryCode(code, 'Confirm code');
  await screen.findByText('The new code is in use');

  const [{wrappedKey}] = (await admin.get('/lockbox/keys')).results;
  expect(await recoverWorkspaceKey(cryptography, {code, wrappedKey})).toEqual(
    await recoverWorkspaceKey(cryptography, key),
  );
});

test('demotion erases the key from the phone', async () => {
  const {admin, member, phone} = await launchUnlockedPhone();
  expect(findKeySecretName(phone)).toBeDefined();

  await admin.put(`/members/${member.id}`, {role: 'member'});

  await waitFor(() => expect(findKeySecretName(phone)).toBeUndefined());
});

test('removal erases the key from the phone', async () => {
  const {admin, member, phone} = await launchUnlockedPhone();

  await admin.delete(`/members/${member.id}`);

  await waitFor(() => expect(findKeySecretName(phone)).toBeUndefined());
});

test('a phone locks when the Lockbox is erased and set up again', async () => {
  const {admin, key} = await launchUnlockedPhone();

  await admin.delete(`/lockbox/keys/${key.id}`);
  await setUpOnAnotherPhone(admin);

  expect(await screen.findByText('Unlock on this phone')).toBeOnTheScreen();
});

test('an admin who lost the code can erase the Lockbox', async () => {
  const {admin} = await launchLockedPhone();

  await press('Lost the code?');
  await press('Erase and start again');
  await press('Erase everything');

  await waitForServer(() => admin.get('/lockbox/keys'), {results: []});
});
