import {memo} from 'react';
import type {Schemas} from '../../../../src/services/types';
import type {Tone} from '../../../../src/theme/colors';
import {useProfile} from '../../api/profile';
import {Avatar, Identity} from '../../components/Identity';
import {ItemThumbnail} from '../../components/ItemThumbnail';
import {Pill} from '../../components/Pill';
import {Table} from '../../components/Table';
import {formatDateTime} from '../../utils/format';
import styles from './Board.module.css';
import {STATUS_LABELS} from './useBoardFilters';

type Row = Schemas['BoardRow'];

const STATUS_TONES: Record<Schemas['BoardFilter'], Tone> = {
  available: 'success',
  checked_out: 'info',
  overdue: 'danger',
  in_repair: 'warning',
  retired: 'neutral',
};

export const BoardTable = memo(function BoardTableView({rows}: {rows: Row[]}) {
  const {timeZone} = useProfile().workspace;
  return (
    <Table label="Gear">
      <thead>
        <tr>
          <th className={styles.itemColumn}>Item</th>
          <th className={styles.column} data-wide-only>
            Location
          </th>
          <th className={styles.column} data-wide-only>
            Holder
          </th>
          <th className={styles.column} data-wide-only>
            Due back
          </th>
          <th data-wide-only>Status</th>
        </tr>
      </thead>
      <tbody>
        {rows.map(row => (
          <BoardTableRow key={row.item.id} row={row} timeZone={timeZone} />
        ))}
      </tbody>
    </Table>
  );
});

function BoardTableRow({row, timeZone}: {row: Row; timeZone: string}) {
  const {item, holderName, dueAt, isMissing} = row;
  const status = row.isOverdue ? 'overdue' : item.status;
  const dueTime = dueAt && formatDateTime(dueAt, timeZone);
  const statusPill = isMissing ? (
    <Pill tone="danger">Missing</Pill>
  ) : (
    <Pill tone={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Pill>
  );
  return (
    <tr>
      <td>
        <Identity
          picture={<ItemThumbnail item={item} />}
          title={item.name}
          caption={[item.assetTag, item.category, item.serial]
            .filter(Boolean)
            .join(' · ')}
        />
        <small className={styles.narrowDetails} data-narrow-only>
          {statusPill}
          {[holderName, dueTime].filter(Boolean).join(' · ')}
        </small>
      </td>
      <td className={styles.location} data-wide-only>
        {item.location}
      </td>
      <td data-wide-only>
        {holderName && (
          <div className={styles.holder}>
            <Avatar name={holderName} isSmall />
            {holderName}
          </div>
        )}
      </td>
      <td
        className={styles.dueTime}
        data-overdue={row.isOverdue}
        data-wide-only>
        {dueTime}
      </td>
      <td data-wide-only>{statusPill}</td>
    </tr>
  );
}
