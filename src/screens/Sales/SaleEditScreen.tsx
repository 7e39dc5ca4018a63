import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DateRow,
  getFieldError,
  InvalidFormHint,
  MissingRecordScreen,
  Notice,
  OutdatedNotice,
  RowCard,
  Screen,
  SelectRow,
} from '../../components';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {deleteSale} from '../../sync/operations/sales.operations';
import {CustomerPickerRow} from '../Customers/CustomerPickerRow';
import {AdjustmentsCard} from '../Office/AdjustmentsCard';
import {LineScanner} from '../Office/LineScanner';
import {LinesCard} from '../Office/LinesCard';
import {MergedLinesNotice} from '../Office/MergedLinesNotice';
import {TotalsSummary} from '../Office/TotalsSummary';
import {formatQuoteTitle} from '../Quotes/quoteDisplay';
import {type SaleFormOptions, useSaleForm} from './useSaleForm';

export function SaleEditScreen({route}: ScreenProps<RouteName.SaleEdit>) {
  const {t} = useTranslation();
  const {saleId, quoteId, ...options} = route.params ?? {};
  const sale = useRecord('sales', saleId);
  const quote = useRecord('quotes', quoteId);
  if (saleId && !sale) {
    return <MissingRecordScreen title={t('sales.sale')} />;
  }
  return <SaleEditor key={saleId} sale={sale} quote={quote} {...options} />;
}

function SaleEditor(options: SaleFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {
    form,
    saleId,
    quoteId,
    currency,
    hasMergedLines,
    lineEditor,
    isOutdated,
    reloadForm,
    saveAndLeave,
    deleteAndLeave,
  } = useSaleForm(options);
  const quote = useRecord('quotes', quoteId);
  const [isScanning, setIsScanning] = useState(false);

  if (isScanning) {
    return <LineScanner {...lineEditor} onClose={() => setIsScanning(false)} />;
  }

  const confirmDeletion = () =>
    deleteAndLeave(deleteSale({saleId}), {
      title: t('sales.delete.title'),
      message: t('sales.delete.message'),
    });

  return (
    <Screen
      title={t(options.sale ? 'sales.sale' : 'sales.new')}
      footer={
        <>
          <InvalidFormHint form={form} />
          <TotalsSummary values={form.values} currency={currency} />
          <Button
            label={t('common.save')}
            isDisabled={form.isSubmitting}
            onPress={saveAndLeave}
          />
        </>
      }>
      {hasMergedLines && <MergedLinesNotice />}
      {isOutdated && <OutdatedNotice onReload={reloadForm} />}
      <RowCard>
        <CustomerPickerRow
          customerId={form.values.customerId}
          error={getFieldError(form, 'customerId')}
          onChange={id => form.setFieldValue('customerId', id)}
        />
        <DateRow
          label={t('sales.soldAt')}
          mode="datetime"
          value={form.values.soldAt}
          onChange={soldAt => form.setFieldValue('soldAt', soldAt)}
        />
        {quote && (
          <SelectRow
            icon={FileText}
            label={t('sales.source')}
            value={formatQuoteTitle(t, quote, {omitsKind: true})}
            onPress={() =>
              navigation.navigate(
                RouteName.QuoteEdit,
                {quoteId: quote.id},
                {pop: true},
              )
            }
          />
        )}
      </RowCard>
      {options.quote?.kind === 'rental' && (
        <Notice tone="info" text={t('sales.fromRental')} />
      )}
      <LinesCard
        {...lineEditor}
        error={getFieldError(form, 'lines')}
        onScan={() => setIsScanning(true)}
      />
      <AdjustmentsCard form={form} currency={currency} />
      {options.sale && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('sales.delete.action')}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}
