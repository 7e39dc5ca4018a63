import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  applyRentalWindow,
  countRentalDays,
  type Quote,
  type RentalWindow,
} from '../../domain/quotes';
import {usePendingOp, useRecordForm, useWorkspace} from '../../hooks';
import {
  createQuote,
  updateQuote,
} from '../../sync/operations/quotes.operations';
import {generateId} from '../../utils/ids';
import {getRejectedInput} from '../../utils/rejectedOperations';
import type {LineEditor} from '../Office/LinesCard';
import {buildGearLine} from '../Office/pricingForm';

import {buildQuoteSchema, toQuoteFields, toQuoteValues} from './quoteForm';

export interface QuoteFormOptions {
  quote: Quote | undefined;
  /** The starting values of a new quote. */
  kind?: Quote['kind'];
  customerId?: string;
  operationId?: string;
}

export function useQuoteForm({
  quote,
  kind,
  customerId,
  operationId,
}: QuoteFormOptions) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const input = {
    kind,
    customerId,
    ...quote,
    ...getRejectedInput(usePendingOp(operationId), createQuote, updateQuote),
  };
  const [quoteId] = useState(() => input.id ?? generateId());
  const currency = input.currency ?? workspace.currency;

  const recordForm = useRecordForm({
    storedValues: quote && toQuoteValues(quote),
    initialValues: toQuoteValues(input),
    validationSchema: buildQuoteSchema(t),
    operationId,
    toFields: toQuoteFields,
    buildCreation: fields => createQuote({id: quoteId, currency, ...fields}),
    buildUpdate: changes => updateQuote({quoteId, changes}),
  });
  const {values, setValues, setFieldValue} = recordForm.form;

  const applyWindow = (window: RentalWindow) => ({
    ...values,
    ...window,
    lines: applyRentalWindow(values.lines, values, window),
  });
  const changeWindow = (window: RentalWindow) => setValues(applyWindow(window));
  const toggleKind = () =>
    setValues(
      values.kind === 'rental'
        ? {...applyWindow({start: null, end: null}), kind: 'quote'}
        : {...values, kind: 'rental'},
    );

  const lineEditor: LineEditor = {
    lines: values.lines,
    currency,
    isBilledByDay: values.kind === 'rental',
    buildItemLine: item =>
      buildGearLine(item, item.dayRate, countRentalDays(values)),
    onChange: lines => setFieldValue('lines', lines),
  };

  return {
    ...recordForm,
    quoteId,
    currency,
    lineEditor,
    changeWindow,
    toggleKind,
  };
}
