import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'sign in',
    account: 'signedOut',
    async run({open, fill, press, capture}) {
      await open('/');
      await capture('sign in');
      await fill('E-mail', 'mara@example.com');
      await fill('Password', 'not the password');
      await press('Sign in');
      await capture('wrong password');
      await press(/^Server:/);
      await capture('server address');
      await press('Close');
      await press('Create a workspace');
      await capture('sign up');
      await press('Create workspace');
      await capture('sign up, empty fields');
    },
  },
  {
    name: 'forgot password',
    account: 'signedOut',
    async run({open, press, fill, setOffline, capture}) {
      await open('/');
      await fill('E-mail', 'aiko@northlight.example');
      await press('Forgot password?');
      await capture('forgot password');
      await press('Send link');
      await capture('link sent');
      await press('Back to sign in');
      await setOffline(true);
      await fill('Password', 'any password');
      await press('Sign in');
      await capture('sign in offline');
    },
  },
  {
    name: 'side menu',
    async run({open, press, capture}) {
      await open('/');
      await press('Open menu');
      await capture('side menu');
    },
  },
];
