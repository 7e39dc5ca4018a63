import type {Collection, Identified} from '../../domain/Collection';
import type {GroupIndex} from '../../domain/indexes';
import type {CollectionName, Collections, RecordOf} from '../../domain/records';

/** The changed records of one collection, by id. Null marks a deleted record. */
export type Overlay<T = Identified> = Map<string, T | null>;

/** The replica with changes on top of it. The replica itself is never modified. */
export class Draft {
  readonly overlays = new Map<CollectionName, Overlay>();

  /** With `overlays`, it continues from a copy of an earlier draft's changes. */
  constructor(
    private readonly replica: Collections,
    overlays?: ReadonlyMap<CollectionName, Overlay>,
  ) {
    overlays?.forEach((overlay, name) =>
      this.overlays.set(name, new Map(overlay)),
    );
  }

  getRecord<Name extends CollectionName>(
    name: Name,
    id: string | null | undefined,
  ): RecordOf<Name> | undefined {
    const changedRecord = id ? this.getOverlay(name).get(id) : undefined;
    return changedRecord === undefined
      ? this.getCollection(name).get(id)
      : (changedRecord ?? undefined);
  }

  findRecords<Name extends CollectionName>(
    name: Name,
    index: GroupIndex<RecordOf<Name>>,
    key: string,
  ): RecordOf<Name>[] {
    const overlay = this.getOverlay(name);
    const records = index
      .find(this.getCollection(name), key)
      .filter(({id}) => !overlay.has(id));
    overlay.forEach(
      record =>
        record && index.getKeys(record).includes(key) && records.push(record),
    );
    return records;
  }

  /** Adds `record`, unless a record with its id exists. */
  insertRecord<Name extends CollectionName>(
    name: Name,
    record: RecordOf<Name>,
  ): void {
    this.getOverlay(name).set(
      record.id,
      this.getRecord(name, record.id) ?? record,
    );
  }

  /** Changes the record `id` and returns it, or does nothing if there is none. */
  updateRecord<Name extends CollectionName>(
    name: Name,
    id: string,
    changes: Partial<RecordOf<Name>>,
  ): RecordOf<Name> | undefined {
    const record = this.getRecord(name, id);
    if (!record) {
      return undefined;
    }
    const changedRecord = {...record, ...changes};
    this.getOverlay(name).set(id, changedRecord);
    return changedRecord;
  }

  deleteRecord(name: CollectionName, id: string): void {
    this.getOverlay(name).set(id, null);
  }

  private getCollection<Name extends CollectionName>(
    name: Name,
  ): Collection<RecordOf<Name>> {
    return this.replica[name];
  }

  private getOverlay<Name extends CollectionName>(
    name: Name,
  ): Overlay<RecordOf<Name>> {
    let overlay = this.overlays.get(name);
    if (!overlay) {
      overlay = new Map();
      this.overlays.set(name, overlay);
    }
    return overlay as Overlay<RecordOf<Name>>;
  }
}
