import type {Schemas} from '../../../../src/services/types';
import {formatCount} from '../../utils/format';
import styles from './BoardSummary.module.css';

type Counts = Schemas['BoardCounts'];

export function BoardSummary({counts}: {counts: Counts | undefined}) {
  return (
    <div className={styles.summary}>
      <dl>
        <Statistic label="Available" count={counts?.available} />
        <Statistic label="Out" count={counts?.checkedOut} />
      </dl>
      <RingDial counts={counts} />
      <dl>
        <Statistic label="Overdue" count={counts?.overdue} />
        <Statistic label="In repair" count={counts?.inRepair} />
      </dl>
    </div>
  );
}

function Statistic({label, count}: {label: string; count: number | undefined}) {
  return (
    <div className={styles.statistic}>
      <dt>{label}</dt>
      <dd>{count === undefined ? '–' : formatCount(count)}</dd>
    </div>
  );
}

function RingDial({counts}: {counts: Counts | undefined}) {
  const {
    available = 0,
    checkedOut = 0,
    overdue = 0,
    inRepair = 0,
  } = counts ?? {};
  const total = available + checkedOut + inRepair;
  // Each arc starts at the top and is drawn over the longer ones.
  const arcs = [
    {tone: 'warning', length: total},
    {tone: 'danger', length: available + checkedOut},
    {tone: 'info', length: available + checkedOut - overdue},
    {tone: 'success', length: available},
  ];
  return (
    <div className={styles.dial}>
      <svg viewBox="0 0 100 100" aria-hidden>
        <circle cx={50} cy={50} r={44} stroke="var(--border)" />
        {total > 0 &&
          arcs.map(({tone, length}) => (
            <circle
              key={tone}
              cx={50}
              cy={50}
              r={44}
              stroke={`var(--marks-${tone})`}
              pathLength={total}
              strokeDasharray={`${length} ${total}`}
            />
          ))}
      </svg>
      {counts && (
        <p>
          <span>{formatCount(available)}</span>{' '}
          {total > 0 ? `of ${formatCount(total)} in` : 'items'}
        </p>
      )}
    </div>
  );
}
