import type {BoardFilters} from '../../api/board';
import {Chip} from '../../components/Chip';
import {GearSearchInput} from '../../components/GearSearchInput';
import styles from './Board.module.css';
import {HolderSelect} from './HolderSelect';
import {STATUS_LABELS, STATUSES} from './useBoardFilters';

interface BoardToolbarProps {
  filters: BoardFilters;
  onChange(filters: BoardFilters): void;
}

export function BoardToolbar({filters, onChange}: BoardToolbarProps) {
  return (
    <div className={styles.toolbar}>
      <GearSearchInput
        query={filters.query ?? ''}
        onChange={query => onChange({...filters, query})}
      />
      <div className={styles.statuses} role="group" aria-label="Status">
        {[undefined, ...STATUSES].map(status => (
          <Chip
            key={status ?? 'all'}
            isSelected={status === filters.status}
            onClick={() => onChange({...filters, status})}>
            {status ? STATUS_LABELS[status] : 'All'}
          </Chip>
        ))}
      </div>
      <HolderSelect
        holderId={filters.holderId ?? ''}
        onChange={holderId => onChange({...filters, holderId})}
      />
    </div>
  );
}
