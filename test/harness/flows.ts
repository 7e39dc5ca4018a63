import {press} from './actions';
import type {Phone} from './Phone';

/** From a tab, scans one item and confirms its checkout to the signed-in member. */
export async function checkOutByScanning(phone: Phone, code: string) {
  await press('Scan');
  await phone.scanCode(code);
  await press('Review 1 item');
  await press('Check out 1 item');
}
