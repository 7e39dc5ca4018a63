import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  HeaderButton,
  IconTile,
  ListRow,
  ListScreen,
  NoResultsState,
  RowCard,
  SearchField,
  SectionHeader,
  SyncPill,
} from '../../components';
import {isMember, searchPeople} from '../../domain/crew';
import {useCollection} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {buildSection} from '../../utils/listSections';
import {PersonRow} from './PersonRow';

export function CrewScreen({navigation}: ScreenProps<RouteName.Crew>) {
  const {t} = useTranslation();
  const members = useCollection('members');
  const outsideCrew = useCollection('outsideCrew');
  const [query, setQuery] = useState('');
  const addPerson = () => navigation.navigate(RouteName.OutsideCrewEdit);

  const rows = useMemo(() => {
    const roleLabels = {
      admin: t('common.role.admin'),
      member: t('common.role.member'),
      outside: t('common.outsideCrew'),
    };
    const people = searchPeople({members, outsideCrew}, query, roleLabels);
    return [
      ...buildSection(t('crew.team'), people.filter(isMember)),
      ...buildSection(
        roleLabels.outside,
        people.filter(person => !isMember(person)),
      ),
    ];
  }, [members, outsideCrew, query, t]);

  return (
    <ListScreen
      title={t('crew.title')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Plus}
            label={t('crew.newPerson')}
            onPress={addPerson}
          />
        </>
      }
      accessory={
        <SearchField
          value={query}
          onChange={setQuery}
          placeholder={t('crew.search')}
        />
      }
      rows={rows}
      renderRow={person => (
        <PersonRow
          person={person}
          isInSection
          onPress={() =>
            navigation.navigate(RouteName.PersonDetail, {personId: person.id})
          }
        />
      )}
      listFooter={
        query === '' &&
        rows.length > 0 &&
        outsideCrew.size === 0 && (
          <>
            <SectionHeader title={t('common.outsideCrew')} />
            <RowCard>
              <ListRow
                title={t('crew.newPerson')}
                subtitle={t('crew.emptyHint')}
                leading={<IconTile icon={UserPlus} />}
                onPress={addPerson}
              />
            </RowCard>
          </>
        )
      }
      emptyState={<NoResultsState onClear={() => setQuery('')} />}
    />
  );
}
