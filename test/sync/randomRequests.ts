import * as fc from 'fast-check';
import {getOpenItemIds} from '../../src/domain/checkouts';
import * as checkouts from '../../src/sync/operations/checkouts.operations';
import type {OperationRequest} from '../../src/sync/operations/defineOperation';
import * as itemCommands from '../../src/sync/operations/itemCommands.operations';
import * as items from '../../src/sync/operations/items.operations';
import * as notes from '../../src/sync/operations/notes.operations';
import * as repairs from '../../src/sync/operations/repairs.operations';
import {generateId} from '../../src/utils/ids';
import type {SyncClient} from '../harness/SyncClient';

// Few distinct values, so that phones often collide.
const TAG_COUNT = 10;
const CODES = ['OLD-1', 'old-1', 'OLD-2'];
const NFC_UIDS = ['04A1B2C3D4E580', '04A1B2C3D4E581'];
const TICKET_STATUSES = ['open', 'in_progress', 'fixed', 'scrapped'];

/** Turns two random numbers into choices among the records that one phone sees. */
function buildChoices(
  {data, member}: SyncClient,
  first: number,
  second: number,
) {
  const pick = (values, index) => values[index % values.length];
  const allItems = [...data.items.getAll()].sort((a, b) =>
    a.assetTag.localeCompare(b.assetTag),
  );
  const heldItem = pick(
    allItems.filter(item => item.holderId),
    first,
  );
  const checkout = data.checkouts.get(heldItem?.checkoutId);
  return {
    assignee: {assigneeId: member.id, assigneeType: 'member'},
    item: pick(allItems, first),
    itemIds: [
      ...new Set([first, second].map(index => pick(allItems, index)?.id)),
    ],
    heldItem,
    checkout,
    caseItem: pick(
      allItems.filter(item => item.isCase),
      second,
    ),
    ticket: pick(
      [...data.tickets.getAll()].sort((a, b) =>
        a.createdAt.localeCompare(b.createdAt),
      ),
      first,
    ),
    assetTag: `T-${second % TAG_COUNT}`,
    text: `Text ${second}`,
    isEven: second % 2 === 0,
    pickValue: values => pick(values, second),
  };
}

type Choices = ReturnType<typeof buildChoices>;

// Each builder returns undefined if the phone has nothing to apply it to.
const BUILDERS: Record<
  string,
  (choices: Choices) => OperationRequest | undefined
> = {
  createItem: ({assetTag, isEven}) =>
    items.createItem({
      id: generateId(),
      name: assetTag,
      assetTag,
      isCase: isEven,
    }),
  moveItem: ({item, text}) =>
    item && items.updateItem({itemId: item.id, changes: {location: text}}),
  changeTag: ({item, assetTag}) =>
    item && items.updateItem({itemId: item.id, changes: {assetTag}}),
  deleteItem: ({item}) => item && items.deleteItem({itemId: item.id}),
  copyItem: ({item, assetTag}) =>
    item &&
    items.createItemCopies({
      itemId: item.id,
      copies: [{id: generateId(), assetTag}],
    }),
  retireItem: ({item}) => item && items.retireItem({itemId: item.id}),
  restoreItem: ({item}) => item && items.restoreItem({itemId: item.id}),
  addCode: ({item, pickValue}) =>
    item && itemCommands.addItemCode({itemId: item.id, code: pickValue(CODES)}),
  removeCode: ({item, pickValue}) =>
    item &&
    itemCommands.removeItemCode({itemId: item.id, code: pickValue(CODES)}),
  linkNfcTag: ({item, pickValue}) =>
    item &&
    itemCommands.linkNfcTag({itemId: item.id, uid: pickValue(NFC_UIDS)}),
  unlinkNfcTag: ({item}) =>
    item && itemCommands.unlinkNfcTag({itemId: item.id}),
  packItem: ({item, caseItem}) =>
    caseItem &&
    itemCommands.packItems({caseId: caseItem.id, itemIds: [item.id]}),
  unpackItem: ({item, caseItem}) =>
    caseItem &&
    itemCommands.unpackItems({caseId: caseItem.id, itemIds: [item.id]}),
  createNote: ({item, text}) =>
    item && notes.createNote({id: generateId(), itemId: item.id, text}),
  createTicket: ({item, text}) =>
    item &&
    repairs.createTicket({id: generateId(), itemId: item.id, issue: text}),
  updateTicket: ({ticket, pickValue}) =>
    ticket &&
    repairs.updateTicket({
      ticketId: ticket.id,
      changes: {status: pickValue(TICKET_STATUSES)},
    }),
  deleteTicket: ({ticket}) =>
    ticket && repairs.deleteTicket({ticketId: ticket.id}),
  checkOut: ({item, itemIds, assignee}) =>
    item && checkouts.createCheckout({id: generateId(), itemIds, ...assignee}),
  takeOver: ({heldItem, assignee}) =>
    heldItem &&
    checkouts.handOverItems({
      id: generateId(),
      itemIds: [heldItem.id],
      expectedHolderId: heldItem.holderId,
      ...assignee,
    }),
  returnItem: ({checkout, heldItem}) =>
    checkout &&
    checkouts.returnItems({checkoutId: checkout.id, itemIds: [heldItem.id]}),
  returnAll: ({checkout}) =>
    checkout &&
    checkouts.returnItems({
      checkoutId: checkout.id,
      itemIds: getOpenItemIds(checkout),
    }),
  returnDamaged: ({checkout, heldItem, text}) =>
    checkout &&
    checkouts.returnItems({
      checkoutId: checkout.id,
      itemIds: [heldItem.id],
      damageTickets: [{id: generateId(), itemId: heldItem.id, issue: text}],
    }),
  reportMissing: ({checkout, heldItem}) =>
    checkout &&
    checkouts.returnItems({
      checkoutId: checkout.id,
      itemIds: [],
      missingItemIds: [heldItem.id],
    }),
  changeDueDate: ({checkout}) =>
    checkout &&
    checkouts.changeDueDate({
      checkoutId: checkout.id,
      dueAt: '2099-01-15T17:00:00Z',
    }),
};

const MAIN_JOB_NAMES = [
  'createItem',
  'checkOut',
  'checkOut',
  'checkOut',
  'takeOver',
  'returnItem',
  'returnAll',
];

export const userActionArbitrary = fc.record({
  builderName: fc.oneof(
    fc.constantFrom(...MAIN_JOB_NAMES),
    fc.constantFrom(...Object.keys(BUILDERS)),
  ),
  first: fc.nat(999),
  second: fc.nat(999),
});

export function buildRandomRequest(
  client: SyncClient,
  {builderName, first, second},
) {
  return BUILDERS[builderName](buildChoices(client, first, second));
}

export function sampleWithSeed(arbitrary, seed: number, count: number) {
  return fc.sample(arbitrary, {seed, numRuns: count, unbiased: true});
}

/** The seeds 1 to `defaultCount`, or the range in SYNC_SEEDS, such as `1-1000`. */
export function getSeeds(defaultCount: number) {
  const [first, last = first] = (process.env.SYNC_SEEDS ?? `1-${defaultCount}`)
    .split('-')
    .map(Number);
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

export async function createStartingItems(admin) {
  for (let index = 0; index < 4; index++) {
    await admin.createItem({
      name: `T-${index}`,
      assetTag: `T-${index}`,
      isCase: index === 0,
    });
  }
}
