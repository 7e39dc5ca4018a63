import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RowCard, SectionHeader} from '../../components';
import {getItemNotes} from '../../domain/notes';
import {useCollection} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {NoteRow} from './NoteRow';

const MAX_ROW_COUNT = 2;

/** The newest notes. It renders nothing if the item has none. */
export function ItemNotesSection({itemId}: {itemId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const notes = getItemNotes(useCollection('notes'), itemId);
  if (notes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('inventory.notes.count', {count: notes.length})}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate(RouteName.ItemNotes, {itemId}),
        }}
      />
      <RowCard>
        {notes.slice(0, MAX_ROW_COUNT).map(note => (
          <NoteRow key={note.id} note={note} maxLineCount={4} />
        ))}
      </RowCard>
    </>
  );
}
