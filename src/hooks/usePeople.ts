import {useTranslation} from 'react-i18next';
import type {Person} from '../domain/crew';
import {findPerson} from '../domain/people';
import {useCollection, useDataSelector} from './useData';
import {useSession} from './useSession';

/** Returns the name of a member or outside crew, or "You" for the signed-in member. */
export function usePersonName(
  personId: string | null | undefined,
): string | undefined {
  const {t} = useTranslation();
  const {profile} = useSession().account;
  const name = useDataSelector(data => findPerson(data, personId)?.name);
  return personId === profile.id ? t('common.you') : name;
}

/** Returns the members and outside crew of `personIds` that exist, in that order. */
export function usePeople(personIds: readonly string[]): Person[] {
  const members = useCollection('members');
  const outsideCrew = useCollection('outsideCrew');
  return personIds.flatMap(id => findPerson({members, outsideCrew}, id) ?? []);
}
