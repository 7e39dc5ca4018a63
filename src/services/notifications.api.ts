import type {ApiClient} from './apiClient';

export async function storePushToken(
  api: ApiClient,
  token: string,
): Promise<void> {
  await api.put('/me/push-token', {token});
}
