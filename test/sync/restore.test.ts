import {execFileSync} from 'node:child_process';
import {PYTHON_PATH, SERVER_DIRECTORY} from '../../dev/scripts/paths';
import {startTestServer} from '../../dev/scripts/testServer';
import {addCleanup} from '../harness/cleanups';
import {createWorkspace} from '../harness/members';
import {openSyncedClient} from '../harness/SyncClient';
import {buildNewItem} from './requests';

// A restore loses the rows written after the backup, without any tombstone.
const RESTORE_SCRIPT = `
import os, psycopg
from kitcall.cli import reset_sync
with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
    connection.execute("DELETE FROM item")
    connection.execute("DELETE FROM change WHERE collection = 'items'")
reset_sync()
`;

test('after a restore, a phone pulls everything again and still sends its queue', async () => {
  const server = await startTestServer();
  addCleanup(() => server.stop());
  const admin = await createWorkspace({}, server.url);
  await admin.createItem({assetTag: 'AFTER-BACKUP'});
  const client = await openSyncedClient(admin);
  client.link.setOffline(true);
  await client.enqueue(buildNewItem('QUEUED'));
  await client.sync();
  execFileSync(PYTHON_PATH, ['-c', RESTORE_SCRIPT], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...server.environment},
  });

  client.link.setOffline(false);
  await client.sync();

  expect([
    client.queue,
    client.data.items.getAll().map(item => item.assetTag),
  ]).toEqual([[], ['QUEUED']]);
});
