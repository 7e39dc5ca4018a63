import type {Item} from '../../domain/records';

export interface Scan {
  /** What was read: a barcode, a typed tag, or an NFC sticker's UID. */
  code: string;
  source: 'camera' | 'keyboard' | 'nfc';
  /** The item that it identifies, if the phone knows one. */
  item: Item | undefined;
}

/** The frame's colour, the haptic and the label that answer a scan. */
export interface ScanFeedback {
  tone: 'success' | 'warning' | 'danger';
  label: string;
}
