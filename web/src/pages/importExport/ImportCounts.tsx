import type {Schemas} from '../../../../src/services/types';
import {formatCount} from '../../utils/format';
import styles from './Import.module.css';

export function ImportCounts({counts}: {counts: Schemas['ImportCounts']}) {
  const figures = [
    {label: 'New', count: counts.createdCount, tone: 'success'},
    {label: 'Updated', count: counts.updatedCount, tone: 'info'},
    {label: 'Unchanged', count: counts.unchangedCount, tone: 'neutral'},
    {label: 'Skipped', count: counts.skippedCount, tone: 'danger'},
  ];
  return (
    <dl className={styles.counts}>
      {figures.map(({label, count, tone}) => (
        <div key={label} data-tone={count > 0 ? tone : undefined}>
          <dt>{label}</dt>
          <dd>{formatCount(count)}</dd>
        </div>
      ))}
    </dl>
  );
}
