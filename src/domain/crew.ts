import {createSearchIndex} from './indexes';
import type {People} from './people';
import type {Member, OutsideCrew} from './records';
import {foldText, splitSearchTerms} from './text';

export type Person = Member | OutsideCrew;

/** The words for each kind of person in the user's language, which a search also matches. */
export type RoleLabels = Record<Member['role'] | 'outside', string>;

export const searchOutsideCrew = createSearchIndex<OutsideCrew>({
  getSearchText: ({name, jobTitle, company}) =>
    [name, jobTitle, company].join('\n'),
});

export function isMember(person: Person): person is Member {
  return 'role' in person;
}

function getSearchText(person: Person, roleLabels: RoleLabels): string {
  const affiliation = isMember(person)
    ? roleLabels[person.role]
    : `${roleLabels.outside}\n${person.company ?? ''}`;
  return foldText(`${person.name}\n${person.jobTitle ?? ''}\n${affiliation}`);
}

/** Searches active members and outside crew by name, role, job title and company. */
export function searchPeople(
  people: People,
  query: string,
  roleLabels: RoleLabels,
): Person[] {
  const terms = splitSearchTerms(query);
  return [
    ...people.members.getAll().filter(member => member.isActive),
    ...people.outsideCrew.getAll(),
  ]
    .map(person => ({person, searchText: getSearchText(person, roleLabels)}))
    .filter(({searchText}) => terms.every(term => searchText.includes(term)))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1))
    .map(({person}) => person);
}

/** Keeps only what can be dialled, so that typed text cannot add URL parameters or service codes. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace('(0)', '').replace(/[^\d+]/g, '')}`;
}

export function buildMailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
