import {Linking} from 'react-native';
import {
  createWorkspace,
  launchApp,
  openPath,
  openSection,
  press,
  screen,
  typeInto,
  waitForServer,
} from '../../../test/harness';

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
