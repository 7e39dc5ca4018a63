import type {Collection, Identified} from '../../domain/Collection';
import type {CollectionName, Collections} from '../../domain/records';

/** The collections of GET /sync that the app keeps. */
export const COLLECTION_NAMES: CollectionName[] = [
  'bookings',
  'checklistRuns',
  'checklistTemplates',
  'checkouts',
  'comments',
  'customers',
  'items',
  'kits',
  'lockboxDocs',
  'lockboxKeys',
  'members',
  'notes',
  'notifications',
  'outsideCrew',
  'parcels',
  'quotes',
  'sales',
  'shareLinks',
  'shootKits',
  'shoots',
  'stocktakes',
  'tasks',
  'tickets',
  'workspaces',
];

export function buildCollections(
  buildCollection: (name: CollectionName) => Collection<Identified>,
): Collections {
  return Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, buildCollection(name)]),
  ) as unknown as Collections;
}

export function countRecords(collections: Collections): number {
  return COLLECTION_NAMES.reduce(
    (count, name) => count + collections[name].size,
    0,
  );
}
