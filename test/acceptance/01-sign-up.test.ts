import {
  generateEmail,
  PASSWORD,
  Phone,
  press,
  screen,
  TestMember,
  typeInto,
} from '../harness';

test('check 1: signing up opens an empty Home, as the admin of a new workspace', async () => {
  const email = generateEmail();
  const phone = await Phone.create();
  await phone.startApp();

  await press('Create a workspace', 'link');
  await typeInto('Workspace name', 'Harbour Films');
  await typeInto('Your name', 'Mara Okafor');
  await typeInto('E-mail', email);
  await typeInto('Password', PASSWORD);
  await press('Create workspace');

  expect(
    await screen.findByRole('heading', {name: 'Harbour Films'}),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: /first item/i}),
  ).toBeOnTheScreen();
  const member = await TestMember.open(phone.link.url, '/auth/login', {
    email,
    password: PASSWORD,
  });
  expect(member.profile.role).toBe('admin');
});
