import NfcManager, {
  Ndef,
  NdefStatus,
  NfcError as LibraryError,
} from 'react-native-nfc-manager';
import {nfc} from './nfc';

// Keeps the library's NDEF codec and error classes, and replaces only the calls into native code.
jest.mock('react-native-nfc-manager', () => {
  const {NativeModules, TurboModuleRegistry} = require('react-native');
  NativeModules.NfcManager = {
    getConstants: () => ({}),
    addListener() {},
    removeListeners() {},
  };
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValueOnce(NativeModules.NfcManager);
  return {
    ...jest.requireActual('react-native-nfc-manager'),
    __esModule: true,
    default: {},
  };
});

const URL = 'https://kitcall.example/i/42';

let message;

function waitForRelease() {
  return new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => {
  message = Ndef.encodeMessage([Ndef.uriRecord('https://old.example/1')]);
  const getTag = async () => ({
    id: '04A1',
    ndefMessage: Ndef.decodeMessage(message),
  });
  Object.assign(NfcManager, {
    start: jest.fn(),
    isEnabled: jest.fn(async () => true),
    requestTechnology: jest.fn(),
    cancelTechnologyRequest: jest.fn(),
    getTag,
    ndefHandler: {
      getNdefMessage: getTag,
      getNdefStatus: jest.fn(async () => ({
        status: NdefStatus.ReadWrite,
        capacity: 137,
      })),
      writeNdefMessage: jest.fn(async bytes => (message = bytes)),
    },
  });
});

afterEach(waitForRelease);

describe('nfc', () => {
  test('reads the UID and URL of a tag', async () => {
    expect(await nfc.readTag('')).toEqual({
      uid: '04A1',
      url: 'https://old.example/1',
    });
  });

  test('writes a URL and reads it back', async () => {
    expect(await nfc.writeTag(URL, '', () => true)).toEqual({
      uid: '04A1',
      url: URL,
    });
  });

  test('leaves the tag unchanged when shouldWrite declines', async () => {
    await nfc.writeTag(URL, '', () => false);

    expect(NfcManager.ndefHandler.writeNdefMessage).not.toHaveBeenCalled();
  });

  test('reports that NFC is switched off', async () => {
    NfcManager.isEnabled.mockResolvedValue(false);

    await expect(nfc.readTag('')).rejects.toMatchObject({failure: 'disabled'});
  });

  test.each([
    ['unformatted', NdefStatus.NotSupported, 0],
    ['locked', NdefStatus.ReadOnly, 137],
    ['tooSmall', NdefStatus.ReadWrite, 10],
  ])('refuses a tag that is %s', async (failure, status, capacity) => {
    NfcManager.ndefHandler.getNdefStatus.mockResolvedValue({status, capacity});

    await expect(nfc.writeTag(URL, '', () => true)).rejects.toMatchObject({
      failure,
    });
  });

  test.each([
    ['iOS', new LibraryError.TagConnectionLost()],
    ['Android', new LibraryError.NfcErrorBase('android.nfc.TagLostException')],
  ])('reports a tag that moved away on %s', async (_platform, error) => {
    NfcManager.ndefHandler.writeNdefMessage.mockRejectedValue(error);

    await expect(nfc.writeTag(URL, '', () => true)).rejects.toMatchObject({
      failure: 'movedAway',
    });
  });

  test('releases the session after a failure', async () => {
    NfcManager.requestTechnology.mockRejectedValue(
      new LibraryError.SystemBusy(),
    );

    await nfc.readTag('').catch(() => {});
    await waitForRelease();

    expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
  });

  test('opens no session when cancelled before it starts', async () => {
    const result = nfc.readTag('');
    await nfc.cancelSession();

    await expect(result).rejects.toMatchObject({failure: 'cancelled'});
    expect(NfcManager.requestTechnology).not.toHaveBeenCalled();
  });
});
