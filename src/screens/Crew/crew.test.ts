import {Linking} from 'react-native';
import {
  createWorkspace,
  launchApp,
  openPath,
  openSection,
  press,
  screen,
  type TestMember,
  typeInto,
  waitFor,
  waitForServer,
} from '../../../test/harness';

async function openOutsideCrewSheet(admin: TestMember) {
  const item = await admin.createItem();
  const phone = await launchApp(admin);
  await openPath(`items/${item.id}`);
  await press('Add to cart');
  await press('Outside crew', 'radio');
  return phone;
}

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

test('a name that is typed into the picker offline becomes the holder', async () => {
  const admin = await createWorkspace();
  const phone = await openOutsideCrewSheet(admin);
  phone.goOffline();

  await typeInto('Search, or type a new name', ' Noor  Haddad ');
  await press('Add “Noor Haddad”');
  await screen.findByText('Noor Haddad');
  await press('Check out 1 item');
  await phone.goOnline();

  await waitForServer(() => admin.get('/items'), {
    results: [{holderType: 'crew'}],
  });
  expect(await admin.get('/outside-crew')).toMatchObject({
    results: [{name: 'Noor Haddad'}],
  });
});

test('the picker does not offer to add a name that exists', async () => {
  const admin = await createWorkspace();
  await admin.post('/outside-crew', {name: 'José Núñez'});
  await openOutsideCrewSheet(admin);
  await typeInto('Search, or type a new name', 'jose');
  await screen.findByText('Add “jose”');

  await typeInto('Search, or type a new name', 'jose nunez');

  await waitFor(() => expect(screen.queryByText(/^Add “/)).toBeNull());
  expect(screen.getByText('José Núñez')).toBeOnTheScreen();
});

test("saving over a teammate's change to the same field asks first", async () => {
  const admin = await createWorkspace();
  const person = await admin.post('/outside-crew', {name: 'Noor Haddad'});
  await launchApp(admin);

  await openPath(`edit-crew/${person.id}`);
  await typeInto('Company', 'Spree Grip');
  await admin.put(`/outside-crew/${person.id}`, {company: 'Havel Light'});
  await screen.findByText('Changed since you opened it');
  await press('Save');

  expect(
    await screen.findByText("Replace your teammate's changes?"),
  ).toBeOnTheScreen();
});
