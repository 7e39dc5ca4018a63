import type {Translation} from '../en';
import {mergeErrors} from '../mergeErrors';
import auth from './auth.json';
import bookings from './bookings.json';
import cart from './cart.json';
import checklists from './checklists.json';
import checkouts from './checkouts.json';
import comments from './comments.json';
import common from './common.json';
import crew from './crew.json';
import customers from './customers.json';
import home from './home.json';
import inventory from './inventory.json';
import kits from './kits.json';
import labels from './labels.json';
import lockbox from './lockbox.json';
import manifests from './manifests.json';
import navigation from './navigation.json';
import nfc from './nfc.json';
import notifications from './notifications.json';
import office from './office.json';
import parcels from './parcels.json';
import quotes from './quotes.json';
import repairs from './repairs.json';
import sales from './sales.json';
import scanner from './scanner.json';
import settings from './settings.json';
import shoots from './shoots.json';
import stocktake from './stocktake.json';
import sync from './sync.json';
import tasks from './tasks.json';
import validation from './validation.json';

export const es: Translation = mergeErrors({
  auth,
  bookings,
  cart,
  checklists,
  checkouts,
  comments,
  common,
  crew,
  customers,
  home,
  inventory,
  kits,
  labels,
  lockbox,
  manifests,
  navigation,
  nfc,
  notifications,
  office,
  parcels,
  quotes,
  repairs,
  sales,
  scanner,
  settings,
  shoots,
  stocktake,
  sync,
  tasks,
  validation,
});
