import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  HeaderButton,
  IconTile,
  ListRow,
  ListScreen,
  NoResultsState,
  RowCard,
  SearchField,
  SegmentedControl,
  SyncPill,
} from '../../components';
import {useDataSelector} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {ShootCalendar} from './ShootCalendar';
import {ShootRow} from './ShootRow';
import {SHOOT_VIEWS, type ShootView, useShootRows} from './useShootRows';

const MAX_SHOOT_COUNT_WITHOUT_SEARCH = 8;

export function ShootsScreen({navigation}: ScreenProps<RouteName.Shoots>) {
  const {t} = useTranslation();
  const shootCount = useDataSelector(data => data.shoots.size);
  const [chosenView, setView] = useState<ShootView>('upcoming');
  const [query, setQuery] = useState('');
  const view = shootCount > 0 ? chosenView : 'upcoming';
  const {rows, calendarProps} = useShootRows(view, query);
  const day = (view === 'calendar' && calendarProps.selectedDay) || undefined;
  const hasSearch =
    view !== 'calendar' &&
    (shootCount > MAX_SHOOT_COUNT_WITHOUT_SEARCH || query !== '');
  const addShoot = () => navigation.navigate(RouteName.ShootEdit, {day});

  const renderEmptyState = () => {
    if (view === 'calendar') {
      return (
        <RowCard>
          <ListRow
            title={
              day
                ? t('shoots.calendar.emptyDay', {date: formatDate(day)})
                : t('shoots.calendar.emptyMonth')
            }
            subtitle={t('shoots.calendar.emptyHint')}
            leading={<IconTile icon={CalendarPlus} />}
            onPress={addShoot}
          />
        </RowCard>
      );
    }
    if (query !== '') {
      return <NoResultsState onClear={() => setQuery('')} />;
    }
    return (
      <EmptyState
        icon={Clapperboard}
        title={t(
          shootCount === 0 ? 'shoots.empty.title' : `shoots.empty.${view}`,
        )}
        hint={t(
          view === 'past' ? 'shoots.empty.pastHint' : 'shoots.empty.hint',
        )}
        action={{label: t('shoots.newShoot'), onPress: addShoot}}
      />
    );
  };

  return (
    <ListScreen
      title={t('shoots.title')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Plus}
            label={t('shoots.newShoot')}
            onPress={addShoot}
          />
        </>
      }
      accessory={
        shootCount > 0 && (
          <>
            <SegmentedControl
              isOnDark
              options={SHOOT_VIEWS.map(value => ({
                value,
                label: t(`shoots.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
            {hasSearch && (
              <SearchField
                value={query}
                onChange={setQuery}
                placeholder={t('shoots.search')}
              />
            )}
          </>
        )
      }
      listHeader={view === 'calendar' && <ShootCalendar {...calendarProps} />}
      rows={rows}
      renderRow={shoot => <ShootRow shoot={shoot} />}
      emptyState={renderEmptyState()}
    />
  );
}
