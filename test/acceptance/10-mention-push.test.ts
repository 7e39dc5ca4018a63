import {socketPush} from '../../src/core/SocketPushGateway';
import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  typeInto,
  waitFor,
  waitForServer,
} from '../harness';

test.each([
  ['the fake gateway', {}],
  ['the Socket.IO gateway', {push: socketPush}],
])(
  'check 10: a member who is selected after @ in a comment on a shoot receives a push, through %s',
  async (_, deviceServices) => {
    const mara = await createWorkspace();
    const jon = await mara.inviteMember('Jon Keller');
    const shoot = await mara.post('/shoots', {
      name: 'Harbour documentary',
      start: '2027-03-01',
      end: '2027-03-03',
    });
    await launchApp(mara);
    await openPath(`shoots/${shoot.id}`);

    await typeInto('Comment', 'Rain covers, please @');
    await press(/Jon Keller/);
    await press('Send comment');
    await waitForServer(() => jon.get('/notifications'), {results: [{}]});
    await screen.unmount();
    const phone = await launchApp(jon, {
      prepareDevice: device => Object.assign(device, deviceServices),
    });

    await waitFor(() =>
      expect(phone.device.localNotifications.shown).toMatchObject([
        {
          title: 'Mara Okafor mentioned you\u00a0· Harbour documentary',
          body: 'Rain covers, please @Jon Keller',
          path: `comments/shoot/${shoot.id}`,
        },
      ]),
    );
  },
);
