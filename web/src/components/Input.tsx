import {ChevronDown, type LucideIcon} from 'lucide-react';
import type {ComponentProps, ReactNode} from 'react';
import styles from './Input.module.css';

interface InputProps extends ComponentProps<'input'> {
  icon?: LucideIcon;
  /** A compact button at the end of the input. */
  accessory?: ReactNode;
  isCompact?: boolean;
}

export function Input({
  icon: Icon,
  accessory,
  isCompact,
  ...props
}: InputProps) {
  return (
    <div className={styles.control} data-compact={isCompact}>
      {Icon && <Icon className={styles.icon} />}
      <input {...props} />
      {accessory}
    </div>
  );
}

export function Select({
  isCompact,
  ...props
}: ComponentProps<'select'> & {isCompact?: boolean}) {
  return (
    <div className={styles.control} data-compact={isCompact}>
      <select {...props} />
      <ChevronDown className={styles.chevron} />
    </div>
  );
}
