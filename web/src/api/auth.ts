import {refreshToken} from '../../../src/services/auth.api';
import type {Schemas} from '../../../src/services/types';
import {anonymousApi, api} from './client';
import {getToken, setToken, startSession} from './session';

async function authenticate(path: string, body: object): Promise<void> {
  const response = await anonymousApi.post<Schemas['AccessToken']>(path, body);
  startSession(response.data.accessToken);
}

export function signIn(body: Schemas['LoginRequest']): Promise<void> {
  return authenticate('/auth/login', body);
}

export function acceptInvitation(
  body: Schemas['InvitationAcceptance'],
): Promise<void> {
  return authenticate('/auth/accept-invitation', body);
}

export function resetPassword(body: Schemas['PasswordReset']): Promise<void> {
  return authenticate('/auth/reset-password', body);
}

export async function requestPasswordReset(email: string): Promise<void> {
  await anonymousApi.post('/auth/forgot-password', {email});
}

export async function fetchInvitationPreview(
  token: string,
): Promise<Schemas['InvitationPreview']> {
  return (await anonymousApi.post('/auth/preview-invitation', {token})).data;
}

/** Extends the session. If the request fails, the current token stays until it expires. */
export async function renewSession(): Promise<void> {
  const previousToken = getToken();
  const token = await refreshToken(api).catch(() => previousToken);
  if (getToken() === previousToken) {
    setToken(token);
  }
}
