import {useMutation} from '@tanstack/react-query';
import {Download, QrCode} from 'lucide-react';
import {useState} from 'react';
import {
  countPages,
  getDefaultLayout,
  getLabelsPerPage,
  LABEL_LAYOUTS,
  LABEL_STOCKS,
  type LabelLayout,
} from '../../../../src/domain/labels';
import type {Schemas} from '../../../../src/services/types';
import {downloadFile} from '../../api/downloads';
import {getErrorMessage} from '../../api/errors';
import {useProfile} from '../../api/profile';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Select} from '../../components/Input';
import {Notice} from '../../components/Notice';
import {formatQuantity} from '../../utils/format';
import styles from './Labels.module.css';

interface LabelSheetCardProps {
  itemIds: string[];
  onPrinted(itemIds: string[]): void;
}

export function LabelSheetCard({itemIds, onPrinted}: LabelSheetCardProps) {
  const {currency} = useProfile().workspace;
  const [layout, setLayout] = useState(getDefaultLayout(currency));
  const [skipCount, setSkipCount] = useState(0);
  const download = useMutation({
    mutationFn: (data: Schemas['LabelsRequest']) =>
      downloadFile('kitcall-labels.pdf', {
        method: 'POST',
        url: '/labels',
        data,
      }),
    onSuccess: (_, request) => onPrinted(request.itemIds),
  });
  const stock = LABEL_STOCKS[layout];
  const isRoll = stock.paper === 'roll';
  const pageCount = countPages(stock, itemIds.length, skipCount);

  return (
    <Card title="Paper">
      <Select
        aria-label="Label paper"
        value={layout}
        onChange={({target}) => {
          setLayout(target.value as LabelLayout);
          setSkipCount(0);
        }}>
        {LABEL_LAYOUTS.map(option => {
          const {paper, product} = LABEL_STOCKS[option];
          return (
            <option key={option} value={option}>
              {paper === 'roll' ? 'Roll' : paper} · {product}
            </option>
          );
        })}
      </Select>
      <div className={styles.preview}>
        <div
          className={styles.sheet}
          data-paper={stock.paper}
          style={{gridTemplateColumns: `repeat(${stock.columnCount}, 1fr)`}}>
          {Array.from({length: getLabelsPerPage(stock)}, (_, index) => (
            <button
              key={index}
              type="button"
              aria-label={`Start at label ${index + 1}`}
              aria-pressed={index === skipCount}
              data-used={index < skipCount}
              disabled={isRoll}
              onClick={() => setSkipCount(index)}>
              {index >= skipCount && index < skipCount + itemIds.length && (
                <QrCode />
              )}
            </button>
          ))}
        </div>
        <small>
          {stock.size}.{' '}
          {isRoll
            ? 'One label a page.'
            : 'Partly used sheet? Pick its first free label.'}
        </small>
      </div>
      {download.isError && (
        <Notice tone="danger">{getErrorMessage(download.error)}</Notice>
      )}
      <Button
        icon={Download}
        disabled={itemIds.length === 0}
        isLoading={download.isPending}
        onClick={() => download.mutate({itemIds, layout, skipCount})}>
        {itemIds.length === 0
          ? 'Select gear first'
          : `Download ${formatQuantity(itemIds.length, 'label')}`}
      </Button>
      <small>
        {pageCount > 0 && !isRoll && `${formatQuantity(pageCount, 'sheet')}. `}
        Print at 100%, not “fit to page”.
      </small>
    </Card>
  );
}
