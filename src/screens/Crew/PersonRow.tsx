import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Avatar, ListRow, PendingPill, Pill} from '../../components';
import {isMember, type Person} from '../../domain/crew';
import {itemsByHolder} from '../../domain/inventory';
import {useDataSelector, useIsPending} from '../../hooks';

export function getRoleLabel(t: TFunction, person: Person): string {
  if (!isMember(person)) {
    return t('common.outsideCrew');
  }
  return person.isActive
    ? t(`common.role.${person.role}`)
    : t('crew.formerMember');
}

interface PersonRowProps {
  person: Person;
  /** The row is under the title Team or Outside crew, which it does not repeat. */
  isInSection?: boolean;
  onPress: () => void;
}

export function PersonRow({person, isInSection, onPress}: PersonRowProps) {
  const {t} = useTranslation();
  const isPending = useIsPending(person.id);
  const heldCount = useDataSelector(
    data => itemsByHolder.find(data.items, person.id).length,
  );
  const company = isMember(person) ? null : person.company;
  // The usual role is left out beside a job title, to keep the row short.
  const hasUsualRole = isMember(person)
    ? person.isActive && person.role === 'member'
    : isInSection;
  const isRoleImplied = hasUsualRole && !!person.jobTitle;
  return (
    <ListRow
      title={person.name}
      subtitle={[
        person.jobTitle,
        company || (!isRoleImplied && getRoleLabel(t, person)),
      ]}
      leading={<Avatar name={person.name} size={48} />}
      trailing={
        isPending ? (
          <PendingPill />
        ) : (
          heldCount > 0 && (
            <Pill
              tone="info"
              label={t('common.itemCount', {count: heldCount})}
            />
          )
        )
      }
      onPress={onPress}
    />
  );
}
