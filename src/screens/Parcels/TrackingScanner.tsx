import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  InlineScanner,
  type Scan,
  type ScanFeedback,
  ScanHint,
} from '../../components';
import {normalizeTrackingNumber, suggestCarrier} from '../../domain/carriers';
import {useDevice} from '../../hooks';

interface TrackingScannerProps {
  onSelect: (trackingNo: string) => void;
  onClose: () => void;
}

/** A shipping label has several barcodes, so one of no known carrier is offered and not taken. */
export function TrackingScanner({onSelect, onClose}: TrackingScannerProps) {
  const {t} = useTranslation();
  const {haptics} = useDevice();
  const [unknownNumber, setUnknownNumber] = useState('');

  const readScan = ({code, source}: Scan): ScanFeedback => {
    const trackingNo = normalizeTrackingNumber(code);
    if (source === 'camera' && !suggestCarrier(trackingNo)) {
      setUnknownNumber(trackingNo);
      return {tone: 'warning', label: t('parcels.scan.unknown')};
    }
    // The scanner closes before it can play its own feedback.
    haptics.playFeedback('success');
    onSelect(trackingNo);
    return {tone: 'success', label: trackingNo};
  };

  return (
    <InlineScanner
      title={t('parcels.scan.title')}
      codeLabel={t('parcels.fields.trackingNo')}
      onScan={readScan}
      onClose={onClose}
      footer={
        !!unknownNumber && (
          <Button
            label={t('parcels.scan.use')}
            onPress={() => onSelect(unknownNumber)}
          />
        )
      }>
      {unknownNumber ? (
        <ScanHint title={unknownNumber} hint={t('parcels.scan.unknownHint')} />
      ) : (
        <ScanHint
          title={t('parcels.scan.hintTitle')}
          hint={t('parcels.scan.hint')}
        />
      )}
    </InlineScanner>
  );
}
