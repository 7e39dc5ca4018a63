import type {ReactNode} from 'react';
import styles from './Table.module.css';

interface TableProps {
  label: string;
  /** A `thead` and a `tbody`. `data-wide-only` and `data-narrow-only` hide a part by width. */
  children: ReactNode;
}

export function Table({label, children}: TableProps) {
  return (
    <div className={styles.scroller}>
      <table className={styles.table} aria-label={label}>
        {children}
      </table>
    </div>
  );
}
