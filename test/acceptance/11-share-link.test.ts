import {startTestServer} from '../../dev/scripts/testServer';
import {setClockOffset} from '../../dev/serverControls';
import {addCleanup, createWorkspace, launchApp} from '../harness';
import {
  addDocument,
  postShareToken,
  setUpLockbox,
  shareLink,
} from '../support/lockbox';

test('check 11: a share link opens on day 6 and shows "link expired" on day 8', async () => {
  const server = await startTestServer();
  addCleanup(() => server.stop());
  const phone = await launchApp(await createWorkspace({}, server.url));
  await setUpLockbox();
  await addDocument(phone);

  const {token} = await shareLink(phone);
  const openOnDay = async (day: number) => {
    await setClockOffset(server.url, day);
    return (await postShareToken(server.url, token)).json();
  };

  expect(await openOnDay(6)).toMatchObject({title: 'Liability'});
  expect(await openOnDay(8)).toEqual({
    code: 'link_expired',
    message: 'link expired',
  });
});
