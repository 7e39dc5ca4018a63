import type {Scenario} from '../scenario';

const LONG_NAME =
  'Recalibrate the anamorphic primes and the wireless follow focus before the move';

export const scenarios: Scenario[] = [
  {
    name: 'tasks',
    async run({open, press, fill, setOffline, capture}) {
      await open('/tasks');
      await capture('mine');
      await press('Done');
      await capture('done');
      await setOffline(true);
      await press('New task');
      await press('Save');
      await capture('editor with an error');
      await fill('Title', LONG_NAME);
      await press('Save');
      await press('All');
      await capture('all, offline');
    },
  },
  {
    name: 'comments',
    async run({api, open, press, fill, setOffline, capture}) {
      const task = await api.findRecord('tasks', {title: 'Charge V-mounts'});
      await open(`/tasks/${task.id}`);
      await capture('task');
      await setOffline(true);
      await fill('Comment', 'Can you take over, @');
      await capture('suggestions');
      await press(/Aiko Sato/);
      await capture('mention');
      await press('Send comment');
      await capture('pending comment');
      await press('Actions for the comment by Mara Okafor');
      await capture('comment actions');
      await press('Edit comment');
      await capture('comment editor');
    },
  },
  {
    name: 'notifications',
    async run({open, press, setOffline, capture}) {
      await open('/notifications');
      await capture('notifications');
      await setOffline(true);
      await press(/Jon Keller mentioned you/);
      await capture('thread');
    },
  },
  {
    name: 'checklists',
    async run({open, press, setOffline, capture}) {
      await open('/checklists');
      await capture('checklists');
      await setOffline(true);
      await press(/Camera prep/);
      await press('Jam timecode with sound');
      await capture('run');
      await press('Back');
      await press('Start checklist');
      await capture('start');
      await press(/^For/);
      await capture('targets');
      await press('Close');
      await press('Back');
      await press('Templates');
      await capture('templates');
      await press(/Camera prep/);
      await capture('template');
      await press('Steps: Reorder');
      await press('Move step 3 up');
      await capture('reordering');
    },
  },
  {
    name: 'empty',
    account: 'newWorkspace',
    prepareDevice: device => {
      device.localNotifications.isPermissionGranted = false;
    },
    async run({open, press, capture}) {
      await open('/tasks');
      await capture('no tasks');
      await open('/notifications');
      await capture('no notifications, permission denied');
      await open('/checklists');
      await capture('no checklists');
      await press('Start checklist');
      await capture('no templates');
      await press('New template');
      await press('Save');
      await capture('template with errors');
    },
  },
];
