import type {Person} from '../../domain/crew';
import {findPerson} from '../../domain/people';
import {useCollection} from '../../hooks';

/** Returns the members and outside crew of `personIds` that exist, in that order. */
export function usePeople(personIds: readonly string[]): Person[] {
  const members = useCollection('members');
  const outsideCrew = useCollection('outsideCrew');
  return personIds.flatMap(id => findPerson({members, outsideCrew}, id) ?? []);
}
