import {randomUUID} from 'node:crypto';
import type {Page} from 'playwright-core';
import {
  type Account,
  downloadBytes,
  pressButton,
  readText,
  setUpBrowser,
} from './harness';

const harness = setUpBrowser();

let admin: Account;

beforeEach(async () => {
  admin = await harness.signUp();
});

async function uploadText(content: string): Promise<Page> {
  const page = await harness.openPage('/app/import-export', admin);
  await chooseFile(page, content);
  return page;
}

function chooseFile(page: Page, content: string): Promise<void> {
  return page.getByLabel('Spreadsheet').setInputFiles({
    name: 'gear.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function finishImport(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await page.getByRole('heading', {name: 'Your gear is in'}).waitFor();
  return (await admin.api.get('/items')).data.results;
}

test('a spreadsheet imports without manual matching', async () => {
  const page = await uploadText('\ufeffName;Tag\r\nStativ groß;007\r\n');

  const items = await finishImport(page, 'Import 1 item');

  expect(items).toMatchObject([{name: 'Stativ groß', assetTag: '007'}]);
});

test('a corrected column match is imported', async () => {
  const page = await uploadText('Name,Bin\nTripod,Bay 2\n');

  await page.getByLabel('Import Bin as').selectOption('Location');

  expect(await finishImport(page, 'Import 1 item')).toMatchObject([
    {location: 'Bay 2'},
  ]);
});

test('an open question keeps the import from starting', async () => {
  const page = await uploadText('Name;Value\nTripod;1.234\n');

  const button = page.getByRole('button', {name: 'Import 1 item'});

  expect(await button.isDisabled()).toBe(true);
});

test('the answer to a question is applied', async () => {
  const page = await uploadText('Name;Value\nTripod;1.234\n');

  await pressButton(page, 'Like 1.234,50');

  expect(await finishImport(page, 'Import 1 item')).toMatchObject([
    {replacementValue: '1234.00'},
  ]);
});

test('a quantity can become one item per unit', async () => {
  const page = await uploadText('Name,Qty\nCable,3\n');

  await pressButton(page, 'One item per unit');

  expect(await finishImport(page, 'Import 3 items')).toHaveLength(3);
});

test('a problem is shown with its row and column', async () => {
  const page = await uploadText('Name,Tag\nTripod,A-1\nSlate,A-1\n');

  const row = page.getByRole('row').filter({hasText: 'Row skipped'});

  expect(await readText(row)).toBe(
    '3 Tag This is the same item as in row 2. Row skipped',
  );
});

test('a file that cannot be read names its row', async () => {
  const page = await uploadText('Name\n"Tripod\nSlate\n');

  expect(await readText(page.getByRole('alert'))).toContain('in row 2');
});

test('a file can be cancelled while it waits for the worker', async () => {
  const page = await harness.openPage('/app/import-export', admin);
  await page.route('**/previews/*', () => {});
  await chooseFile(page, 'Name\nTripod\n');

  await pressButton(page, 'Cancel');

  expect(
    await readText(page.getByRole('region', {name: 'Import gear'})),
  ).toMatch(/Choose a file$/);
});

test('the link to an expired import leads to a new upload', async () => {
  const page = await harness.openPage(
    `/app/import-export?import=${randomUUID()}`,
    admin,
  );

  await pressButton(page, 'Import another file');

  expect(
    await readText(page.getByRole('region', {name: 'Import gear'})),
  ).toMatch(/Choose a file$/);
});

test('the inventory downloads as CSV', async () => {
  await admin.api.post('/items', {name: 'Tripod', assetTag: 'A-1'});
  const page = await harness.openPage('/app/import-export', admin);
  const button = page
    .getByRole('group', {name: 'Inventory'})
    .getByRole('button', {name: 'CSV'});

  const bytes = await downloadBytes(page, () => button.click());

  expect(bytes.toString()).toContain('\r\nTripod,A-1,');
});
