import Briefcase from 'lucide-react-native/icons/briefcase';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchableListScreen} from '../../components';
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
    <SearchableListScreen
      title={t('kits.title')}
      hasRecords={kits.size > 0}
      search={{value: query, onChange: setQuery, placeholder: t('kits.search')}}
      createAction={{label: t('kits.newKit'), onPress: addKit}}
      rows={matches}
      renderRow={kit => <KitRow kit={kit} />}
      emptyState={{
        icon: Briefcase,
        title: t('kits.empty.title'),
        hint: t('kits.empty.hint'),
      }}
    />
  );
}
