import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  HeaderButton,
  ListScreen,
  MissingRecordScreen,
  SyncPill,
  Text,
} from '../../components';
import {searchQuotes, searchSales} from '../../domain/office';
import type {Quote, Sale} from '../../domain/quotes';
import {useCollection, useDeleteRecord, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {deleteCustomer} from '../../sync/operations/customers.operations';
import {flattenSections} from '../../utils/listSections';
import {NewQuoteSheet} from '../Quotes/NewQuoteSheet';
import {QuoteRow} from '../Quotes/QuoteRow';
import {SaleRow} from '../Sales/SaleRow';
import {CustomerCard} from './CustomerCard';

/** Returns the customer's quotes and sales, newest first, each kind under its title. */
function useCustomerRows(customerId: string): (Quote | Sale | string)[] {
  const {t} = useTranslation();
  const quotes = useCollection('quotes');
  const sales = useCollection('sales');
  return useMemo(() => {
    const isIncluded = (record: Quote | Sale) =>
      record.customerId === customerId;
    return flattenSections<Quote | Sale>([
      {
        title: t('quotes.title'),
        rows: searchQuotes(quotes, '', isIncluded).reverse(),
      },
      {
        title: t('sales.title'),
        rows: searchSales(sales, '', isIncluded).reverse(),
      },
    ]);
  }, [customerId, quotes, sales, t]);
}

export function CustomerDetailScreen({
  navigation,
  route,
}: ScreenProps<RouteName.CustomerDetail>) {
  const {t} = useTranslation();
  const {customerId} = route.params;
  const customer = useRecord('customers', customerId);
  const rows = useCustomerRows(customerId);
  const deleteRecord = useDeleteRecord();
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  if (!customer) {
    return <MissingRecordScreen title={t('office.customer')} />;
  }

  const confirmDeletion = async () => {
    const isDeleted = await deleteRecord(deleteCustomer({customerId}), {
      title: t('customers.delete.title', {name: customer.name}),
      message: t('customers.delete.message'),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  };

  return (
    <>
      <ListScreen<Quote | Sale>
        title={t('office.customer')}
        actions={
          <>
            <SyncPill isHiddenWhenSynced />
            <HeaderButton
              icon={Pencil}
              label={t('customers.edit')}
              onPress={() =>
                navigation.navigate(RouteName.CustomerEdit, {customerId})
              }
            />
          </>
        }
        listHeader={<CustomerCard customer={customer} />}
        rows={rows}
        renderRow={row =>
          'soldAt' in row ? (
            <SaleRow sale={row} hidesCustomer />
          ) : (
            <QuoteRow quote={row} hidesCustomer />
          )
        }
        emptyState={
          <Card>
            <Text isMuted>{t('customers.noRecords')}</Text>
          </Card>
        }
        listFooter={
          rows.length === 0 && (
            <Button
              variant="danger"
              icon={Trash}
              label={t('customers.delete.action')}
              onPress={confirmDeletion}
            />
          )
        }
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Plus}
              label={t('sales.sale')}
              accessibilityLabel={t('sales.new')}
              onPress={() =>
                navigation.navigate(RouteName.SaleEdit, {customerId})
              }
            />
            <Button
              icon={Plus}
              label={t('quotes.kind.quote')}
              accessibilityLabel={t('quotes.new.quote')}
              onPress={() => setIsChoosingKind(true)}
            />
          </ButtonRow>
        }
      />
      {isChoosingKind && (
        <NewQuoteSheet
          customerId={customerId}
          onClose={() => setIsChoosingKind(false)}
        />
      )}
    </>
  );
}
