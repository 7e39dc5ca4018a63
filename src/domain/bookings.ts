import type {Collection} from './Collection';
import {createGroupIndex, type GroupIndex} from './indexes';
import {
  expandCases,
  kitsByItem,
  shootKitsByKit,
  shootKitsByShoot,
} from './kits';
import type {Collections, Item, RecordOf} from './records';
import {compareByStart, type DayRange, hasOverlap, type Shoot} from './shoots';

export type BookingData = Pick<
  Collections,
  'items' | 'kits' | 'shootKits' | 'shoots' | 'bookings'
>;

/** A shoot or an accepted rental, with those of the queried items that it books. */
export interface Booking extends DayRange {
  /** The id of the shoot, or of the rental. */
  id: string;
  /** Null for a rental: members do not see its customer. */
  shootName: string | null;
  items: Item[];
}

export interface BookingQuery {
  itemIds: readonly string[];
  start: string;
  /** Without an end, the range is open. */
  end?: string | null;
  /** The shoot or rental that the items are for. */
  excludedId?: string | null;
}

const LAST_DAY = '9999-12-31';

const rentalsByItem = createGroupIndex<RecordOf<'bookings'>>(
  rental => rental.itemIds,
);

/** Returns the id of `item` and of each case around it. To book a case is to book its contents. */
function getEnclosingIds(items: Collection<Item>, item: Item): Set<string> {
  const ids = new Set<string>();
  let current: Item | undefined = item;
  while (current && !ids.has(current.id)) {
    ids.add(current.id);
    current = items.get(current.parentCaseId);
  }
  return ids;
}

/** Maps each record of `collection` that lists one of `bookedItems`, or its case, to those items. */
function groupItemsByListing<Listing extends {id: string}>(
  items: Collection<Item>,
  bookedItems: readonly Item[],
  collection: Collection<Listing>,
  index: GroupIndex<Listing>,
): Map<Listing, Item[]> {
  const groups = new Map<Listing, Item[]>();
  for (const item of bookedItems) {
    for (const id of getEnclosingIds(items, item)) {
      for (const listing of index.find(collection, id)) {
        const group = groups.get(listing) ?? [];
        group.push(item);
        groups.set(listing, group);
      }
    }
  }
  return groups;
}

/** Returns the bookings of the query's items that overlap its range, the earliest first. */
export function findBookings(
  data: BookingData,
  query: BookingQuery,
): Booking[] {
  const range = {start: query.start, end: query.end ?? LAST_DAY};
  const items = data.items.getMany(query.itemIds);
  const bookings = new Map<string, Booking>();

  const addBooking = (
    source: DayRange & {id: string; name?: string},
    bookedItems: Item[],
  ) => {
    const {id, name = null, start, end} = source;
    if (id !== query.excludedId && hasOverlap(source, range)) {
      const allItems = new Set([
        ...(bookings.get(id)?.items ?? []),
        ...bookedItems,
      ]);
      bookings.set(id, {id, shootName: name, start, end, items: [...allItems]});
    }
  };

  for (const [kit, kitItems] of groupItemsByListing(
    data.items,
    items,
    data.kits,
    kitsByItem,
  )) {
    for (const {shootId, state} of shootKitsByKit.find(
      data.shootKits,
      kit.id,
    )) {
      const shoot = data.shoots.get(shootId);
      // A kit that came back early is free for the shoot's remaining days.
      if (shoot && state !== 'returned') {
        addBooking(shoot, kitItems);
      }
    }
  }
  for (const [rental, rentalItems] of groupItemsByListing(
    data.items,
    items,
    data.bookings,
    rentalsByItem,
  )) {
    addBooking(rental, rentalItems);
  }
  return [...bookings.values()].sort(compareByStart);
}

/** Returns the query for what else books the kits of `shoot` on its remaining days, if it has any. */
export function buildShootQuery(
  data: BookingData,
  shoot: Pick<Shoot, 'id' | 'start' | 'end' | 'kitIds'>,
  today: string,
): BookingQuery | undefined {
  if (shoot.end < today) {
    return undefined;
  }
  const returnedKitIds = shootKitsByShoot
    .find(data.shootKits, shoot.id)
    .filter(({state}) => state === 'returned')
    .map(({kitId}) => kitId);
  const kits = data.kits.getMany(
    shoot.kitIds.filter(kitId => !returnedKitIds.includes(kitId)),
  );
  return {
    itemIds: expandCases(
      data.items,
      kits.flatMap(kit => kit.itemIds),
    ).map(item => item.id),
    start: shoot.start > today ? shoot.start : today,
    end: shoot.end,
    excludedId: shoot.id,
  };
}
