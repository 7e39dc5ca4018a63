import {recoveryCode} from '../../demoLockbox.json';
import type {Scenario, ScenarioContext} from '../scenario';

async function unlockLockbox({open, fill, press}: ScenarioContext) {
  await open('/lockbox');
  await fill('Recovery code', recoveryCode);
  await press('Unlock');
}

export const scenarios: Scenario[] = [
  {
    name: 'set-up',
    account: 'newWorkspace',
    async run({page, open, press, fill, capture}) {
      await open('/lockbox');
      await capture('introduction');
      await press('Set up the Lockbox');
      await capture('recovery-code');
      const code = await page.getByText(/^(\w{4}\s){7}\w{4}$/).innerText();
      await press("I've saved it");
      await fill('Recovery code', code);
      await capture('confirm-code');
      await press('Confirm code');
      await page.getByText('No documents yet').waitFor();
      await capture('empty');
    },
  },
  {
    name: 'unlock',
    async run({page, open, press, fill, capture}) {
      await open('/lockbox');
      await capture('locked');
      await fill('Recovery code', recoveryCode.replace('K', 'X'));
      await press('Unlock');
      await page.getByText(/That code is wrong/).waitFor();
      await press('Lost the code?');
      await capture('wrong-code');
    },
  },
  {
    name: 'documents',
    async run(context) {
      const {page, press, capture, setOffline} = context;
      await unlockLockbox(context);
      await page.getByText('Policies').waitFor();
      await capture('list');
      await press(/Equipment insurance/);
      await press('Revoke');
      await press('Revoke link');
      await page.getByText('Revoked').first().waitFor();
      await capture('document');
      await press('Edit');
      await capture('edit');
      await press('Back');
      await setOffline(true);
      await press('View');
      await capture('viewer-offline');
      await press('Back');
      await press('Back');
      await capture('list-offline');
    },
  },
  {
    name: 'new recovery code',
    async run(context) {
      await unlockLockbox(context);
      await context.press('New recovery code');
      await context.capture('new-recovery-code');
    },
  },
  {
    name: 'other file',
    async run(context) {
      const {page, press, capture, runOnDevice} = context;
      const pickSpreadsheet = async (byteCount: number) => {
        await runOnDevice((device, length) => {
          device.documentPicker.nextDocument = {
            name: 'Rate card.ods',
            mimeType: 'application/octet-stream',
            bytes: new Uint8Array(length),
          };
        }, byteCount);
        await press(/Choose a file/);
      };
      await unlockLockbox(context);
      await press('Add document');
      await pickSpreadsheet(30_000_000);
      await capture('file-too-large');
      await pickSpreadsheet(2000);
      await press('Encrypt and upload');
      await page.getByText('Added to the Lockbox').waitFor();
      await press(/Rate card/);
      await press('View');
      await page.getByRole('button', {name: 'Open in another app'}).waitFor();
      await capture('viewer-no-preview');
    },
  },
  {
    name: 'upload',
    async run(context) {
      const {page, press, capture, runOnDevice, setFaults} = context;
      await unlockLockbox(context);
      await press('Add document');
      await capture('upload');
      const image = [...(await page.screenshot())];
      await runOnDevice((device, bytes) => {
        const name =
          'Location agreement for the harbour master’s office and the north pier, signed.png';
        device.documentPicker.nextDocument = {
          name,
          mimeType: 'image/png',
          bytes: new Uint8Array(bytes),
        };
      }, image);
      await press(/Choose a file/);
      await setFaults({delayMs: 6000});
      await press('Encrypt and upload');
      await capture('uploading');
      await setFaults({});
      await page.getByText('Added to the Lockbox').waitFor();
      await press(/Location agreement/);
      await capture('long-title');
      await press('View');
      await page.getByRole('button', {name: 'Open in another app'}).waitFor();
      await capture('viewer-image');
    },
  },
];
