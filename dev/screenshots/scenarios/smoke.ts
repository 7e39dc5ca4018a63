import type {Scenario} from '../scenario';

/** The first screen for each kind of account. */
export const scenarios: Scenario[] = (
  ['signedOut', 'admin', 'member', 'newWorkspace'] as const
).map(account => ({
  name: account,
  account,
  async run({open, capture}) {
    await open('/');
    await capture(account);
  },
}));
