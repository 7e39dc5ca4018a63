import {startTestServer} from '../../dev/scripts/testServer';

/** Starts the API that all test files share. Each test signs up a workspace of its own. */
export default async function startSharedServer() {
  globalThis.sharedServer = await startTestServer();
  process.env.KITCALL_TEST_SERVER_URL = globalThis.sharedServer.url;
}
