import {createWorkspace} from '../../test/harness';
import {generateId} from '../utils/ids';
import {createApiClient, fetchBytes} from './apiClient';

test("a refused download rejects with the server's error code", async () => {
  const admin = await createWorkspace();
  const api = createApiClient(admin.serverUrl, {
    getToken: () => admin.token,
    onUnauthorized: jest.fn(),
  });

  const download = fetchBytes(api, {url: `/quotes/${generateId()}/pdf`});

  await expect(download).rejects.toMatchObject({code: 'not_found'});
});
