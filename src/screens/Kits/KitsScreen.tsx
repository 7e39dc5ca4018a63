import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  HeaderButton,
  ListScreen,
  NoResultsState,
  SearchField,
  SyncPill,
} from '../../components';
import {searchKits} from '../../domain/kits';
import {useCollection} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {KitRow} from './KitRow';

export function KitsScreen({navigation}: ScreenProps<RouteName.Kits>) {
  const {t} = useTranslation();
  const kits = useCollection('kits');
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchKits(kits, query), [kits, query]);
  const addKit = () => navigation.navigate(RouteName.KitEdit);

  return (
    <ListScreen
      title={t('kits.title')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton icon={Plus} label={t('kits.newKit')} onPress={addKit} />
        </>
      }
      accessory={
        kits.size > 0 && (
          <SearchField
            value={query}
            onChange={setQuery}
            placeholder={t('kits.search')}
          />
        )
      }
      rows={matches}
      renderRow={kit => <KitRow kit={kit} />}
      emptyState={
        kits.size > 0 ? (
          <NoResultsState onClear={() => setQuery('')} />
        ) : (
          <EmptyState
            icon={Briefcase}
            title={t('kits.empty.title')}
            hint={t('kits.empty.hint')}
            action={{label: t('kits.newKit'), onPress: addKit}}
          />
        )
      }
    />
  );
}
