import type {KeyValueStorage} from '../../device/storage';
import {Collection, type Identified} from '../../domain/Collection';
import type {CollectionName, Collections} from '../../domain/records';
import type {Schemas} from '../../services/types';
import {buildCollections, COLLECTION_NAMES} from './collections';
import {getChangedRecords} from './columns';

type SyncPage = Schemas['SyncPage'];

/** The workspace's records as of `cursor`, without the pending operations. */
export interface Replica {
  collections: Collections;
  cursor: string | null;
  /** False until the last page of a full pull has arrived. */
  isComplete: boolean;
  /** The number of records that the full pull announced. */
  totalCount: number;
}

type Metadata = Omit<Replica, 'collections'> & {format: string};

interface CollectionChanges {
  name: CollectionName;
  records: Identified[];
  deletedIds: string[];
}

const METADATA_KEY = 'metadata';
const PARSE_BATCH_SIZE = 200;

// A replica in another format is pulled again. Increase the number when a record's shape changes.
const FORMAT = `1:${COLLECTION_NAMES.join()}`;

function createEmptyReplica(): Replica {
  const collections = buildCollections(() => Collection.from());
  return {collections, cursor: null, isComplete: false, totalCount: 0};
}

/** Parses the records in batches, which is faster than a call for each or one for all. */
function readRecords(storage: KeyValueStorage, keys: string[]): Identified[] {
  const records: Identified[] = [];
  for (let index = 0; index < keys.length; index += PARSE_BATCH_SIZE) {
    const texts = keys
      .slice(index, index + PARSE_BATCH_SIZE)
      .map(key => storage.getString(key));
    records.push(...JSON.parse(`[${texts.join()}]`));
  }
  return records;
}

/** One replica, in memory and in its own store, with one key for each record. */
export class ReplicaSlot {
  replica = createEmptyReplica();
  private unsavedChanges: CollectionChanges[] = [];

  constructor(private readonly storage: KeyValueStorage) {}

  /** Reads the stored replica. Throws if the store or a record is unreadable. */
  load(): void {
    const metadata: Metadata | null = JSON.parse(
      this.storage.getString(METADATA_KEY) ?? 'null',
    );
    if (!metadata) {
      this.storage.clear();
      return;
    }

    const keysByName = new Map(
      COLLECTION_NAMES.map(name => [name as string, [] as string[]]),
    );
    for (const key of this.storage.getAllKeys()) {
      keysByName.get(key.slice(0, key.indexOf('/')))?.push(key);
    }
    this.replica = {
      collections: buildCollections(name =>
        Collection.from(readRecords(this.storage, keysByName.get(name) ?? [])),
      ),
      // The old records stay readable offline until a full pull replaces them.
      cursor: metadata.format === FORMAT ? metadata.cursor : null,
      isComplete: metadata.isComplete,
      totalCount: metadata.totalCount,
    };
  }

  applyPage({changes, cursor, hasMore, totalCount}: SyncPage): void {
    const previous = this.replica;
    if (cursor === previous.cursor && previous.isComplete) {
      return;
    }
    const applyChanges = (name: CollectionName): Collection<Identified> => {
      const collection: Collection<Identified> = previous.collections[name];
      const records = getChangedRecords(changes, name);
      const deletedIds = changes[name]?.deletedIds ?? [];
      this.unsavedChanges.push({name, records, deletedIds});
      return collection.applyChanges(records, deletedIds);
    };
    this.replica = {
      collections: buildCollections(applyChanges),
      cursor,
      isComplete: previous.isComplete || !hasMore,
      totalCount: totalCount ?? previous.totalCount,
    };
  }

  /** Writes the applied pages, and the cursor last. If it throws, the next call writes them again. */
  save(): void {
    if (this.unsavedChanges.length === 0) {
      return;
    }
    for (const {name, records, deletedIds} of this.unsavedChanges) {
      records.forEach(record =>
        this.storage.setString(`${name}/${record.id}`, JSON.stringify(record)),
      );
      deletedIds.forEach(id => this.storage.removeKey(`${name}/${id}`));
    }
    const {cursor, isComplete, totalCount} = this.replica;
    const metadata: Metadata = {format: FORMAT, cursor, isComplete, totalCount};
    this.storage.setString(METADATA_KEY, JSON.stringify(metadata));
    this.unsavedChanges = [];
  }

  clear(): void {
    this.replica = createEmptyReplica();
    this.unsavedChanges = [];
    this.storage.clear();
  }
}
