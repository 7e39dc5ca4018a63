import {
  type Nfc,
  NfcError,
  type NfcFailure,
  type NfcTag,
} from '../../src/device/nfc';

export interface FakeSticker {
  uid: string;
  /** A successful write changes this. */
  url?: string | null;
  /** `movedAway` fails reads and writes; the others fail only writes. */
  fault?: 'locked' | 'unformatted' | 'tooSmall' | 'movedAway';
}

interface Session {
  resolve: (sticker: FakeSticker) => void;
  reject: (error: NfcError) => void;
}

function toTag({uid, url = null}: FakeSticker): NfcTag {
  return {uid, url};
}

export class FakeNfc implements Nfc {
  hasHardware = true;
  isEnabled = true;
  openedSettingsCount = 0;
  private session: Session | null = null;

  get isSessionOpen(): boolean {
    return this.session !== null;
  }

  async isSupported(): Promise<boolean> {
    return this.hasHardware;
  }

  async openSettings(): Promise<void> {
    this.openedSettingsCount += 1;
  }

  async readTag(): Promise<NfcTag> {
    return toTag(await this.waitForSticker());
  }

  async writeTag(
    url: string,
    _prompt: string,
    shouldWrite: (tag: NfcTag) => boolean,
  ): Promise<NfcTag> {
    const sticker = await this.waitForSticker();
    if (shouldWrite(toTag(sticker))) {
      if (sticker.fault) {
        throw new NfcError(sticker.fault);
      }
      sticker.url = url;
    }
    return toTag(sticker);
  }

  async cancelSession(): Promise<void> {
    this.failSession('cancelled');
  }

  /** Holds `sticker` to the phone, which ends the open session. */
  tapSticker(sticker: FakeSticker): void {
    if (!this.session) {
      throw new Error(
        `Cannot tap sticker ${sticker.uid}: no NFC session is open`,
      );
    }
    if (sticker.fault === 'movedAway') {
      this.failSession('movedAway');
      return;
    }
    this.session.resolve(sticker);
    this.session = null;
  }

  failSession(failure: NfcFailure): void {
    this.session?.reject(new NfcError(failure));
    this.session = null;
  }

  private async waitForSticker(): Promise<FakeSticker> {
    if (!this.hasHardware || !this.isEnabled) {
      throw new NfcError('disabled');
    }
    this.failSession('cancelled');
    return new Promise((resolve, reject) => {
      this.session = {resolve, reject};
    });
  }
}
