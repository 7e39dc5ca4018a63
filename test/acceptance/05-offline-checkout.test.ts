import {
  checkOutByScanning,
  createWorkspace,
  launchApp,
  screen,
} from '../harness';

test('check 5: an offline checkout shows as pending, then syncs once', async () => {
  const officeClient = await createWorkspace();
  const member = await officeClient.inviteMember();
  const item = await officeClient.createItem({assetTag: 'A-001'});
  const phone = await launchApp(member);

  phone.goOffline();
  await checkOutByScanning(phone, 'A-001');
  expect(await screen.findByText('Offline · 1 pending')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: /Sony FX6.*Pending/}),
  ).toBeOnTheScreen();
  await phone.goOnline();
  await screen.findByText('Up to date');

  expect(await officeClient.get(`/items/${item.id}`)).toMatchObject({
    holderId: member.id,
  });
  expect((await officeClient.get('/checkouts')).results).toHaveLength(1);
});
