import {randomUUID} from 'node:crypto';
import type {Page} from 'playwright-core';
import {setFaults} from '../../dev/serverControls';
import {type Account, pressButton, readText, setUpBrowser} from './harness';

const harness = setUpBrowser();

let admin: Account;

beforeEach(async () => {
  await setFaults(harness.server.url, {});
  admin = await harness.signUp();
});

async function createItem(name: string): Promise<string> {
  return (await admin.api.post('/items', {name, assetTag: randomUUID()})).data
    .id;
}

async function checkOut(account: Account, itemId: string, dueAt?: string) {
  await account.api.post('/checkouts', {
    itemIds: [itemId],
    assigneeId: account.id,
    assigneeType: 'member',
    dueAt,
  });
}

function getRow(page: Page, text: string) {
  return page.getByRole('row').filter({hasText: text});
}

test('a checkout appears without a reload, due in the time zone of the workspace', async () => {
  const member = await harness.inviteMember(admin);
  const itemId = await createItem('Sony FX6');
  const page = await harness.openPage('/app/', admin, {
    timezoneId: 'Asia/Tokyo',
  });
  await getRow(page, 'Available').waitFor();

  await checkOut(member, itemId, '2100-01-15T17:00:00Z');

  expect(await readText(getRow(page, 'Jon Keller'))).toMatch(
    /15 Jan 2100, 18:00 Out$/,
  );
});

test('changes made during an outage appear after it', async () => {
  const page = await harness.openPage('/app/', admin);
  await page.getByText('Live', {exact: true}).waitFor();
  await setFaults(harness.server.url, {isOffline: true});
  await page.getByText('Offline').waitFor();

  await setFaults(harness.server.url, {});
  await createItem('Sony FX6');

  expect(await readText(getRow(page, 'Sony FX6'))).toContain('Available');
});

test('the board filters by a holder from outside the team', async () => {
  const {data: crew} = await admin.api.post('/outside-crew', {
    name: 'Tomas Lind',
  });
  await createItem('Tripod');
  await admin.api.post('/checkouts', {
    itemIds: [await createItem('Sony FX6')],
    assigneeId: crew.id,
    assigneeType: 'crew',
  });
  const page = await harness.openPage('/app/', admin);
  await getRow(page, 'Tripod').waitFor();

  await page.getByLabel('Holder').selectOption('Tomas Lind');

  await getRow(page, 'Tripod').waitFor({state: 'detached'});
  expect(await readText(getRow(page, 'Sony FX6'))).toContain('Tomas Lind');
});

test('search ignores accents', async () => {
  await createItem('Étagère');
  await createItem('Sony FX6');
  const page = await harness.openPage('/app/', admin);
  await getRow(page, 'Sony FX6').waitFor();

  await page.getByLabel('Search gear').pressSequentially('etagere');

  await getRow(page, 'Sony FX6').waitFor({state: 'detached'});
  expect(await getRow(page, 'Étagère').count()).toBe(1);
});

test('the Overdue filter lists only late items', async () => {
  await checkOut(admin, await createItem('Late lens'), '2020-01-01T10:00:00Z');
  await checkOut(admin, await createItem('Sony FX6'));
  const page = await harness.openPage('/app/', admin);
  await getRow(page, 'Sony FX6').waitFor();

  await pressButton(page, 'Overdue');

  await getRow(page, 'Sony FX6').waitFor({state: 'detached'});
  expect(await readText(getRow(page, 'Late lens'))).toMatch(/Overdue$/);
});

test('the next page replaces the rows', async () => {
  for (let number = 101; number <= 151; number++) {
    await createItem(`Cable ${number}`);
  }
  const page = await harness.openPage('/app/', admin);

  await pressButton(page, 'Next page');

  await getRow(page, 'Cable 151').waitFor();
  expect(await getRow(page, 'Cable').count()).toBe(1);
});

test('markup in a name stays text', async () => {
  await createItem('<img src=x> lens');

  const page = await harness.openPage('/app/', admin);

  expect(await readText(getRow(page, 'lens'))).toContain('<img src=x> lens');
});
