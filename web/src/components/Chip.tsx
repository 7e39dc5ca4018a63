import type {ReactNode} from 'react';
import styles from './Chip.module.css';

interface ChipProps {
  isSelected: boolean;
  onClick(): void;
  children: ReactNode;
}

export function Chip({isSelected, onClick, children}: ChipProps) {
  return (
    <button
      type="button"
      className={styles.chip}
      aria-pressed={isSelected}
      onClick={onClick}>
      {children}
    </button>
  );
}
