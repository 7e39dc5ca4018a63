import {
  checkOutByScanning,
  createWorkspace,
  launchApp,
  press,
  screen,
} from '../harness';

test('check 6: my offline checkout of an item that another member took is rejected', async () => {
  const admin = await createWorkspace();
  const otherMember = await admin.inviteMember('Jon Keller');
  const item = await admin.createItem({assetTag: 'A-001'});
  const phone = await launchApp(admin);

  phone.goOffline();
  await otherMember.checkOut([item]);
  await checkOutByScanning(phone, 'A-001');
  await phone.goOnline();
  await press('Sync: 1 to review');

  expect(
    await screen.findByText('Rejected: held by Jon Keller'),
  ).toBeOnTheScreen();
  expect(await admin.get(`/items/${item.id}`)).toMatchObject({
    holderId: otherMember.id,
  });
});
