import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components';
import {addBaseLines} from '../../domain/lineEdits';
import {getAddedItemIds, type Quote, type Sale} from '../../domain/quotes';
import type {PricedLine} from '../../domain/totals';
import {
  useCollection,
  usePendingOp,
  useRecordForm,
  useWorkspace,
} from '../../hooks';
import {createSale, updateSale} from '../../sync/operations/sales.operations';
import {generateId} from '../../utils/ids';
import {getRejectedInput} from '../../utils/rejectedOperations';
import type {LineEditor} from '../Office/LinesCard';
import {buildGearLine} from '../Office/pricingForm';
import {useLineMerge} from '../Office/useLineMerge';
import {
  buildSaleSchema,
  copyQuoteToSale,
  type SaleValues,
  toSaleFields,
  toSaleValues,
} from './saleForm';

const MAX_NAMED_ITEM_COUNT = 5;

export interface SaleFormOptions {
  sale: Sale | undefined;
  /** The starting values of a new sale. */
  quote: Quote | undefined;
  customerId?: string;
  operationId?: string;
}

export function useSaleForm({
  sale,
  quote,
  customerId,
  operationId,
}: SaleFormOptions) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const workspace = useWorkspace();
  const items = useCollection('items');
  const rejectedInput = getRejectedInput(
    usePendingOp(operationId),
    createSale,
    updateSale,
  );
  const mergedLines = useLineMerge(rejectedInput, sale?.lines);
  const [input] = useState(() => ({
    id: generateId(),
    currency: workspace.currency,
    quoteId: null,
    soldAt: new Date().toISOString(),
    customerId,
    ...(quote && copyQuoteToSale(quote)),
    ...sale,
    ...rejectedInput,
  }));
  const {id: saleId, currency, quoteId} = input;

  const getItemsToSell = (lines: PricedLine[]) =>
    items.getMany(getAddedItemIds(lines, sale?.lines ?? []));

  const confirmRetirement = async ({lines}: SaleValues): Promise<boolean> => {
    const names = getItemsToSell(lines)
      .filter(item => item.status !== 'retired')
      .map(item => `${item.name} (${item.assetTag})`);
    const count = names.length;
    return (
      count === 0 ||
      confirm({
        title: t('sales.retire.title', {count}),
        message: t('sales.retire.message', {
          count,
          names:
            names.slice(0, MAX_NAMED_ITEM_COUNT).join(', ') +
            (count > MAX_NAMED_ITEM_COUNT ? ', …' : ''),
        }),
        confirmLabel: t('sales.retire.confirm'),
      })
    );
  };

  const recordForm = useRecordForm({
    storedValues: sale && toSaleValues(sale),
    initialValues: toSaleValues({...input, lines: mergedLines ?? input.lines}),
    validationSchema: buildSaleSchema(t, getItemsToSell),
    operationId,
    toFields: toSaleFields,
    buildCreation: fields =>
      createSale({id: saleId, currency, quoteId, ...fields}),
    buildUpdate: changes =>
      updateSale({saleId, changes: addBaseLines(changes, sale?.lines)}),
    confirmSave: confirmRetirement,
  });

  const lineEditor: LineEditor = {
    lines: recordForm.form.values.lines,
    currency,
    isBilledByDay: false,
    buildItemLine: item => buildGearLine(item, item.replacementValue, 1),
    onChange: lines => recordForm.form.setFieldValue('lines', lines),
  };

  return {
    ...recordForm,
    saleId,
    quoteId,
    currency,
    hasMergedLines: !!mergedLines,
    lineEditor,
  };
}
