import type {Page} from 'playwright-core';
import {
  type Account,
  fillField,
  generateEmail,
  pressButton,
  readText,
  setUpBrowser,
} from './harness';

const harness = setUpBrowser();

let admin: Account;
let member: Account;

beforeEach(async () => {
  admin = await harness.signUp();
  member = await harness.inviteMember(admin);
});

async function confirmDialog(page: Page, label: string) {
  await pressButton(page.getByRole('dialog'), label);
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

test.each(['team', 'workspace', 'import-export', 'labels'])(
  'a member cannot open /app/%s',
  async path => {
    const page = await harness.openPage(`/app/${path}`, member);

    expect(await readText(page.getByRole('heading', {level: 1}))).toBe(
      'Admins only',
    );
  },
);

test('a promotion adds the admin sections without a reload', async () => {
  const memberPage = await harness.openPage('/app/', member);
  await memberPage.getByText('No gear yet').waitFor();
  const navigation = memberPage.getByRole('navigation', {name: 'Sections'});
  expect(await readText(navigation)).toBe('Gear');
  const page = await harness.openPage('/app/team', admin);

  await page.getByLabel('Role of Jon Keller').selectOption('admin');
  await confirmDialog(page, 'Change role');

  expect(await readText(navigation.filter({hasText: 'Team'}))).toBe(
    'Gear Team Import and export Labels Workspace',
  );
});

test('a removal signs the member out without a reload', async () => {
  const memberPage = await harness.openPage('/app/', member);
  await memberPage.getByText('No gear yet').waitFor();
  const page = await harness.openPage('/app/team', admin);

  await pressButton(page, 'Remove Jon Keller');
  await confirmDialog(page, 'Remove');

  await memberPage.waitForURL('**/sign-in');
  expect(await readText(memberPage.getByRole('heading', {level: 2}))).toBe(
    'Sign in',
  );
});

test('a removed member is restored', async () => {
  await admin.api.delete(`/members/${member.id}`);
  const page = await harness.openPage('/app/team', admin);

  await pressButton(page, 'Restore');
  await confirmDialog(page, 'Restore');

  expect(await page.getByLabel('Role of Jon Keller').inputValue()).toBe(
    'member',
  );
});

test('the last admin is told why they cannot step down', async () => {
  const page = await harness.openPage('/app/team', admin);

  await page.getByLabel('Role of Mara Okafor').selectOption('member');
  await pressButton(page, 'Change role');

  expect(await readText(page.getByRole('alert'))).toContain(
    'A workspace needs an admin.',
  );
});

test('a copied link opens the invitation', async () => {
  const page = await harness.openPage('/app/team', admin, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await pressButton(page, 'Invite someone');
  await fillField(page, 'E-mail', generateEmail());
  await page.getByLabel('Send the link by e-mail').uncheck();
  await pressButton(page, 'Create invitation');

  await pressButton(page, 'Copy');
  await page.getByRole('button', {name: 'Copied'}).waitFor();

  const invitee = await harness.openPage(
    await page.evaluate<string>('navigator.clipboard.readText()'),
  );
  expect(await readText(invitee.getByRole('heading', {level: 2}))).toBe(
    'Join Northlight Films',
  );
});

test('a revoked invitation leaves the list', async () => {
  const email = generateEmail();
  await admin.api.post('/invitations', {email});
  const page = await harness.openPage('/app/team', admin);

  await pressButton(page, `Revoke the invitation of ${email}`);
  await confirmDialog(page, 'Revoke');

  expect(
    await readText(page.getByRole('region', {name: 'Invitations'})),
  ).toContain('No open invitations.');
});

test('saving the workspace keeps a field that another admin changed', async () => {
  const page = await harness.openPage('/app/workspace', admin);
  await fillField(page, 'Workspace name', 'Southlight');
  await admin.api.put('/workspace', {currency: 'CHF'});

  await pressButton(page, 'Save changes');
  await page.getByText('Workspace saved').waitFor();

  expect((await admin.api.get('/me')).data.workspace).toMatchObject({
    name: 'Southlight',
    currency: 'CHF',
  });
});

test('cancelling the question on leaving keeps the edits', async () => {
  const page = await harness.openPage('/app/workspace', admin);
  await fillField(page, 'Workspace name', 'Southlight');

  await page.getByRole('link', {name: 'Team'}).click();
  await confirmDialog(page, 'Cancel');

  expect(await page.getByLabel('Workspace name').inputValue()).toBe(
    'Southlight',
  );
});

test('discarding the edits leaves the page', async () => {
  const page = await harness.openPage('/app/workspace', admin);
  await fillField(page, 'Workspace name', 'Southlight');

  await page.getByRole('link', {name: 'Team'}).click();
  await confirmDialog(page, 'Discard');

  expect(await readText(page.getByRole('heading', {level: 1}))).toBe('Team');
});
