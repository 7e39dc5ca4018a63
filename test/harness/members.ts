import {randomUUID} from 'node:crypto';
import type {Schemas} from '../../src/services/types';

export const PASSWORD = 'correct horse battery';

export function getSharedServerUrl() {
  return process.env.KITCALL_TEST_SERVER_URL as string;
}

export function generateEmail() {
  return `${randomUUID()}@crew.example`;
}

async function sendRequest(
  url: string,
  method: string,
  body?: object,
  token?: string,
) {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && {Authorization: `Bearer ${token}`}),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} responded ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** A member who calls the API directly, as the web workspace or another phone would. */
export class TestMember {
  private constructor(
    readonly serverUrl: string,
    readonly token: string,
    readonly profile: Schemas['Profile'],
  ) {}

  static async open(serverUrl: string, path: string, body: object) {
    const {accessToken} = await sendRequest(serverUrl + path, 'POST', body);
    return new TestMember(
      serverUrl,
      accessToken,
      await sendRequest(`${serverUrl}/me`, 'GET', undefined, accessToken),
    );
  }

  get id() {
    return this.profile.id;
  }

  get = (path: string) =>
    sendRequest(this.serverUrl + path, 'GET', undefined, this.token);
  post = (path: string, body?: object) =>
    sendRequest(this.serverUrl + path, 'POST', body, this.token);
  put = (path: string, body: object) =>
    sendRequest(this.serverUrl + path, 'PUT', body, this.token);
  delete = (path: string) =>
    sendRequest(this.serverUrl + path, 'DELETE', undefined, this.token);

  async inviteMember(name = 'Jon Keller', role = 'member') {
    const {token} = await this.post('/invitations', {
      email: generateEmail(),
      role,
    });
    return TestMember.open(this.serverUrl, '/auth/accept-invitation', {
      token,
      name,
      password: PASSWORD,
    });
  }

  createItem(
    fields: Partial<Schemas['ItemCreate']> = {},
  ): Promise<Schemas['ItemPublic']> {
    return this.post('/items', {
      name: 'Sony FX6',
      assetTag: randomUUID().slice(0, 8),
      ...fields,
    });
  }

  async checkOut(
    items: {id: string}[],
    fields: Partial<Schemas['CheckoutCreate']> = {},
  ): Promise<Schemas['CheckoutPublic']> {
    const itemIds = items.map(item => item.id);
    return (
      await this.post('/checkouts', {
        itemIds,
        assigneeId: this.id,
        assigneeType: 'member',
        ...fields,
      })
    ).checkout;
  }
}

/** Signs up a new workspace, and returns its admin. */
export function createWorkspace(
  fields: Partial<Schemas['SignupRequest']> = {},
  serverUrl = getSharedServerUrl(),
) {
  return TestMember.open(serverUrl, '/auth/signup', {
    email: generateEmail(),
    password: PASSWORD,
    name: 'Mara Okafor',
    workspaceName: 'Northlight Films',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    ...fields,
  });
}
