import type {Schemas} from '../../src/services/types';
import {getDateInTimeZone} from '../../src/utils/dates';
import type {TestMember} from '../harness';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the date `dayOffset` days from today in the member's workspace. */
export function getWorkspaceDate(member: TestMember, dayOffset = 0): string {
  return getDateInTimeZone(
    Date.now() + dayOffset * DAY_MS,
    member.profile.workspace.timeZone,
  );
}

export function createKit(
  member: TestMember,
  items: {id: string}[],
  name = 'Sound kit',
): Promise<Schemas['KitPublic']> {
  return member.post('/kits', {name, itemIds: items.map(item => item.id)});
}

/** Creates a shoot that started yesterday and ends tomorrow, unless `fields` say otherwise. */
export function createShoot(
  member: TestMember,
  fields: Partial<Schemas['ShootCreate']> = {},
): Promise<Schemas['ShootPublic']> {
  return member.post('/shoots', {
    name: 'Harbour documentary',
    start: getWorkspaceDate(member, -1),
    end: getWorkspaceDate(member, 1),
    ...fields,
  });
}
