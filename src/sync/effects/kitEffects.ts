import {checkoutsByKit, deriveShootKitId} from '../../domain/kits';
import type {Checkout} from '../../domain/records';
import type {Draft} from '../view/Draft';

/** Updates the state of the kit that `checkout` picked up, after that checkout opened or closed. */
export function refreshKitState(
  draft: Draft,
  {shootId, kitId}: Checkout,
): void {
  if (!kitId) {
    return;
  }
  const pickups = draft.findRecords('checkouts', checkoutsByKit, kitId);
  draft.updateRecord('kits', kitId, {
    state: pickups.length > 0 ? 'picked_up' : 'returned',
  });
  if (shootId) {
    const isOut = pickups.some(pickup => pickup.shootId === shootId);
    draft.updateRecord('shootKits', deriveShootKitId(shootId, kitId), {
      state: isOut ? 'picked_up' : 'returned',
    });
  }
}

export function assignKit(draft: Draft, shootId: string, kitId: string): void {
  const shoot = draft.getRecord('shoots', shootId);
  const kit = draft.getRecord('kits', kitId);
  if (!shoot || !kit || shoot.kitIds.includes(kitId)) {
    return;
  }
  const isOut = draft
    .findRecords('checkouts', checkoutsByKit, kitId)
    .some(pickup => pickup.shootId === shootId);
  const id = deriveShootKitId(shootId, kitId);
  draft.insertRecord('shootKits', {
    id,
    shootId,
    kitId,
    state: isOut ? 'picked_up' : 'ready',
  });
  draft.updateRecord('shoots', shootId, {
    kitIds: [...shoot.kitIds, kitId].sort(),
  });
  if (kit.state === 'returned') {
    draft.updateRecord('kits', kitId, {state: 'ready'});
  }
}

export function unassignKit(
  draft: Draft,
  shootId: string,
  kitId: string,
): void {
  const shoot = draft.getRecord('shoots', shootId);
  if (shoot?.kitIds.includes(kitId)) {
    draft.deleteRecord('shootKits', deriveShootKitId(shootId, kitId));
    draft.updateRecord('shoots', shootId, {
      kitIds: shoot.kitIds.filter(id => id !== kitId),
    });
  }
}
