import {CART_SCREENS, type CartRoutes} from '../screens/Cart/routes';
import {
  CHECKLISTS_SCREENS,
  type ChecklistsRoutes,
} from '../screens/Checklists/routes';
import {
  CHECKOUTS_SCREENS,
  type CheckoutsRoutes,
} from '../screens/Checkouts/routes';
import {
  COMMENTS_SCREENS,
  type CommentsRoutes,
} from '../screens/Comments/routes';
import {CREW_SCREENS, type CrewRoutes} from '../screens/Crew/routes';
import {
  CUSTOMERS_SCREENS,
  type CustomersRoutes,
} from '../screens/Customers/routes';
import {HOME_SCREENS, type HomeRoutes} from '../screens/Home/routes';
import {
  INVENTORY_SCREENS,
  type InventoryRoutes,
} from '../screens/Inventory/routes';
import {KITS_SCREENS, type KitsRoutes} from '../screens/Kits/routes';
import {LABELS_SCREENS, type LabelsRoutes} from '../screens/Labels/routes';
import {LOCKBOX_SCREENS, type LockboxRoutes} from '../screens/Lockbox/routes';
import {
  MANIFEST_SCREENS,
  type ManifestRoutes,
} from '../screens/Manifest/routes';
import {NFC_SCREENS, type NfcRoutes} from '../screens/Nfc/routes';
import {
  NOTIFICATIONS_SCREENS,
  type NotificationsRoutes,
} from '../screens/Notifications/routes';
import {PARCELS_SCREENS, type ParcelsRoutes} from '../screens/Parcels/routes';
import {QUOTES_SCREENS, type QuotesRoutes} from '../screens/Quotes/routes';
import {REPAIRS_SCREENS, type RepairsRoutes} from '../screens/Repairs/routes';
import {SALES_SCREENS, type SalesRoutes} from '../screens/Sales/routes';
import {
  SETTINGS_SCREENS,
  type SettingsRoutes,
} from '../screens/Settings/routes';
import {SHOOTS_SCREENS, type ShootsRoutes} from '../screens/Shoots/routes';
import {
  STOCKTAKE_SCREENS,
  type StocktakeRoutes,
} from '../screens/Stocktake/routes';
import {SYNC_SCREENS, type SyncRoutes} from '../screens/Sync/routes';
import {TASKS_SCREENS, type TasksRoutes} from '../screens/Tasks/routes';
import type {ScreenDefinition} from './types';

/** The parameters of every screen of a signed-in member, by route name. */
export type AppRoutes = CartRoutes &
  ChecklistsRoutes &
  CheckoutsRoutes &
  CommentsRoutes &
  CrewRoutes &
  CustomersRoutes &
  HomeRoutes &
  InventoryRoutes &
  KitsRoutes &
  LabelsRoutes &
  LockboxRoutes &
  ManifestRoutes &
  NfcRoutes &
  NotificationsRoutes &
  ParcelsRoutes &
  QuotesRoutes &
  RepairsRoutes &
  SalesRoutes &
  SettingsRoutes &
  ShootsRoutes &
  StocktakeRoutes &
  SyncRoutes &
  TasksRoutes;

export const SCREENS: ScreenDefinition[] = [
  ...CART_SCREENS,
  ...CHECKLISTS_SCREENS,
  ...CHECKOUTS_SCREENS,
  ...COMMENTS_SCREENS,
  ...CREW_SCREENS,
  ...CUSTOMERS_SCREENS,
  ...HOME_SCREENS,
  ...INVENTORY_SCREENS,
  ...KITS_SCREENS,
  ...LABELS_SCREENS,
  ...LOCKBOX_SCREENS,
  ...MANIFEST_SCREENS,
  ...NFC_SCREENS,
  ...NOTIFICATIONS_SCREENS,
  ...PARCELS_SCREENS,
  ...QUOTES_SCREENS,
  ...REPAIRS_SCREENS,
  ...SALES_SCREENS,
  ...SETTINGS_SCREENS,
  ...SHOOTS_SCREENS,
  ...STOCKTAKE_SCREENS,
  ...SYNC_SCREENS,
  ...TASKS_SCREENS,
];
