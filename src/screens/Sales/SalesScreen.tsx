import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchableListScreen} from '../../components';
import {searchSales, searchWithCustomers} from '../../domain/office';
import {useCollection} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {SaleRow} from './SaleRow';

export function SalesScreen({navigation}: ScreenProps<RouteName.Sales>) {
  const {t} = useTranslation();
  const sales = useCollection('sales');
  const customers = useCollection('customers');
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchWithCustomers(searchSales, sales, customers, query),
    [customers, query, sales],
  );

  const addSale = () => navigation.navigate(RouteName.SaleEdit);

  return (
    <SearchableListScreen
      title={t('sales.title')}
      hasRecords={sales.size > 0}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('sales.search'),
      }}
      createAction={{label: t('sales.new'), onPress: addSale}}
      rows={matches}
      renderRow={sale => <SaleRow sale={sale} />}
      emptyState={{
        icon: ReceiptText,
        title: t('sales.empty.title'),
        hint: t('sales.empty.hint'),
      }}
    />
  );
}
