import {getItemName} from '../effects/itemEffects';
import {defineOperation} from './defineOperation';

export const createNote = defineOperation<{
  id: string;
  itemId: string;
  text: string;
}>({
  type: 'note.create',
  collection: 'notes',
  buildRequest: ({itemId, ...body}) => ({
    method: 'POST',
    path: `/items/${itemId}/notes`,
    body,
  }),
  apply(draft, note, {memberId, occurredAt}) {
    if (draft.getRecord('items', note.itemId)) {
      draft.insertRecord('notes', {
        ...note,
        authorId: memberId,
        createdAt: occurredAt,
      });
    }
  },
  // The text stays readable on the Sync screen if the note is rejected.
  getTitle: (t, {text}, name) =>
    t('inventory.operations.createNote', {name, text}),
  getSubject: getItemName,
  getCreatedIds: ({id}) => [id],
});

export const deleteNote = defineOperation<{noteId: string}>({
  type: 'note.delete',
  collection: 'notes',
  buildRequest: ({noteId}) => ({method: 'DELETE', path: `/notes/${noteId}`}),
  apply: (draft, {noteId}) => draft.deleteRecord('notes', noteId),
  getTitle: (t, _, name) => t('inventory.operations.deleteNote', {name}),
  getSubject: ({noteId}, data) =>
    data.items.get(data.notes.get(noteId)?.itemId)?.name,
});
