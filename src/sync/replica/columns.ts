import type {CollectionName, RecordOf} from '../../domain/records';
import type {Schemas} from '../../services/types';

/** Returns the changed records of one collection, which GET /sync sends as a list for each field. */
export function getChangedRecords<Name extends CollectionName>(
  changes: Schemas['SyncChanges'],
  name: Name,
): RecordOf<Name>[] {
  const columns = changes[name]?.columns;
  if (!columns) {
    return [];
  }
  // Copies of one template share a hidden class and are allocated at their final size.
  const template: Record<string, unknown> = {...columns};
  const records = columns.id.map(() => ({...template}));
  for (const [field, values] of Object.entries(columns)) {
    for (let index = 0; index < records.length; index++) {
      records[index]![field] = values[index];
    }
  }
  return records as RecordOf<Name>[];
}
