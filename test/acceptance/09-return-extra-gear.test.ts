import {createKit, createShoot} from '../factories/shootRequests';
import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  waitForServer,
} from '../harness';

test('check 9: returning all extra gear frees both extra items and leaves the kit', async () => {
  const admin = await createWorkspace();
  const recorder = await admin.createItem({name: 'Recorder'});
  const lamp = await admin.createItem({name: 'Lamp'});
  const battery = await admin.createItem({name: 'Battery'});
  const kit = await createKit(admin, [recorder]);
  const shoot = await createShoot(admin, {kitIds: [kit.id]});
  await admin.checkOut([recorder], {shootId: shoot.id, kitId: kit.id});
  await admin.checkOut([lamp, battery], {shootId: shoot.id});
  await launchApp(admin);
  await openPath(`shoots/${shoot.id}`);

  await press('Return all');
  await press('Return 2 items');

  expect(await screen.findByText('Nothing out')).toBeOnTheScreen();
  await waitForServer(() => admin.get('/items'), {
    results: [
      {name: 'Battery', status: 'available'},
      {name: 'Lamp', status: 'available'},
      {name: 'Recorder', status: 'checked_out'},
    ],
  });
  expect(await admin.get(`/kits/${kit.id}`)).toEqual({
    ...kit,
    state: 'picked_up',
  });
});
