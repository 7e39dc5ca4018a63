import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {NfcError} from '../../device/nfc';
import {findItemByCode, findItemByNfcTag} from '../../domain/inventory';
import {useDevice} from '../../hooks/useDevice';
import {useSession} from '../../hooks/useSession';
import type {Scan, ScanFeedback} from './scan';

const FEEDBACK_DURATION_MS = 1800;
// A code counts again only after it has been out of the picture for this long.
const REPEAT_PAUSE_MS = 2000;
const HAPTICS = {
  success: 'success',
  warning: 'warning',
  danger: 'error',
} as const;

/** Returning nothing for a scan with no item shows the standard answer to an unknown code. */
export type ScanListener = (scan: Scan) => ScanFeedback | undefined | void;

/** Resolves what the camera, the keyboard or NFC read to an item, and plays the feedback. */
export function useScanHandler(onScan: ScanListener) {
  const {t} = useTranslation();
  const {haptics, nfc} = useDevice();
  const {engine} = useSession();
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const [isReadingNfc, setIsReadingNfc] = useState(false);
  const lastSeenTimes = useRef(new Map<string, number>());
  // An NFC read finishes long after the render that started it.
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });

  useEffect(() => {
    if (feedback) {
      haptics.playFeedback(HAPTICS[feedback.tone]);
      AccessibilityInfo.announceForAccessibility(feedback.label);
      const timer = setTimeout(() => setFeedback(null), FEEDBACK_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [feedback, haptics]);

  useEffect(() => {
    if (isReadingNfc) {
      return () => {
        nfc.cancelSession();
      };
    }
  }, [isReadingNfc, nfc]);

  const handleScan = (scan: Scan) => {
    const unknownCodeFeedback: ScanFeedback = engine.getData().isComplete
      ? {tone: 'danger', label: t('scanner.unknownCode')}
      : {tone: 'warning', label: t('scanner.stillSyncing')};
    setFeedback(
      onScanRef.current(scan) ?? (scan.item ? null : unknownCodeFeedback),
    );
  };

  const handleCode = (code: string, source: Scan['source']) => {
    if (code.trim() !== '') {
      handleScan({
        code: code.trim(),
        source,
        item: findItemByCode(engine.getData().items, code),
      });
    }
  };

  const handleCameraCode = (code: string) => {
    const isRepeat =
      Date.now() - (lastSeenTimes.current.get(code) ?? 0) < REPEAT_PAUSE_MS;
    lastSeenTimes.current.set(code, Date.now());
    if (!isRepeat) {
      handleCode(code, 'camera');
    }
  };

  const readNfcTag = async () => {
    setIsReadingNfc(true);
    try {
      const tag = await nfc.readTag(t('scanner.nfcPrompt'));
      handleScan({
        code: tag.uid,
        source: 'nfc',
        item: findItemByNfcTag(engine.getData().items, tag),
      });
    } catch (error) {
      const failure = error instanceof NfcError ? error.failure : 'unknown';
      if (failure !== 'cancelled') {
        setFeedback({
          tone: 'danger',
          label: t(
            failure === 'disabled'
              ? 'scanner.nfcDisabled'
              : 'scanner.nfcFailed',
          ),
        });
      }
    } finally {
      setIsReadingNfc(false);
    }
  };

  return {
    feedback,
    isReadingNfc,
    handleCameraCode,
    handleTypedCode: (code: string) => handleCode(code, 'keyboard'),
    toggleNfcRead: () => (isReadingNfc ? setIsReadingNfc(false) : readNfcTag()),
  };
}
