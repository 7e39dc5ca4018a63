import type {TFunction} from 'i18next';
import type {ChecklistTarget} from '../../domain/checklists';
import {findPerson} from '../../domain/people';
import type {Collections} from '../../domain/records';

export function getTargetName(
  t: TFunction,
  data: Collections,
  {targetType, targetId}: ChecklistTarget,
): string | undefined {
  if (targetType === 'shoot') {
    return data.shoots.get(targetId)?.name;
  }
  // The replica holds open checkouts only.
  const name = findPerson(data, data.checkouts.get(targetId)?.assigneeId)?.name;
  return name
    ? t('checklists.checkoutOf', {name})
    : t('checklists.closedCheckout');
}
