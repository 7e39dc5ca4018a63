import moment from 'moment-timezone';
import {
  createKit,
  createShoot,
  getWorkspaceDate,
} from '../../../test/factories/shootRequests';
import {
  addCleanup,
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  typeInto,
  waitFor,
  waitForServer,
} from '../../../test/harness';

test('a shoot that is planned offline reaches the server with its crew, kit and rate', async () => {
  const admin = await createWorkspace();
  const kit = await createKit(admin, [await admin.createItem()]);
  const phone = await launchApp(admin);
  phone.goOffline();
  await press('New shoot');

  await typeInto('Name', 'Studio promo');
  await typeInto('Daily travel rate', '1234,56');
  await press('Crew');
  await press('Mara Okafor');
  await press('Done');
  await press('Kits');
  await press('Sound kit');
  await press('Done');
  await press('Save');
  await screen.findByText('€1,234.56 for 1 day');
  await phone.goOnline();

  await waitForServer(() => admin.get('/shoots'), {
    results: [
      {
        name: 'Studio promo',
        crewIds: [admin.id],
        kitIds: [kit.id],
        travelRatePerDay: '1234.56',
        currency: 'EUR',
      },
    ],
  });
});

test('assigning a kit that is booked names the other shoot', async () => {
  const admin = await createWorkspace();
  const kit = await createKit(admin, [
    await admin.createItem({name: 'Recorder'}),
  ]);
  await createShoot(admin, {kitIds: [kit.id]});
  await launchApp(admin);
  await openPath('edit-shoot');

  await press('Kits');
  await press('Sound kit');
  await press('Done');

  expect(
    await screen.findByText(/^Recorder is booked for Harbour documentary/),
  ).toBeOnTheScreen();
});

test("an edit keeps a teammate's change to another field", async () => {
  const admin = await createWorkspace();
  const shoot = await createShoot(admin, {travelRatePerDay: '85'});
  await launchApp(admin);
  await openPath(`edit-shoot/${shoot.id}`);
  await typeInto('Location', 'Pier 9');
  await admin.put(`/shoots/${shoot.id}`, {travelRatePerDay: '90'});

  await press('Save');

  await waitForServer(() => admin.get(`/shoots/${shoot.id}`), {
    location: 'Pier 9',
    travelRatePerDay: '90.00',
  });
});

test('a day of the calendar lists only the shoots on it', async () => {
  const admin = await createWorkspace();
  const nextMonth = moment(getWorkspaceDate(admin))
    .add(1, 'month')
    .format('YYYY-MM');
  await createShoot(admin, {
    name: 'Early',
    start: `${nextMonth}-10`,
    end: `${nextMonth}-11`,
  });
  await createShoot(admin, {
    name: 'Late',
    start: `${nextMonth}-20`,
    end: `${nextMonth}-22`,
  });
  await launchApp(admin);
  await press('Shoots', 'tab');
  await press('Calendar', 'radio');
  await press('Next month');

  await press(/\b21\b.*: 1 shoot$/);

  await waitFor(() => expect(screen.queryByText('Early')).toBeNull());
  expect(screen.getByText('Late')).toBeOnTheScreen();
});

test('a shoot on 1 March is shown on 1 March in Los Angeles', async () => {
  moment.tz.setDefault('America/Los_Angeles');
  addCleanup(() => moment.tz.setDefault());
  const admin = await createWorkspace({timeZone: 'America/Los_Angeles'});
  const shoot = await createShoot(admin, {
    start: '2027-03-01',
    end: '2027-03-01',
  });
  await launchApp(admin);

  await openPath(`shoots/${shoot.id}`);

  expect(await screen.findByText(/^(1 Mar|Mar 1)\b/)).toBeOnTheScreen();
});

test('deleting a shoot leads back to the list', async () => {
  const admin = await createWorkspace();
  const shoot = await createShoot(admin);
  await launchApp(admin);
  await openPath(`shoots/${shoot.id}`);
  await press('Edit shoot');

  await press('Delete shoot');
  await press('Delete');

  expect(await screen.findByText('No shoots yet')).toBeOnTheScreen();
  await waitForServer(() => admin.get('/shoots'), {results: []});
});

test('item detail lists the shoots that book the item', async () => {
  const admin = await createWorkspace();
  const item = await admin.createItem();
  const kit = await createKit(admin, [item]);
  await createShoot(admin, {
    name: 'Studio promo',
    start: getWorkspaceDate(admin, 4),
    end: getWorkspaceDate(admin, 5),
    kitIds: [kit.id],
  });
  await launchApp(admin);

  await openPath(`items/${item.id}`);

  expect(await screen.findByText('Booked')).toBeOnTheScreen();
  expect(screen.getByText('Studio promo')).toBeOnTheScreen();
});

test('a kit that is created from the shoot editor is assigned to the shoot', async () => {
  const admin = await createWorkspace();
  const shoot = await createShoot(admin);
  await launchApp(admin);
  await openPath(`edit-shoot/${shoot.id}`);
  await press('Kits');
  await press('New kit');
  await screen.findByText('Find gear');
  await typeInto('Name', 'Drone kit');
  await press('Save');
  await screen.findByText('Drone kit');

  await press('Save');

  await waitForServer(() => admin.get(`/shoots/${shoot.id}`), {
    kitIds: [expect.any(String)],
  });
});

test('a rejected edit reopens with its input, and can be saved again', async () => {
  const admin = await createWorkspace();
  const shoot = await createShoot(admin);
  const phone = await launchApp(admin);
  const faults = [422];
  phone.link.getFault = ({method}) =>
    method === 'PUT' ? faults.pop() : undefined;
  await openPath(`edit-shoot/${shoot.id}`);
  await typeInto('Location', 'Pier 12');
  await press('Save');
  await press('Sync: 1 to review');

  await press('Edit');
  await screen.findByDisplayValue('Pier 12');
  await press('Save');

  await waitForServer(() => admin.get(`/shoots/${shoot.id}`), {
    location: 'Pier 12',
  });
});

test("saving over a teammate's change to the same field asks first", async () => {
  const admin = await createWorkspace();
  const shoot = await createShoot(admin);
  await launchApp(admin);

  await openPath(`edit-shoot/${shoot.id}`);
  await typeInto('Location', 'Pier 12');
  await admin.put(`/shoots/${shoot.id}`, {location: 'Studio 1'});
  await screen.findByText('Changed since you opened it');
  await press('Save');

  expect(
    await screen.findByText("Replace your teammate's changes?"),
  ).toBeOnTheScreen();
});

test('crew that two people add at once are merged without a question', async () => {
  const admin = await createWorkspace();
  const jon = await admin.inviteMember('Jon Keller');
  const shoot = await createShoot(admin);
  await launchApp(admin);

  await openPath(`edit-shoot/${shoot.id}`);
  await press('Crew');
  await press('Mara Okafor');
  await press('Done');
  await jon.post(`/shoots/${shoot.id}/crew`, {add: [jon.id]});
  await screen.findByText('Changed since you opened it');
  await press('Save');

  await waitForServer(() => admin.get(`/shoots/${shoot.id}`), {
    crewIds: [jon.id, admin.id],
  });
});
