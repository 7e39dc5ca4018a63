import {Platform} from 'react-native';
import NfcManager, {
  Ndef,
  NdefStatus,
  NfcAdapter,
  NfcError as LibraryError,
  NfcTech,
  type TagEvent,
} from 'react-native-nfc-manager';
import {type Nfc, NfcError, type NfcFailure, type NfcTag} from '../nfc';

// Reader mode keeps Android from opening a sticker's URL in the browser.
const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A +
    NfcAdapter.FLAG_READER_NFC_B +
    NfcAdapter.FLAG_READER_NFC_V,
};

const FAILURES: [new () => Error, NfcFailure][] = [
  [LibraryError.UserCancel, 'cancelled'],
  [LibraryError.Timeout, 'cancelled'],
  [LibraryError.RadioDisabled, 'disabled'],
  [LibraryError.TagNotWritable, 'locked'],
  [LibraryError.TagSizeTooSmall, 'tooSmall'],
  [LibraryError.TagConnectionLost, 'movedAway'],
  [LibraryError.TagNotConnected, 'movedAway'],
  [LibraryError.TagResponseError, 'movedAway'],
  [LibraryError.TagUpdateFailure, 'movedAway'],
  [LibraryError.RetryExceeded, 'movedAway'],
];

// Android passes on the text of the Java exception; 'unsupported tag api' means no connection.
const ANDROID_TAG_LOST =
  /TagLostException|IOException|out of date|unsupported tag api/;

let abortSession: (() => void) | undefined;
let pendingRelease: Promise<void> = Promise.resolve();

function toNfcError(error: unknown): NfcError {
  if (error instanceof NfcError) {
    return error;
  }
  const failure = FAILURES.find(([type]) => error instanceof type)?.[1];
  return new NfcError(
    failure ?? (ANDROID_TAG_LOST.test(String(error)) ? 'movedAway' : 'unknown'),
  );
}

function getUrl(tag: TagEvent | null): string | null {
  const record = tag?.ndefMessage?.find(candidate =>
    Ndef.isType(candidate, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI),
  );
  return record
    ? Ndef.uri.decodePayload(Uint8Array.from(record.payload))
    : null;
}

async function waitForTag(
  prompt: string,
  signal: AbortSignal,
): Promise<NfcTag> {
  await NfcManager.start();
  if (!(await NfcManager.isEnabled())) {
    throw new NfcError('disabled');
  }
  // Android takes a second to release the previous session, and refuses a new one until then.
  await pendingRelease;
  if (signal.aborted) {
    throw new NfcError('cancelled');
  }
  // This also resolves for a tag without NDEF, whose UID can still identify an item.
  await NfcManager.requestTechnology(NfcTech.Ndef, {
    ...READER_MODE,
    alertMessage: prompt,
  });
  const tag = await NfcManager.getTag();
  if (!tag?.id) {
    throw new NfcError('movedAway');
  }
  return {uid: tag.id, url: getUrl(tag)};
}

async function runSession(
  prompt: string,
  handleTag: (tag: NfcTag) => Promise<NfcTag>,
): Promise<NfcTag> {
  abortSession?.();
  const controller = new AbortController();
  const endSession = () => {
    if (!controller.signal.aborted) {
      controller.abort();
      pendingRelease = pendingRelease.then(() =>
        NfcManager.cancelTechnologyRequest(),
      );
    }
  };
  abortSession = endSession;
  try {
    return await handleTag(await waitForTag(prompt, controller.signal));
  } catch (error) {
    throw controller.signal.aborted
      ? new NfcError('cancelled')
      : toNfcError(error);
  } finally {
    endSession();
  }
}

async function writeUrl(url: string): Promise<void> {
  const bytes = Ndef.encodeMessage([Ndef.uriRecord(url)]);
  const {status, capacity} = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) {
    throw new NfcError('unformatted');
  }
  if (status === NdefStatus.ReadOnly) {
    throw new NfcError('locked');
  }
  if (bytes.length > capacity) {
    throw new NfcError('tooSmall');
  }
  await NfcManager.ndefHandler.writeNdefMessage(bytes);
}

export const nfc: Nfc = {
  isSupported: () => NfcManager.isSupported(),

  // iOS has no NFC switch.
  async openSettings() {
    if (Platform.OS === 'android') {
      await NfcManager.goToNfcSetting();
    }
  },

  readTag: prompt => runSession(prompt, async tag => tag),

  writeTag: (url, prompt, shouldWrite) =>
    runSession(prompt, async tag => {
      if (!shouldWrite(tag)) {
        return tag;
      }
      await writeUrl(url);
      // On Android, `getTag` would return the message as it was before the write.
      return {
        uid: tag.uid,
        url: getUrl(await NfcManager.ndefHandler.getNdefMessage()),
      };
    }),

  async cancelSession() {
    abortSession?.();
  },
};
