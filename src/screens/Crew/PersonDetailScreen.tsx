import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  HeaderButton,
  IconTile,
  ListRow,
  ListScreen,
  MissingRecordScreen,
  RowCard,
  SyncPill,
} from '../../components';
import {isMember} from '../../domain/crew';
import type {Item} from '../../domain/records';
import {compareByStart, type Shoot, shootsByPerson} from '../../domain/shoots';
import {useCollection, usePeople, useToday} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {buildSection} from '../../utils/listSections';
import {ShootRow} from '../Shoots/ShootRow';
import {HeldItemRow} from './HeldItemRow';
import {PersonCard} from './PersonCard';
import {useHeldItems} from './useHeldItems';

export function PersonDetailScreen({
  navigation,
  route,
}: ScreenProps<RouteName.PersonDetail>) {
  const {t} = useTranslation();
  const {personId} = route.params;
  const [person] = usePeople([personId]);
  const heldItems = useHeldItems(personId);
  const shoots = useCollection('shoots');
  const today = useToday();

  const rows = useMemo<(Item | Shoot | string)[]>(() => {
    const personShoots = [...shootsByPerson.find(shoots, personId)].sort(
      compareByStart,
    );
    return [
      ...buildSection(t('crew.holds'), heldItems),
      ...buildSection(
        t('crew.upcomingShoots'),
        personShoots.filter(shoot => shoot.end >= today),
      ),
      ...buildSection(
        t('crew.pastShoots'),
        personShoots.filter(shoot => shoot.end < today).reverse(),
      ),
    ];
  }, [heldItems, personId, shoots, t, today]);

  if (!person) {
    return <MissingRecordScreen title={t('crew.title')} />;
  }
  return (
    <ListScreen
      title={t('crew.title')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          {!isMember(person) && (
            <HeaderButton
              icon={Pencil}
              label={t('crew.editPerson')}
              onPress={() =>
                navigation.navigate(RouteName.OutsideCrewEdit, {
                  crewId: personId,
                })
              }
            />
          )}
        </>
      }
      listHeader={<PersonCard person={person} />}
      rows={rows}
      renderRow={row =>
        'assetTag' in row ? (
          <HeldItemRow item={row} />
        ) : (
          <ShootRow shoot={row} />
        )
      }
      emptyState={
        <RowCard>
          <ListRow
            title={t('crew.idle.title')}
            subtitle={t('crew.idle.hint')}
            leading={<IconTile icon={PackageCheck} />}
          />
        </RowCard>
      }
    />
  );
}
