import {buildLabelUrl} from '../../src/domain/codes';
import {
  createWorkspace,
  launchApp,
  press,
  screen,
  waitForServer,
} from '../harness';

test('check 4: scanning a QR code and confirming checks the item out to me', async () => {
  const admin = await createWorkspace();
  const item = await admin.createItem({name: 'Sony FX6'});
  const phone = await launchApp(admin);

  await press('Scan');
  await phone.scanCode(buildLabelUrl(admin.profile.publicUrl, item.id));
  expect(await screen.findByText('Sony FX6 added')).toBeOnTheScreen();
  await press('Review 1 item');
  await press('Check out 1 item');

  await waitForServer(() => admin.get(`/items/${item.id}`), {
    status: 'checked_out',
    holderId: admin.id,
  });
});
