import {LoaderCircle, type LucideIcon} from 'lucide-react';
import type {ComponentProps} from 'react';
import styles from './Button.module.css';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  isCompact?: boolean;
  isLoading?: boolean;
  /** A button with only an icon needs an `aria-label`. */
  icon?: LucideIcon;
}

export function Button({
  variant = 'primary',
  isCompact,
  isLoading,
  icon,
  disabled,
  children,
  ...props
}: ButtonProps) {
  const Icon = isLoading ? LoaderCircle : icon;
  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      data-compact={isCompact}
      data-icon-only={!children}
      title={props['aria-label']}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...props}>
      {Icon && <Icon />}
      {children}
    </button>
  );
}
