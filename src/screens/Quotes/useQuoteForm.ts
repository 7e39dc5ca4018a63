import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addBaseLines} from '../../domain/lineEdits';
import {
  applyRentalWindow,
  countRentalDays,
  type Quote,
  type RentalWindow,
} from '../../domain/quotes';
import {
  usePendingOp,
  useRecord,
  useRecordForm,
  useWorkspace,
} from '../../hooks';
import {
  createQuote,
  updateQuote,
} from '../../sync/operations/quotes.operations';
import {generateId} from '../../utils/ids';
import {getRejectedInput} from '../../utils/rejectedOperations';
import type {LineEditor} from '../Office/LinesCard';
import {buildGearLine} from '../Office/pricingForm';
import {useLineMerge} from '../Office/useLineMerge';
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
  const rejectedInput = getRejectedInput(
    usePendingOp(operationId),
    createQuote,
    updateQuote,
  );
  const mergedLines = useLineMerge(rejectedInput, quote?.lines);
  const input = {kind, customerId, ...quote, ...rejectedInput};
  const [quoteId] = useState(() => input.id ?? generateId());
  const currency = input.currency ?? workspace.currency;
  // Sharing saves a new quote without leaving, after which it has a record and a number.
  const storedQuote = useRecord('quotes', quoteId);

  const recordForm = useRecordForm({
    storedValues: storedQuote && toQuoteValues(storedQuote),
    initialValues: toQuoteValues({...input, lines: mergedLines ?? input.lines}),
    validationSchema: buildQuoteSchema(t),
    operationId,
    toFields: toQuoteFields,
    buildCreation: fields => createQuote({id: quoteId, currency, ...fields}),
    buildUpdate: changes =>
      updateQuote({
        quoteId,
        changes: addBaseLines(changes, storedQuote?.lines),
      }),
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
      values.kind === 'rental'
        ? buildGearLine(item, item.dayRate, countRentalDays(values))
        : buildGearLine(item, item.replacementValue, 1),
    onChange: lines => setFieldValue('lines', lines),
  };

  return {
    ...recordForm,
    quoteId,
    storedQuote,
    currency,
    hasMergedLines: !!mergedLines,
    lineEditor,
    changeWindow,
    toggleKind,
  };
}
