import moment from 'moment-timezone';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components';
import type {KitAction} from '../../domain/kitProgress';
import type {Kit} from '../../domain/kits';
import type {Item} from '../../domain/records';
import type {Shoot} from '../../domain/shoots';
import {
  useCollection,
  useCurrentMember,
  useEnqueue,
  useToday,
  useWorkspace,
} from '../../hooks';
import {buildReturns} from '../../sync/buildReturns';
import {createCheckout} from '../../sync/operations/checkouts.operations';
import {generateId} from '../../utils/ids';

export interface PickupTerms {
  assigneeId: string;
  dueAt: string | null;
}

/** Queues the pickup or the return of a kit's items. A pickup is due when the shoot ends. */
export function useKitTransfer(shoot: Shoot, kit: Kit) {
  const {t} = useTranslation();
  const enqueue = useEnqueue();
  const outsideCrew = useCollection('outsideCrew');
  const member = useCurrentMember();
  const {timeZone} = useWorkspace();
  const today = useToday();
  const isSubmitting = useRef(false);
  const [terms, setTerms] = useState<PickupTerms>(() => ({
    assigneeId: member.id,
    dueAt:
      shoot.end < today
        ? null
        : moment
            .tz(shoot.end, timeZone)
            .endOf('day')
            .startOf('minute')
            .toISOString(),
  }));

  const buildPickup = (items: Item[]) =>
    createCheckout({
      id: generateId(),
      itemIds: items.map(item => item.id),
      assigneeType: outsideCrew.get(terms.assigneeId) ? 'crew' : 'member',
      shootId: shoot.id,
      kitId: kit.id,
      ...terms,
    });

  /** Resolves with whether the transfer was queued. A second tap queues nothing. */
  const transferItems = async (
    action: KitAction,
    items: Item[],
  ): Promise<boolean> => {
    if (isSubmitting.current) {
      return false;
    }
    isSubmitting.current = true;
    const isQueued = await enqueue(
      ...(action === 'pickUp' ? [buildPickup(items)] : buildReturns(items)),
    );
    if (isQueued) {
      showToast(
        t(`kits.${action}.done`, {count: items.length, name: kit.name}),
      );
    } else {
      isSubmitting.current = false;
    }
    return isQueued;
  };

  return {terms, setTerms, transferItems};
}
