import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Divider,
  EmptyState,
  IconTile,
  ListRow,
  SearchField,
  Sheet,
  VirtualList,
} from '../../components';
import {searchOutsideCrew} from '../../domain/crew';
import {foldText} from '../../domain/text';
import {useCollection, useEnqueue} from '../../hooks';
import {createOutsideCrew} from '../../sync/operations/crew.operations';
import {sizes, useColors} from '../../theme';
import {generateId} from '../../utils/ids';

interface OutsideCrewSheetProps {
  value?: string | null;
  onSelect: (crewId: string) => void;
  onClose: () => void;
}

/** Chooses one of the outside crew, or creates one from a typed name. A choice closes it. */
export function OutsideCrewSheet({
  value,
  onSelect,
  onClose,
}: OutsideCrewSheetProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const enqueue = useEnqueue();
  const outsideCrew = useCollection('outsideCrew');
  const [query, setQuery] = useState('');
  const isCreating = useRef(false);
  const matches = useMemo(
    () => searchOutsideCrew(outsideCrew, query),
    [outsideCrew, query],
  );
  const name = query.replace(/\s+/g, ' ').trim();
  const isNewName =
    name !== '' &&
    matches.every(person => foldText(person.name) !== foldText(name));

  const selectPerson = (crewId: string) => {
    onClose();
    onSelect(crewId);
  };
  const createPerson = async () => {
    if (isCreating.current) {
      return;
    }
    isCreating.current = true;
    const id = generateId();
    if (await enqueue(createOutsideCrew({id, name}))) {
      selectPerson(id);
    } else {
      isCreating.current = false;
    }
  };

  return (
    <Sheet title={t('common.outsideCrew')} onClose={onClose} isTall>
      <SearchField
        isOnCard
        value={query}
        onChange={setQuery}
        placeholder={t('crew.picker.placeholder')}
      />
      <VirtualList
        data={matches}
        keyExtractor={person => person.id}
        renderItem={({item: person}) => (
          <ListRow
            title={person.name}
            subtitle={[person.jobTitle, person.company]}
            leading={<Avatar name={person.name} size={sizes.smallThumbnail} />}
            trailing={
              person.id === value && (
                <Check color={colors.accent} size={sizes.icon} />
              )
            }
            isSelected={person.id === value}
            onPress={() => selectPerson(person.id)}
          />
        )}
        ListHeaderComponent={
          isNewName ? (
            <ListRow
              title={t('crew.picker.add', {name})}
              subtitle={t('crew.picker.addHint')}
              leading={<IconTile icon={UserPlus} size={sizes.smallThumbnail} />}
              onPress={createPerson}
            />
          ) : null
        }
        ListEmptyComponent={
          isNewName ? null : (
            <EmptyState
              icon={UserPlus}
              title={t('crew.picker.emptyTitle')}
              hint={t('crew.picker.emptyHint')}
            />
          )
        }
        ItemSeparatorComponent={Divider}
      />
    </Sheet>
  );
}
