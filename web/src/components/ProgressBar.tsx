import styles from './ProgressBar.module.css';

interface ProgressBarProps {
  label: string;
  /** Without it, the bar shows only that work is under way. */
  percent?: number;
}

export function ProgressBar({label, percent}: ProgressBarProps) {
  return (
    <div
      className={styles.track}
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}>
      <div style={percent === undefined ? undefined : {width: `${percent}%`}} />
    </div>
  );
}
