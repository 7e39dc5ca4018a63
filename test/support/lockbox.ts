import {
  fireEvent,
  openPath,
  type Phone,
  press,
  screen,
  typeInto,
  waitFor,
} from '../harness';

export const PLAINTEXT = '%PDF-1.7 The insured sum is 250,000 EUR.';

/** Reads the code from the screen that shows it, and moves on to confirming. */
export async function saveRecoveryCode(): Promise<string> {
  const code = (await screen.findByText(/^(\w{4}\s){7}\w{4}$/)).props.children;
  await press("I've saved it");
  return code;
}

export async function enterRecoveryCode(code: string, buttonName: string) {
  await typeInto('Recovery code', code);
  await press(buttonName);
}

/** Returns the recovery code. */
export async function setUpLockbox(): Promise<string> {
  await openPath('lockbox');
  await press('Set up the Lockbox');
  const code = await saveRecoveryCode();
  await enterRecoveryCode(code, 'Confirm code');
  await screen.findByText('No documents yet');
  return code;
}

export async function chooseFile(
  phone: Phone,
  bytes: Uint8Array = Buffer.from(PLAINTEXT),
) {
  phone.device.documentPicker.nextDocument = {
    name: 'Liability.pdf',
    mimeType: 'application/pdf',
    bytes,
  };
  await press('Add document');
  await press(/Choose a file/);
}

/** Uploads PLAINTEXT from the list, and opens its details. */
export async function addDocument(phone: Phone) {
  await chooseFile(phone);
  await screen.findByDisplayValue('Liability');
  await press('Encrypt and upload');
  await screen.findByText('Added to the Lockbox');
  await fireEvent.press(await screen.findByText('Liability'));
}

/** Returns the parameters in the fragment of the shared URL. */
export async function shareLink(phone: Phone) {
  const {sharedTexts} = phone.device.shareSheet;
  await press('Share a link');
  await waitFor(() => expect(sharedTexts).toHaveLength(1));
  return Object.fromEntries(
    new URLSearchParams(sharedTexts[0].text.split('#')[1]),
  );
}

export function postShareToken(serverUrl: string, token: string) {
  return fetch(`${serverUrl}/share/document`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({token}),
  });
}

export function findKeySecretName(phone: Phone) {
  return phone.device.keystore
    .getSecretNames()
    .find(name => name.startsWith('lockbox'));
}
