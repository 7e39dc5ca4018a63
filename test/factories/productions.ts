import {Collection} from '../../src/domain/Collection';
import {deriveShootKitId, type Kit, type KitState} from '../../src/domain/kits';
import type {Checkout, Item, RecordOf} from '../../src/domain/records';
import type {Shoot} from '../../src/domain/shoots';
import {generateId} from '../../src/utils/ids';

export const getIds = (records: readonly {id: string}[]) =>
  records.map(({id}) => id);

/** Collects the records of a workspace, for the rules about shoots, kits and bookings. */
export class ProductionBuilder {
  private readonly items: Item[] = [];
  private readonly kits: Kit[] = [];
  private readonly shoots: Shoot[] = [];
  private readonly shootKits: RecordOf<'shootKits'>[] = [];
  private readonly checkouts: Checkout[] = [];
  private readonly bookings: RecordOf<'bookings'>[] = [];

  addItem(fields: Partial<Item> = {}): Item {
    const item = {
      id: generateId(),
      name: 'Sony FX6',
      assetTag: `A-${this.items.length + 1}`,
      status: 'available',
      isCase: false,
      parentCaseId: null,
      holderId: null,
      checkoutId: null,
      ...fields,
    } as Item;
    this.items.push(item);
    return item;
  }

  addKit(items: Item[], name = 'Camera kit A'): Kit {
    const kit: Kit = {
      id: generateId(),
      name,
      itemIds: getIds(items),
      state: 'ready',
    };
    this.kits.push(kit);
    return kit;
  }

  addShoot(
    kits: Kit[] = [],
    fields: Partial<Shoot> = {},
    state: KitState = 'ready',
  ): Shoot {
    const shoot: Shoot = {
      id: generateId(),
      name: 'Harbour documentary',
      start: '2027-03-01',
      end: '2027-03-03',
      location: '',
      crewIds: [],
      kitIds: getIds(kits),
      travelRatePerDay: '0.00',
      currency: 'EUR',
      ...fields,
    };
    this.shoots.push(shoot);
    for (const kitId of shoot.kitIds) {
      this.shootKits.push({
        id: deriveShootKitId(shoot.id, kitId),
        shootId: shoot.id,
        kitId,
        state,
      });
    }
    return shoot;
  }

  addRental(items: Item[], start: string, end: string): RecordOf<'bookings'> {
    const rental = {id: generateId(), itemIds: getIds(items), start, end};
    this.bookings.push(rental);
    return rental;
  }

  checkOut(items: Item[], fields: Partial<Checkout> = {}): Checkout {
    const checkout = {
      id: generateId(),
      itemIds: getIds(items),
      returnedItemIds: [],
      missingItemIds: [],
      assigneeId: generateId(),
      shootId: null,
      kitId: null,
      dueAt: null,
      state: 'open',
      ...fields,
    } as Checkout;
    this.checkouts.push(checkout);
    for (const item of items) {
      Object.assign(item, {
        status: 'checked_out',
        holderId: checkout.assigneeId,
        checkoutId: checkout.id,
      });
    }
    return checkout;
  }

  build() {
    return {
      items: Collection.from(this.items),
      kits: Collection.from(this.kits),
      shoots: Collection.from(this.shoots),
      shootKits: Collection.from(this.shootKits),
      checkouts: Collection.from(this.checkouts),
      bookings: Collection.from(this.bookings),
    };
  }
}
