import Contact from 'lucide-react-native/icons/contact';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchableListScreen} from '../../components';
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
    <SearchableListScreen
      title={t('customers.title')}
      hasRecords={customers.size > 0}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('customers.search'),
      }}
      createAction={{label: t('customers.new'), onPress: addCustomer}}
      rows={matches}
      renderRow={customer => (
        <CustomerRow customer={customer} onPress={openCustomer} />
      )}
      emptyState={{
        icon: Contact,
        title: t('customers.empty.title'),
        hint: t('customers.empty.hint'),
      }}
    />
  );
}
