import Trash from 'lucide-react-native/icons/trash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  DateRangeRow,
  FormField,
  getFieldError,
  InvalidFormHint,
  MissingRecordScreen,
  OutdatedNotice,
  RowCard,
  Screen,
} from '../../components';
import {expandCases} from '../../domain/kits';
import {getLineItemIds, isAcceptedRental} from '../../domain/quotes';
import {useCollection, useIsNarrow, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {deleteQuote} from '../../sync/operations/quotes.operations';
import {BookingWarning} from '../Bookings/BookingWarning';
import {CustomerPickerRow} from '../Customers/CustomerPickerRow';
import {AdjustmentsCard} from '../Office/AdjustmentsCard';
import {LineScanner} from '../Office/LineScanner';
import {LinesCard} from '../Office/LinesCard';
import {MergedLinesNotice} from '../Office/MergedLinesNotice';
import {StatusButton} from '../Office/StatusButton';
import {TotalsSummary} from '../Office/TotalsSummary';
import {AcceptedQuoteCard} from './AcceptedQuoteCard';
import {
  formatQuoteTitle,
  QUOTE_STATUS_TONES,
  QUOTE_STATUSES,
} from './quoteDisplay';
import {type QuoteFormOptions, useQuoteForm} from './useQuoteForm';
import {useShareQuotePdf} from './useShareQuotePdf';

export function QuoteEditScreen({route}: ScreenProps<RouteName.QuoteEdit>) {
  const {t} = useTranslation();
  const {quoteId, ...options} = route.params ?? {};
  const quote = useRecord('quotes', quoteId);
  if (quoteId && !quote) {
    return <MissingRecordScreen title={t('quotes.kind.quote')} />;
  }
  return <QuoteEditor key={quoteId} quote={quote} {...options} />;
}

function QuoteEditor(options: QuoteFormOptions) {
  const {t} = useTranslation();
  const {
    form,
    quoteId,
    storedQuote,
    currency,
    hasMergedLines,
    lineEditor,
    changeWindow,
    toggleKind,
    saveForm,
    isOutdated,
    reloadForm,
    saveAndLeave,
    deleteAndLeave,
  } = useQuoteForm(options);
  const {sharePdf, isSharing} = useShareQuotePdf(quoteId);
  const [isScanning, setIsScanning] = useState(false);
  const {kind, status, start, end, lines, customerId} = form.values;
  const items = useCollection('items');
  const itemIds = useMemo(
    () => expandCases(items, getLineItemIds(lines)).map(item => item.id),
    [items, lines],
  );
  const isNarrow = useIsNarrow();
  const title = storedQuote
    ? formatQuoteTitle(
        t,
        {kind, number: storedQuote.number},
        {omitsKind: isNarrow},
      )
    : t(isNarrow ? `quotes.kind.${kind}` : `quotes.new.${kind}`);

  if (isScanning) {
    return <LineScanner {...lineEditor} onClose={() => setIsScanning(false)} />;
  }

  const saveAndShare = async () => {
    if (await saveForm()) {
      await sharePdf();
    }
  };

  const confirmDeletion = () =>
    deleteAndLeave(deleteQuote({quoteId}), {
      title: t('quotes.delete.title', {name: title}),
      message: t(`quotes.delete.message.${kind}`),
    });

  return (
    <Screen
      title={title}
      actions={
        <StatusButton
          options={QUOTE_STATUSES.map(value => ({
            value,
            label: t(`quotes.status.${value}`),
            description: isAcceptedRental({kind, status: value})
              ? t('quotes.statusHint.acceptedRental')
              : t(`quotes.statusHint.${value}`),
          }))}
          status={status}
          tone={QUOTE_STATUS_TONES[status]}
          onChange={value => form.setFieldValue('status', value)}
        />
      }
      footer={
        <>
          <InvalidFormHint form={form} />
          <TotalsSummary values={form.values} currency={currency} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('quotes.pdf.share')}
              isLoading={isSharing}
              isDisabled={form.isSubmitting}
              onPress={saveAndShare}
            />
            <Button
              label={t('common.save')}
              isDisabled={form.isSubmitting}
              onPress={saveAndLeave}
            />
          </ButtonRow>
        </>
      }>
      {hasMergedLines && <MergedLinesNotice />}
      {isOutdated && <OutdatedNotice onReload={reloadForm} />}
      {status === 'accepted' && (
        <AcceptedQuoteCard
          quoteId={quoteId}
          values={form.values}
          saveForm={saveForm}
        />
      )}
      <RowCard>
        <CustomerPickerRow
          customerId={customerId}
          error={getFieldError(form, 'customerId')}
          onChange={id => form.setFieldValue('customerId', id)}
        />
        {(kind === 'rental' || !!start) && (
          <DateRangeRow
            label={t('quotes.window')}
            start={start}
            end={end}
            error={getFieldError(form, 'end')}
            onChange={changeWindow}
          />
        )}
      </RowCard>
      {!!start && !!end && status !== 'declined' && (
        <BookingWarning
          itemIds={itemIds}
          start={start}
          end={end}
          excludedId={quoteId}
        />
      )}
      <LinesCard
        {...lineEditor}
        error={getFieldError(form, 'lines')}
        onScan={() => setIsScanning(true)}
      />
      <AdjustmentsCard form={form} currency={currency} />
      <Card>
        <FormField
          form={form}
          name="terms"
          label={t('quotes.terms')}
          hint={t('quotes.termsHint')}
          multiline
        />
      </Card>
      <Button
        variant="plain"
        label={t(`quotes.changeKind.${kind}`)}
        onPress={toggleKind}
      />
      {storedQuote && (
        <Button
          variant="danger"
          icon={Trash}
          label={t(`quotes.delete.action.${kind}`)}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}
