import type {LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import styles from './EmptyState.module.css';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  /** The control that leads out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  children,
}: EmptyStateProps) {
  return (
    <div className={styles.state}>
      <div className={styles.circle}>
        <div className={styles.tile}>
          <Icon />
        </div>
      </div>
      <h2>{title}</h2>
      <p>{hint}</p>
      {children}
    </div>
  );
}
