import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {PYTHON_PATH} from '../../../dev/scripts/paths';
import {startTestServer} from '../../../dev/scripts/testServer';
import {
  createWorkspace,
  launchApp,
  press,
  screen,
  typeInto,
  waitFor,
  waitForServer,
} from '../../../test/harness';
import {
  addDocument,
  chooseFile,
  findKeySecretName,
  PLAINTEXT,
  postShareToken,
  setUpLockbox,
  shareLink,
} from '../../../test/support/lockbox';
import {MAX_DOCUMENT_BYTE_COUNT} from '../../domain/lockboxEncryption';

const PRINT_ALL_ROWS = `
import sys, psycopg
connection = psycopg.connect(sys.argv[1])
for (table,) in connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"):
    print(connection.execute(f'SELECT * FROM "{table}"').fetchall())
`;

// These tests read the server's database and files, so they start a server of their own.
let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

async function launchUnlockedPhone() {
  const admin = await createWorkspace({}, server.url);
  const phone = await launchApp(admin);
  return {admin, phone, code: await setUpLockbox()};
}

function getBlobPath({profile}) {
  const directory = path.join(
    server.environment.STORAGE_DIRECTORY,
    profile.workspaceId,
    'lockbox',
  );
  return path.join(directory, readdirSync(directory)[0]);
}

test('a document is viewed as it was uploaded', async () => {
  const {phone} = await launchUnlockedPhone();
  await addDocument(phone);

  await press('View');
  await screen.findByTestId('pdf-view');

  const [blob] = phone.device.files.temporaryFiles.values();
  expect(await blob.text()).toBe(PLAINTEXT);
});

test('no file stays on the phone after uploading and viewing', async () => {
  const {phone} = await launchUnlockedPhone();
  await addDocument(phone);
  await press('View');
  await screen.findByTestId('pdf-view');

  await press('Back');

  await waitFor(() => expect(phone.device.files.temporaryFiles.size).toBe(0));
});

test('no request, row or stored file holds plaintext, a key or the recovery code', async () => {
  const {admin, phone, code} = await launchUnlockedPhone();
  await addDocument(phone);
  const link = await shareLink(phone);

  const storedKey = await phone.device.keystore.getSecret(
    findKeySecretName(phone),
  );
  const secrets = [
    Buffer.from(PLAINTEXT),
    Buffer.from(storedKey.split(':')[1], 'base64'),
    Buffer.from(link.key, 'base64url'),
    ...['', '-'].map(separator => Buffer.from(code.replace(/\s/g, separator))),
  ];
  const exposedData = Buffer.concat([
    ...phone.link.requests.flatMap(request => [
      Buffer.from(request.path),
      request.body,
    ]),
    execFileSync(PYTHON_PATH, [
      '-c',
      PRINT_ALL_ROWS,
      server.environment.DATABASE_URL,
    ]),
    readFileSync(getBlobPath(admin)),
    Buffer.from(JSON.stringify(phone.device.storage.getAllEntries())),
  ]).toString('latin1');
  const encodedSecrets = secrets.flatMap(secret =>
    ['latin1', 'hex', 'base64', 'base64url'].map(encoding =>
      secret.toString(encoding),
    ),
  );

  expect(exposedData).toContain('Liability.pdf');
  expect(encodedSecrets.filter(secret => exposedData.includes(secret))).toEqual(
    [],
  );
});

test('altered ciphertext is refused', async () => {
  const {admin, phone} = await launchUnlockedPhone();
  await addDocument(phone);
  const ciphertext = readFileSync(getBlobPath(admin));
  ciphertext[0] += 1;
  writeFileSync(getBlobPath(admin), ciphertext);

  await press('View');

  expect(
    await screen.findByText(/damaged or has been changed/),
  ).toBeOnTheScreen();
});

test('a document that was opened offline loads when the connection returns', async () => {
  const {phone} = await launchUnlockedPhone();
  await addDocument(phone);
  phone.goOffline();
  await screen.findByText(/The Lockbox needs a connection/);
  await press('View');
  await screen.findByText('This needs a connection');

  await phone.goOnline();

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('a file over 25 MB is refused when it is chosen', async () => {
  const {phone} = await launchUnlockedPhone();

  await chooseFile(phone, new Uint8Array(MAX_DOCUMENT_BYTE_COUNT + 1));

  expect(await screen.findByText(/The limit is 25 MB/)).toBeOnTheScreen();
});

test('retrying an upload whose response was lost stores one document', async () => {
  const {admin, phone} = await launchUnlockedPhone();
  phone.link.getFault = request =>
    request.path === '/lockbox/docs' ? 'loseResponse' : undefined;
  await chooseFile(phone);
  await screen.findByDisplayValue('Liability');
  await press('Encrypt and upload');
  await screen.findByText(/server can't be reached/);
  phone.link.getFault = () => undefined;

  await press('Encrypt and upload');

  await screen.findByText('Added to the Lockbox');
  expect((await admin.get('/lockbox/docs')).results).toHaveLength(1);
});

test('a document is renamed', async () => {
  const {admin, phone} = await launchUnlockedPhone();
  await addDocument(phone);

  await press('Edit');
  await typeInto('Title', 'Liability 2027');
  await press('Save');

  await waitForServer(() => admin.get('/lockbox/docs'), {
    results: [{title: 'Liability 2027'}],
  });
});

test('deleting a document returns to the list without it', async () => {
  const {phone} = await launchUnlockedPhone();
  await addDocument(phone);

  await press('Edit');
  await press('Delete document');
  await press('Delete');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('a revoked link no longer opens', async () => {
  const {phone} = await launchUnlockedPhone();
  await addDocument(phone);
  const {token} = await shareLink(phone);

  await press('Revoke');
  await press('Revoke link');
  await screen.findByText('Revoked');

  expect((await postShareToken(server.url, token)).status).toBe(410);
});
