import Wrench from 'lucide-react-native/icons/wrench';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, SearchableListScreen} from '../../components';
import {useCollection} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {isUnresolved} from '../../sync/effects/repairEffects';
import {searchTickets} from './searchTickets';
import {TicketRow} from './TicketRow';

const FILTERS = ['unresolved', 'resolved'] as const;

export function RepairsScreen({navigation}: ScreenProps<RouteName.Repairs>) {
  const {t} = useTranslation();
  const tickets = useCollection('tickets');
  const items = useCollection('items');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('unresolved');
  const matchesByFilter = useMemo(() => {
    const matches = searchTickets(tickets, items, query);
    return {
      unresolved: matches.filter(isUnresolved),
      resolved: matches.filter(ticket => !isUnresolved(ticket)),
    };
  }, [tickets, items, query]);
  const addTicket = () => navigation.navigate(RouteName.RepairEdit);

  return (
    <SearchableListScreen
      title={t('repairs.title')}
      hasRecords={tickets.size > 0}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('repairs.search'),
      }}
      filters={
        <ChipRow>
          {FILTERS.map(name => (
            <Chip
              key={name}
              label={t(`repairs.filters.${name}`, {
                count: matchesByFilter[name].length,
              })}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      }
      createAction={{label: t('repairs.newTicket'), onPress: addTicket}}
      rows={matchesByFilter[filter]}
      renderRow={ticket => <TicketRow ticket={ticket} />}
      emptyState={{
        icon: Wrench,
        title: t(`repairs.empty.${filter}.title`),
        hint: t(`repairs.empty.${filter}.hint`),
      }}
    />
  );
}
