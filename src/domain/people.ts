import type {Collections, Member, OutsideCrew} from './records';

export type People = Pick<Collections, 'members' | 'outsideCrew'>;

export function findPerson(
  people: People,
  personId: string | null | undefined,
): Member | OutsideCrew | undefined {
  return people.members.get(personId) ?? people.outsideCrew.get(personId);
}

export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  const [firstLetter = ''] = firstWord;
  const [lastLetter = ''] = otherWords.at(-1) ?? '';
  return (firstLetter + lastLetter).toUpperCase();
}
