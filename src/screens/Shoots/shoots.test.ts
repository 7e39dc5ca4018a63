import moment from 'moment-timezone';
import {Linking} from 'react-native';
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
  openSection,
  press,
  screen,
  typeInto,
  waitFor,
  waitForServer,
} from '../../../test/harness';

describe('shoots', () => {
  test('a shoot that is planned offline reaches the server with its crew, kit and rate', async () => {
    const admin = await createWorkspace();
    const kit = await createKit(admin, [await admin.createItem()]);
    const phone = await launchApp(admin);
    phone.goOffline();
    await press('New shoot');

    await typeInto('Name', 'Studio promo');
    await typeInto('Travel rate a day', '1234,56');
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
});

describe('Home', () => {
  test("a new workspace's Home leads to the first item", async () => {
    await launchApp(await createWorkspace());

    await press('Add your first item');

    expect(await screen.findByLabelText('Asset tag')).toBeOnTheScreen();
  });

  test("it shows which day of today's shoot it is", async () => {
    const admin = await createWorkspace();
    await createShoot(admin);

    await launchApp(admin);

    expect(await screen.findByText('Today · day 2 of 3')).toBeOnTheScreen();
  });

  test('what I hold is returned in two taps', async () => {
    const admin = await createWorkspace();
    const checkout = await admin.checkOut([
      await admin.createItem(),
      await admin.createItem(),
    ]);
    await launchApp(admin);

    await press('Return my gear');
    await press('Return 2 items');

    await waitForServer(() => admin.get(`/checkouts/${checkout.id}`), {
      state: 'closed',
    });
  });

  test('it counts what I hold, and the overdue checkouts of everyone', async () => {
    const admin = await createWorkspace();
    const member = await admin.inviteMember();
    await admin.checkOut([await admin.createItem(), await admin.createItem()]);
    await member.checkOut([await admin.createItem()], {
      dueAt: '2020-01-01T18:00:00Z',
    });

    await launchApp(admin);

    expect(
      await screen.findByRole('button', {name: 'With me: 2'}),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Overdue: 1'})).toBeOnTheScreen();
  });
});

describe('crew', () => {
  test('outside crew are found by job title, and can be called', async () => {
    const admin = await createWorkspace();
    await admin.post('/outside-crew', {
      name: 'Noor Haddad',
      jobTitle: 'Gaffer',
      phone: '+49 30 23125 102',
    });
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await launchApp(admin);
    await openSection('Crew');

    await typeInto('Name or role', 'gaffer');
    await press('Noor Haddad');
    await press('Call');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+493023125102');
  });

  test('the editor adds outside crew', async () => {
    const admin = await createWorkspace();
    await launchApp(admin);
    await openPath('edit-crew');

    await typeInto('Name', 'Felix Wagner');
    await typeInto('Company', 'Spree Grip');
    await press('Save');

    await waitForServer(() => admin.get('/outside-crew'), {
      results: [{name: 'Felix Wagner', company: 'Spree Grip', email: null}],
    });
  });

  test('outside crew who hold gear cannot be deleted', async () => {
    const admin = await createWorkspace();
    const person = await admin.post('/outside-crew', {name: 'Noor Haddad'});
    await admin.checkOut([await admin.createItem()], {
      assigneeId: person.id,
      assigneeType: 'crew',
    });
    await launchApp(admin);

    await openPath(`edit-crew/${person.id}`);

    expect(
      await screen.findByRole('button', {name: 'Delete person'}),
    ).toBeDisabled();
  });
});
