import {BackHandler} from 'react-native';
import {createKit, createShoot} from '../../../test/factories/shootRequests';
import {
  act,
  createWorkspace,
  launchApp,
  openPath,
  openSection,
  press,
  screen,
  typeInto,
  waitForServer,
} from '../../../test/harness';

async function createProduction() {
  const admin = await createWorkspace();
  const boom = await admin.createItem({name: 'Boom', assetTag: 'S-1'});
  const recorder = await admin.createItem({name: 'Recorder', assetTag: 'S-2'});
  const kit = await createKit(admin, [boom, recorder]);
  const shoot = await createShoot(admin, {kitIds: [kit.id]});
  return {
    admin,
    boom,
    recorder,
    kit,
    shoot,
    kitPath: `shoots/${shoot.id}/kits/${kit.id}`,
  };
}

test('a kit is picked up from Home as one checkout for the shoot', async () => {
  const {admin, kit, shoot} = await createProduction();
  await launchApp(admin);

  await press('Pick up Sound kit');
  await press('Pick up all 2');

  expect(await screen.findByText('1 of 1 kit picked up')).toBeOnTheScreen();
  await waitForServer(() => admin.get('/checkouts'), {
    results: [{kitId: kit.id, shootId: shoot.id, assigneeId: admin.id}],
  });
});

test('a kit without items is not shown as ready', async () => {
  const admin = await createWorkspace();
  const kit = await createKit(admin, []);
  const shoot = await createShoot(admin, {kitIds: [kit.id]});
  await launchApp(admin);

  await openPath(`shoots/${shoot.id}/kits/${kit.id}`);

  await screen.findByText('This kit is empty');
  expect(screen.queryByText('Ready')).not.toBeOnTheScreen();
});

test('an item that someone else holds stays behind, with their name', async () => {
  const {admin, boom, kitPath} = await createProduction();
  await (await admin.inviteMember('Jon Keller')).checkOut([boom]);
  await launchApp(admin);

  await openPath(kitPath);

  expect(await screen.findByText('S-1 · Held by Jon Keller')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Pick up 1 item'}),
  ).toBeOnTheScreen();
});

test('a pickup by scanning takes only what was scanned', async () => {
  const {admin, recorder, kitPath} = await createProduction();
  const phone = await launchApp(admin);
  await openPath(kitPath);

  await press('Scan');
  await phone.scanCode('S-2');
  await screen.findByText('1 still missing');
  await press('Pick up 1 of 2');

  await waitForServer(() => admin.get('/checkouts'), {
    results: [{itemIds: [recorder.id]}],
  });
});

test('scanning an item that is not in the kit says so', async () => {
  const {admin, kitPath} = await createProduction();
  await admin.createItem({name: 'Lamp', assetTag: 'G-1'});
  const phone = await launchApp(admin);
  await openPath(kitPath);

  await press('Scan');
  await phone.scanCode('G-1');

  expect(await screen.findByText("Lamp isn't in this kit")).toBeOnTheScreen();
});

test('returning a whole kit leaves an item that was reported missing', async () => {
  const {admin, boom, recorder, kit, shoot, kitPath} = await createProduction();
  const pickup = await admin.checkOut([boom, recorder], {
    shootId: shoot.id,
    kitId: kit.id,
  });
  await admin.post(`/checkouts/${pickup.id}/return`, {
    missingItemIds: [boom.id],
  });
  await launchApp(admin);
  await openPath(kitPath);

  await press('Return 1 of 2');

  await waitForServer(() => admin.get(`/checkouts/${pickup.id}`), {
    returnedItemIds: [recorder.id],
    missingItemIds: [boom.id],
  });
});

test('a kit that is picked up and returned offline shows as returned, and then syncs', async () => {
  const {admin, kit, shoot} = await createProduction();
  const phone = await launchApp(admin);
  phone.goOffline();
  await openPath(`shoots/${shoot.id}`);

  await press('Pick up kit');
  await press('Pick up all 2');
  await screen.findByText('2 of 2 out with Mara Okafor');
  await press('Return kit');
  await press('Return all 2');

  expect(await screen.findByText('Returned')).toBeOnTheScreen();
  await phone.goOnline();
  await waitForServer(() => admin.get(`/kits/${kit.id}`), {state: 'returned'});
});

test('a new kit is filled by scanning and by searching', async () => {
  const admin = await createWorkspace();
  const camera = await admin.createItem({name: 'Camera', assetTag: 'C-1'});
  const lens = await admin.createItem({name: 'Lens'});
  const phone = await launchApp(admin);
  await openSection('Kits');
  await press('New kit');

  await typeInto('Name', 'Camera kit A');
  await press('Scan gear');
  await phone.scanCode('C-1');
  await press('Done · 1 item');
  await press('Find gear');
  await press('Lens');
  await press('Done');
  await press('Save');

  await waitForServer(() => admin.get('/kits'), {
    results: [{name: 'Camera kit A', itemIds: [camera.id, lens.id]}],
  });
});

test('an edit keeps an item that a teammate added to the kit meanwhile', async () => {
  const {admin, recorder, kit} = await createProduction();
  const lamp = await admin.createItem({name: 'Lamp'});
  await launchApp(admin);
  await openPath(`edit-kit/${kit.id}`);
  await press('Remove Boom');
  await admin.post(`/kits/${kit.id}/items`, {add: [lamp.id]});

  await press('Save');

  await waitForServer(() => admin.get(`/kits/${kit.id}`), {
    itemIds: [recorder.id, lamp.id],
  });
});

test("Android's Back leads from the scanner to the kit's list", async () => {
  const {admin, kitPath} = await createProduction();
  await launchApp(admin);
  await openPath(kitPath);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await press('Scan');
  await screen.findByText('0 of 2 scanned');

  const [, backListener] = addListener.mock.calls.at(-1)!;
  await act(async () =>
    backListener({type: 'hardwareBackPress', timeStamp: 0}),
  );

  expect(await screen.findByText('To pick up')).toBeOnTheScreen();
});

test('deleting a kit from its pickup list leads back to the shoot', async () => {
  const {admin, shoot} = await createProduction();
  await launchApp(admin);
  await openPath(`shoots/${shoot.id}`);
  await press('Pick up kit');
  await press('Edit kit');

  await press('Delete kit');
  await press('Delete');

  expect(await screen.findByText('Assign kits')).toBeOnTheScreen();
});

test('renaming a kit that a teammate renamed meanwhile asks first', async () => {
  const {admin, kit} = await createProduction();
  await launchApp(admin);

  await openPath(`edit-kit/${kit.id}`);
  await typeInto('Name', 'Sound kit A');
  await admin.put(`/kits/${kit.id}`, {name: 'Sound kit B'});
  await screen.findByText('Changed since you opened it');
  await press('Save');

  expect(
    await screen.findByText("Replace your teammate's changes?"),
  ).toBeOnTheScreen();
});

test('the pickup list of an empty kit leads to its editor', async () => {
  const admin = await createWorkspace();
  const kit = await createKit(admin, []);
  const shoot = await createShoot(admin, {kitIds: [kit.id]});
  await launchApp(admin);

  await openPath(`shoots/${shoot.id}/kits/${kit.id}`);
  await press('Add gear');

  expect(await screen.findByText('Find gear')).toBeOnTheScreen();
});

test('a kit that is returned offline shows as pending', async () => {
  const {admin, boom, recorder, kit, shoot} = await createProduction();
  await admin.checkOut([boom, recorder], {shootId: shoot.id, kitId: kit.id});
  const phone = await launchApp(admin);
  phone.goOffline();

  await openPath(`shoots/${shoot.id}`);
  await press('Return kit');
  await press('Return all 2');

  expect(
    await screen.findByRole('button', {name: /^Sound kit.*Pending.*Returned/}),
  ).toBeOnTheScreen();
});
