import axios, {type AxiosInstance} from 'axios';
import {randomUUID} from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export interface Account {
  id: string;
  email: string;
  token: string;
  /** Calls the API as this account. */
  api: AxiosInstance;
}

export function generateEmail(): string {
  return `${randomUUID()}@crew.example`;
}

export function signUp(serverUrl: string): Promise<Account> {
  return createAccount(serverUrl, '/auth/signup', {
    email: generateEmail(),
    name: 'Mara Okafor',
    workspaceName: 'Northlight Films',
    timeZone: 'Europe/Berlin',
  });
}

export async function inviteMember(
  admin: Account,
  name = 'Jon Keller',
  role = 'member',
): Promise<Account> {
  const {data} = await admin.api.post('/invitations', {
    email: generateEmail(),
    role,
    sendMail: false,
  });
  return createAccount(
    String(admin.api.defaults.baseURL),
    '/auth/accept-invitation',
    {token: data.token, name},
  );
}

async function createAccount(
  baseURL: string,
  path: string,
  body: object,
): Promise<Account> {
  const response = await axios.post(
    path,
    {...body, password: PASSWORD},
    {baseURL},
  );
  const token = response.data.accessToken;
  const api = axios.create({
    baseURL,
    headers: {Authorization: `Bearer ${token}`},
  });
  const {id, email} = (await api.get('/me')).data;
  return {id, email, token, api};
}
