import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  InlineScanner,
  Rows,
  type Scan,
  type ScanFeedback,
  ScanHint,
} from '../../components';
import {LineRow} from './LineRow';
import type {LineEditor} from './LinesCard';

const MAX_SHOWN_LINE_COUNT = 20;

/** Adds a line for each scanned item. */
export function LineScanner({
  lines,
  currency,
  isBilledByDay,
  buildItemLine,
  onChange,
  onClose,
}: LineEditor & {onClose: () => void}) {
  const {t} = useTranslation();
  // One camera frame can hold several codes, which arrive before `lines` is renewed.
  const latestLines = useRef(lines);

  const addScannedItem = ({item}: Scan): ScanFeedback | undefined => {
    if (!item) {
      return undefined;
    }
    const {name} = item;
    if (item.status === 'retired') {
      return {tone: 'danger', label: t('office.scan.retired', {name})};
    }
    if (latestLines.current.some(line => line.itemId === item.id)) {
      return {tone: 'warning', label: t('office.scan.repeated', {name})};
    }
    latestLines.current = [...latestLines.current, buildItemLine(item)];
    onChange(latestLines.current);
    return {tone: 'success', label: t('office.scan.added', {name})};
  };

  return (
    <InlineScanner
      title={t('office.scan.title')}
      onScan={addScannedItem}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      {lines.length === 0 && (
        <ScanHint
          title={t('office.scan.hintTitle')}
          hint={t('office.scan.hint')}
        />
      )}
      <Rows>
        {lines
          .slice(-MAX_SHOWN_LINE_COUNT)
          .reverse()
          .map((line, index) => (
            <LineRow
              key={index}
              line={line}
              index={index}
              currency={currency}
              isBilledByDay={isBilledByDay}
            />
          ))}
      </Rows>
    </InlineScanner>
  );
}
