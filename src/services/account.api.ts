import type {ApiClient} from './apiClient';
import type {Schemas} from './types';

export async function updateProfile(
  api: ApiClient,
  changes: Schemas['ProfileUpdate'],
): Promise<void> {
  await api.put('/me', changes);
}

/** Returns the token that replaces the caller's, which the change revokes. */
export async function changePassword(
  api: ApiClient,
  body: Schemas['PasswordChange'],
): Promise<string> {
  return (await api.post<Schemas['AccessToken']>('/me/password', body)).data
    .accessToken;
}

export async function requestPasswordReset(
  api: ApiClient,
  email: string,
): Promise<void> {
  await api.post('/auth/forgot-password', {email});
}

export async function deleteAccount(
  api: ApiClient,
  body: Schemas['AccountDeletion'],
): Promise<void> {
  await api.post('/me/delete', body);
}
