import {
  act,
  createWorkspace,
  launchApp,
  openPath,
  type Phone,
  press,
  screen,
  type TestMember,
  waitFor,
  waitForServer,
} from '../../../test/harness';
import {socketPush} from '../../core/SocketPushGateway';

let mara: TestMember;
let jon: TestMember;
let task: {id: string};

beforeEach(async () => {
  mara = await createWorkspace();
  jon = await mara.inviteMember('Jon Keller');
  task = await jon.post('/tasks', {title: 'Charge V-mounts'});
});

function launchWithSocketPush() {
  return launchApp(mara, {
    prepareDevice: device => Object.assign(device, {push: socketPush}),
  });
}

function mentionMara(text: string) {
  return jon.post('/comments', {
    parentType: 'task',
    parentId: task.id,
    text,
    mentionIds: [mara.id],
  });
}

async function waitForPushes(phone: Phone, expectedTexts: string[]) {
  await waitFor(() =>
    expect(phone.device.localNotifications.shown.map(({body}) => body)).toEqual(
      expectedTexts,
    ),
  );
}

async function tapFirstPush({device: {localNotifications}}: Phone) {
  await waitFor(() => expect(localNotifications.shown).not.toEqual([]));
  await act(async () => localNotifications.press(localNotifications.shown[0]));
}

function waitUntilRead(notificationCount = 1) {
  return waitForServer(() => mara.get('/notifications'), {
    results: Array(notificationCount).fill({readAt: expect.any(String)}),
  });
}

describe('push', () => {
  test('arrives while the app is connected', async () => {
    const phone = await launchWithSocketPush();

    await mentionMara('Live');

    await waitForPushes(phone, ['Live']);
  });

  test('that was missed offline arrives on the next connection', async () => {
    const phone = await launchWithSocketPush();
    phone.goOffline();
    await mentionMara('Missed');

    await phone.goOnline();

    await waitForPushes(phone, ['Missed']);
  });

  test('does not arrive again after a restart', async () => {
    await mentionMara('First');
    const phone = await launchWithSocketPush();
    await waitForPushes(phone, ['First']);

    await phone.restartApp();
    await mentionMara('Second');

    await waitForPushes(phone, ['First', 'Second']);
  });

  test('does not arrive if it was read on another phone', async () => {
    await mentionMara('Read');
    const [{id}] = (await mara.get('/notifications')).results;
    await mara.post('/notifications/read', {notificationIds: [id]});
    await mentionMara('Unread');

    const phone = await launchWithSocketPush();

    await waitForPushes(phone, ['Unread']);
  });

  test('opens its thread when it is tapped', async () => {
    await mentionMara('Two are on the B-cam');

    await tapFirstPush(await launchWithSocketPush());

    expect(await screen.findByText('Two are on the B-cam')).toBeOnTheScreen();
  });

  test('leaves the tray when it is read', async () => {
    await mentionMara('Two are on the B-cam');
    const phone = await launchWithSocketPush();
    const {localNotifications} = phone.device;
    const cancel = jest.spyOn(localNotifications, 'cancelNotification');

    await tapFirstPush(phone);

    await waitFor(() =>
      expect(cancel).toHaveBeenCalledWith(localNotifications.shown[0].id),
    );
  });

  test('registers the same token on each start', async () => {
    const phone = await launchApp(mara);
    const {registeredTokens} = phone.device.push;

    await phone.restartApp();

    await waitFor(() => expect(registeredTokens).toHaveLength(2));
    expect(registeredTokens[1]).toBe(registeredTokens[0]);
  });

  test('sends the token to the server', async () => {
    const phone = await launchWithSocketPush();

    await waitFor(() =>
      expect(JSON.stringify(phone.link.requests)).toContain('/me/push-token'),
    );
  });
});

describe('the list', () => {
  test('marks every mention of an opened thread as read', async () => {
    await mentionMara('First');
    await mentionMara('Second');
    await launchApp(mara);
    await openPath('notifications');

    await press('Second');

    await waitUntilRead(2);
  });

  test('marks all as read offline', async () => {
    await mentionMara('First');
    const phone = await launchApp(mara);
    phone.goOffline();
    await openPath('notifications');

    await press('Mark all as read');
    await phone.goOnline();

    await waitUntilRead();
  });

  test('explains a denied permission', async () => {
    const phone = await launchApp(mara);
    phone.device.localNotifications.isPermissionGranted = false;

    await openPath('notifications');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });
});
