import {useQuery} from '@tanstack/react-query';
import {Search} from 'lucide-react';
import type {BoardFilters} from '../../api/board';
import {membersQuery} from '../../api/team';
import {ActionRow} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Input, Select} from '../../components/Input';
import styles from './Board.module.css';
import {STATUS_LABELS, STATUSES} from './useBoardFilters';

interface BoardToolbarProps {
  filters: BoardFilters;
  onChange(filters: BoardFilters): void;
}

export function BoardToolbar({filters, onChange}: BoardToolbarProps) {
  const members = useQuery(membersQuery).data ?? [];
  const holders = members.filter(
    member => member.heldItemCount > 0 || member.id === filters.holderId,
  );
  return (
    <>
      <h1 className={styles.title}>Gear board</h1>
      <div className={styles.toolbar}>
        <Input
          type="search"
          icon={Search}
          isCompact
          aria-label="Search gear"
          placeholder="Name, serial or tag"
          maxLength={200}
          value={filters.query ?? ''}
          onChange={event => onChange({...filters, query: event.target.value})}
        />
        <ActionRow>
          {[undefined, ...STATUSES].map(status => (
            <Chip
              key={status ?? 'all'}
              isSelected={status === filters.status}
              onClick={() => onChange({...filters, status})}>
              {status ? STATUS_LABELS[status] : 'All'}
            </Chip>
          ))}
        </ActionRow>
        <Select
          isCompact
          aria-label="Holder"
          value={filters.holderId ?? ''}
          onChange={event =>
            onChange({...filters, holderId: event.target.value})
          }>
          <option value="">Any holder</option>
          {holders.map(member => (
            <option key={member.id} value={member.id}>
              {member.name}
            </option>
          ))}
        </Select>
      </div>
    </>
  );
}
