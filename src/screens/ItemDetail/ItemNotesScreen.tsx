import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  IconButton,
  ListScreen,
  MissingRecordScreen,
} from '../../components';
import {type GearNote, getItemNotes} from '../../domain/notes';
import {
  useCollection,
  useCurrentMember,
  useDeleteRecord,
  useRecord,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {deleteNote} from '../../sync/operations/notes.operations';
import {useColors} from '../../theme';
import {NoteComposer} from './NoteComposer';
import {NoteRow} from './NoteRow';

export function ItemNotesScreen({route}: ScreenProps<RouteName.ItemNotes>) {
  const {t} = useTranslation();
  const {itemId, isWriting} = route.params;
  const colors = useColors();
  const deleteRecord = useDeleteRecord();
  const member = useCurrentMember();
  const item = useRecord('items', itemId);
  const notes = getItemNotes(useCollection('notes'), itemId);
  if (!item) {
    return <MissingRecordScreen title={t('inventory.notes.title')} />;
  }

  const confirmDeletion = (note: GearNote) =>
    deleteRecord(deleteNote({noteId: note.id}), {
      title: t('inventory.notes.delete.title'),
      message: t('inventory.notes.delete.message'),
    });

  const renderNote = (note: GearNote) => (
    <NoteRow
      note={note}
      action={
        (note.authorId === member.id || member.role === 'admin') && (
          <IconButton
            icon={Trash}
            color={colors.mutedText}
            size={18}
            label={t('inventory.notes.delete.action')}
            onPress={() => confirmDeletion(note)}
          />
        )
      }
    />
  );

  return (
    <ListScreen
      title={t('inventory.notes.titleFor', {name: item.name})}
      rows={notes}
      renderRow={renderNote}
      emptyState={
        <EmptyState
          icon={FileText}
          title={t('inventory.notes.empty.title')}
          hint={t('inventory.notes.empty.hint')}
        />
      }
      footer={<NoteComposer itemId={itemId} autoFocus={isWriting} />}
    />
  );
}
