import {type ApiClient, buildAuthorization} from './apiClient';
import type {Schemas} from './types';

async function requestToken(
  api: ApiClient,
  path: string,
  body?: object,
): Promise<string> {
  return (await api.post<Schemas['AccessToken']>(path, body)).data.accessToken;
}

export function signUp(
  api: ApiClient,
  body: Schemas['SignupRequest'],
): Promise<string> {
  return requestToken(api, '/auth/signup', body);
}

export function logIn(
  api: ApiClient,
  body: Schemas['LoginRequest'],
): Promise<string> {
  return requestToken(api, '/auth/login', body);
}

export function refreshToken(api: ApiClient): Promise<string> {
  return requestToken(api, '/auth/refresh');
}

export async function fetchProfile(
  api: ApiClient,
  token: string,
): Promise<Schemas['Profile']> {
  const headers = {Authorization: buildAuthorization(token)};
  return (await api.get<Schemas['Profile']>('/me', {headers})).data;
}
