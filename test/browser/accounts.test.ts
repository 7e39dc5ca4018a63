import type {Page} from 'playwright-core';
import {
  fillField,
  generateEmail,
  PASSWORD,
  pressButton,
  readText,
  setUpBrowser,
} from './harness';

const harness = setUpBrowser();

async function signIn(page: Page, email: string, password = PASSWORD) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

function readAccountLabel(page: Page) {
  return page
    .getByRole('img', {name: 'Signed in as'})
    .getAttribute('aria-label');
}

test('an invited member follows the link in the delivered mail and is signed in', async () => {
  const email = generateEmail();
  const adminPage = await harness.openPage('/app/team', await harness.signUp());
  await pressButton(adminPage, 'Invite someone');
  await fillField(adminPage, 'E-mail', email);
  await pressButton(adminPage, 'Create invitation');

  const page = await harness.openPage(await harness.inbox.waitForLink(email));
  await fillField(page, 'Your name', 'Aiko Sato');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Join workspace');
  await pressButton(page, 'Open the gear board');

  expect(await readAccountLabel(page)).toBe('Signed in as Aiko Sato');
});

test('a forgotten password is reset through the link in the delivered mail', async () => {
  const {email} = await harness.signUp();
  const page = await harness.openPage('/app/');
  await page.getByRole('link', {name: 'Forgot password?'}).click();
  await page.getByText('Forgot your password?').waitFor();
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send link');

  await page.goto(await harness.inbox.waitForLink(email));
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Save password');
  await pressButton(page, 'Sign out');
  await signIn(page, email, 'a brand new password');

  expect(await readAccountLabel(page)).toBe('Signed in as Mara Okafor');
});

test('an invalid reset link offers a new one', async () => {
  const page = await harness.openPage('/app/reset-password#token=used');

  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save password');

  const link = page.getByRole('link', {name: 'Send a new link'});
  expect(await link.getAttribute('href')).toBe('/app/forgot-password');
});

test.each(['#token=unknown', ''])(
  'the invitation link "%s" says that it no longer works',
  async fragment => {
    const page = await harness.openPage(`/app/accept-invitation${fragment}`);

    expect(await readText(page.getByRole('heading', {level: 2}))).toBe(
      'This invitation no longer works',
    );
  },
);

test('a wrong password shows an error and keeps the address', async () => {
  const {email} = await harness.signUp();
  const page = await harness.openPage('/app/');

  await signIn(page, email, 'wrong');

  expect(await readText(page.getByRole('alert'))).toBe(
    'That e-mail and password don’t match.',
  );
  expect(await page.getByLabel('E-mail').inputValue()).toBe(email);
});

test('signing in continues to the requested page', async () => {
  const {email} = await harness.signUp();
  const page = await harness.openPage('/app/workspace');

  await signIn(page, email);

  expect(await page.getByLabel('Workspace name').inputValue()).toBe(
    'Northlight Films',
  );
});

test('signing out applies to other tabs', async () => {
  const page = await harness.openPage('/app/', await harness.signUp());
  const otherPage = await page.context().newPage();
  await otherPage.goto('/app/team');

  await pressButton(page, 'Sign out');

  await otherPage.waitForURL('**/sign-in');
  expect(await readText(otherPage.getByRole('heading', {level: 2}))).toBe(
    'Sign in',
  );
});
