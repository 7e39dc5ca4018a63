import type {CollectionName, RecordOf} from '../../src/domain/records';
import type {Schemas} from '../../src/services/types';
import {getChangedRecords} from '../../src/sync/replica/columns';

export class ApiClient {
  constructor(
    readonly serverUrl: string,
    private readonly accessToken?: string,
  ) {}

  /** Returns a client with the token that the sign-in or sign-up route at `path` issues. */
  async authenticate(path: string, body: object): Promise<ApiClient> {
    const {accessToken} = await this.send<Schemas['AccessToken']>(
      'POST',
      path,
      body,
    );
    return new ApiClient(this.serverUrl, accessToken);
  }

  async send<Result = {id: string}>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${this.accessToken}`,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  /** Returns the first synced record of `collection` that has the values in `fields`. */
  async findRecord<Collection extends CollectionName>(
    collection: Collection,
    fields: Partial<RecordOf<Collection>> = {},
  ): Promise<RecordOf<Collection>> {
    const {changes} = await this.send<Schemas['SyncPage']>('GET', '/sync');
    const record = getChangedRecords(changes, collection).find(candidate =>
      Object.entries(fields).every(
        ([name, value]) => Reflect.get(candidate, name) === value,
      ),
    );
    if (!record) {
      throw new Error(
        `No record of ${collection} matches ${JSON.stringify(fields)}`,
      );
    }
    return record;
  }
}
