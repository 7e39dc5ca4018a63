import {useQuery} from '@tanstack/react-query';
import {membersQuery, outsideCrewQuery} from '../../api/team';
import {Select} from '../../components/Input';

interface HolderSelectProps {
  /** Empty for any holder. */
  holderId: string;
  onChange(holderId: string): void;
}

export function HolderSelect({holderId, onChange}: HolderSelectProps) {
  const members = useQuery(membersQuery).data ?? [];
  const outsideCrew = useQuery(outsideCrewQuery).data ?? [];
  const groups = [
    {
      label: 'Team',
      people: members.filter(
        member => member.heldItemCount > 0 || member.id === holderId,
      ),
    },
    {label: 'Outside crew', people: outsideCrew},
  ];
  return (
    <Select
      isCompact
      aria-label="Holder"
      value={holderId}
      onChange={event => onChange(event.target.value)}>
      <option value="">Any holder</option>
      {groups
        .filter(group => group.people.length > 0)
        .map(({label, people}) => (
          <optgroup key={label} label={label}>
            {people.map(({id, name}) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </optgroup>
        ))}
    </Select>
  );
}
