export interface NfcTag {
  /** Hexadecimal, as the platform reports it. */
  uid: string;
  /** The tag's first NDEF URI record. */
  url: string | null;
}

export type NfcFailure =
  | 'disabled'
  | 'cancelled'
  | 'locked'
  | 'unformatted'
  | 'tooSmall'
  | 'movedAway'
  | 'unknown';

export class NfcError extends Error {
  constructor(readonly failure: NfcFailure) {
    super(`NFC operation failed: ${failure}`);
  }
}

/** Each call opens one session and always releases it. A failure rejects with NfcError. */
export interface Nfc {
  isSupported(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** iOS shows `prompt` in its system sheet. */
  readTag(prompt: string): Promise<NfcTag>;
  /**
   * Writes `url` unless `shouldWrite` returns false for the tag as it was found.
   * Resolves with the tag as it is read back afterwards.
   */
  writeTag(
    url: string,
    prompt: string,
    shouldWrite: (tag: NfcTag) => boolean,
  ): Promise<NfcTag>;
  cancelSession(): Promise<void>;
}
