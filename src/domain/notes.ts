import type {Collection} from './Collection';
import {createGroupIndex} from './indexes';
import type {RecordOf} from './records';

export type GearNote = RecordOf<'notes'>;

export const notesByItem = createGroupIndex<GearNote>(note => note.itemId);

/** Returns the notes of an item, newest first. */
export function getItemNotes(
  notes: Collection<GearNote>,
  itemId: string,
): GearNote[] {
  return [...notesByItem.find(notes, itemId)].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
