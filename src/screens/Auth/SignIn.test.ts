import {render} from '@testing-library/react-native';
import {createElement} from 'react';
import {App} from '../../../App';
import {
  createWorkspace,
  PASSWORD,
  Phone,
  press,
  screen,
  typeInto,
} from '../../../test/harness';

async function signIn(email: string, password: string) {
  await typeInto('E-mail', email);
  await typeInto('Password', password);
  await press('Sign in');
}

test('a wrong password is shown beside its field', async () => {
  const admin = await createWorkspace();
  await (await Phone.create()).startApp();

  await signIn(admin.profile.email, 'not the password');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "That e-mail and password don't match.",
  );
});

test('signing in without a connection says so', async () => {
  const phone = await Phone.create();
  phone.goOffline();
  await phone.startApp();

  await signIn('mara@crew.example', PASSWORD);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /needs a connection/,
  );
});

test('a release build refuses a plain HTTP server address', async () => {
  const {device} = await Phone.create();
  await render(createElement(App, {device, defaultServerUrl: ''}));

  await press('Set the server address');
  await typeInto('Server address', 'http://gear.example.com');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs an https/);
});

test('signing in before a server is set asks for its address', async () => {
  const {device} = await Phone.create();
  await render(createElement(App, {device, defaultServerUrl: ''}));

  await signIn('mara@crew.example', PASSWORD);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Set the server address first.',
  );
});

test('Forgot password requests a link for the address typed at sign-in', async () => {
  const phone = await Phone.create();
  await phone.startApp();
  await typeInto('E-mail', 'mara@crew.example');

  await press('Forgot password?');
  await press('Send link');

  expect(
    await screen.findByText(/If mara@crew.example has an account/),
  ).toBeOnTheScreen();
  expect(phone.link.requests).toMatchObject([{path: '/auth/forgot-password'}]);
});
