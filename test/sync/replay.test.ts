import {createWorkspace} from '../harness/members';
import {openSyncedClient} from '../harness/SyncClient';
import {buildNewItem} from './requests';

test('one sync settles a queue that is long enough to delay its pulls', async () => {
  const client = await openSyncedClient(await createWorkspace());
  await client.enqueue(
    ...Array.from({length: 30}, (_, index) => buildNewItem(`T-${index}`)),
  );

  await client.sync();

  expect(client.queue).toEqual([]);
  expect(client.data.items.size).toBe(30);
});
