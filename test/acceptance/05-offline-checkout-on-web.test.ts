import {execSync} from 'node:child_process';
import {launchChromium} from '../../dev/scripts/chromium';
import {fillField, pressButton, readText} from '../browser/harness/pageActions';
import {
  addCleanup,
  checkOutByScanning,
  createWorkspace,
  launchApp,
  PASSWORD,
  screen,
  type TestMember,
} from '../harness';

beforeAll(() => {
  // Jest sets NODE_ENV to "test", with which Vite would build the development version.
  execSync('npm run build:web', {
    env: {...process.env, NODE_ENV: 'production'},
  });
});

async function openGearBoard({serverUrl, profile}: TestMember) {
  const browser = await launchChromium();
  addCleanup(() => browser.close());
  const page = await browser.newPage();
  await page.goto(`${serverUrl}/app/`);
  await fillField(page, 'E-mail', profile.email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  return page;
}

test('check 5: the web board shows the holder of an offline checkout without a reload', async () => {
  const admin = await createWorkspace();
  const member = await admin.inviteMember('Jon Keller');
  await admin.createItem({assetTag: 'A-001'});
  const phone = await launchApp(member);
  const row = (await openGearBoard(admin))
    .getByRole('row')
    .filter({hasText: 'A-001'});

  phone.goOffline();
  await checkOutByScanning(phone, 'A-001');
  await screen.findByText('Offline · 1 pending');
  expect(await readText(row)).toMatch(/Available$/);
  await phone.goOnline();

  expect(await readText(row.filter({hasText: 'Jon Keller'}))).toMatch(/Out$/);
});
