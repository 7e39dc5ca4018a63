import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'admin',
    async run({open, press, fill, scroll, capture, setOffline}) {
      await open('/settings');
      await capture('settings');
      await scroll(600);
      await capture('settings, scrolled');
      await press('Sign out');
      await capture('sign out');
      await press('Cancel');
      await press('Delete account');
      await capture('last-admin');
      await press('Back');
      await press('Edit profile');
      await setOffline(true);
      await fill('Job title', 'Producer');
      await press('Save');
      await capture('profile-offline');
    },
  },
  {
    name: 'member',
    account: 'member',
    async run({open, press, fill, capture}) {
      await open('/settings/delete-account');
      await capture('delete-account');
      await open('/settings/password');
      await fill('Current password', 'wrong');
      await fill('New password', 'a brand new password');
      await press('Change password');
      await capture('wrong-password');
    },
  },
  {
    name: 'only-member',
    account: 'newWorkspace',
    async run({open, press, capture}) {
      await open('/settings');
      await press('Delete account');
      await capture('delete-workspace');
      await press('Back');
      await press('Language');
      await capture('language');
    },
  },
];
