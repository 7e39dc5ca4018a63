import Contact from 'lucide-react-native/icons/contact';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  HeaderButton,
  ListScreen,
  NoResultsState,
  SearchField,
  SyncPill,
} from '../../components';
import {searchCustomers} from '../../domain/office';
import {useCollection} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {CustomerRow} from './CustomerRow';

export function CustomersScreen({
  navigation,
}: ScreenProps<RouteName.Customers>) {
  const {t} = useTranslation();
  const customers = useCollection('customers');
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchCustomers(customers, query),
    [customers, query],
  );

  const addCustomer = () => navigation.navigate(RouteName.CustomerEdit);
  const openCustomer = useCallback(
    (customerId: string) =>
      navigation.navigate(RouteName.CustomerDetail, {customerId}),
    [navigation],
  );

  return (
    <ListScreen
      title={t('customers.title')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Plus}
            label={t('customers.new')}
            onPress={addCustomer}
          />
        </>
      }
      accessory={
        customers.size > 0 && (
          <SearchField
            value={query}
            onChange={setQuery}
            placeholder={t('customers.search')}
          />
        )
      }
      rows={matches}
      renderRow={customer => (
        <CustomerRow customer={customer} onPress={openCustomer} />
      )}
      emptyState={
        customers.size > 0 ? (
          <NoResultsState onClear={() => setQuery('')} />
        ) : (
          <EmptyState
            icon={Contact}
            title={t('customers.empty.title')}
            hint={t('customers.empty.hint')}
            action={{label: t('customers.new'), onPress: addCustomer}}
          />
        )
      }
    />
  );
}
