import {useTranslation} from 'react-i18next';
import {findPerson} from '../domain/people';
import {useDataSelector} from './useData';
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
