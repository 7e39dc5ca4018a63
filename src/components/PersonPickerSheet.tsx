import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {PersonType} from '../domain/records';
import {useCollection} from '../hooks/useData';
import {Avatar} from './Avatar';
import {joinDetails} from './ListRow';
import {SelectSheet} from './SelectSheet';

interface PersonPickerSheetProps {
  title: string;
  /** The default offers members and outside crew together. */
  personType?: PersonType;
  excludedId?: string;
  value?: string | null;
  values?: readonly string[];
  onSelect: (personId: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function PersonPickerSheet({
  personType,
  excludedId,
  value,
  ...sheetProps
}: PersonPickerSheetProps) {
  const {t} = useTranslation();
  const members = useCollection('members');
  const outsideCrew = useCollection('outsideCrew');

  const options = useMemo(() => {
    const memberEntries = members
      .getAll()
      .filter(member => member.isActive && personType !== 'crew')
      .map(member => ({
        ...member,
        description: member.jobTitle || member.email,
      }));
    const crewEntries = (
      personType === 'member' ? [] : outsideCrew.getAll()
    ).map(person => ({
      ...person,
      description: joinDetails([
        person.jobTitle,
        person.company || t('common.outsideCrew'),
      ]),
    }));
    return [...memberEntries, ...crewEntries]
      .filter(({id}) => id !== excludedId)
      .sort((first, second) => first.name.localeCompare(second.name))
      .map(({id, name, description}) => ({
        value: id,
        label: name,
        description,
        leading: <Avatar name={name} size={40} />,
      }));
  }, [members, outsideCrew, personType, excludedId, t]);

  return (
    <SelectSheet
      options={options}
      value={value ?? undefined}
      emptyText={t(
        personType === 'crew' ? 'common.noOutsideCrew' : 'common.noTeammates',
      )}
      {...sheetProps}
    />
  );
}
