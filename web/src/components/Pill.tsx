import type {ReactNode} from 'react';
import type {Tone} from '../../../src/theme/colors';
import styles from './Tone.module.css';

export function Pill({tone, children}: {tone: Tone; children: ReactNode}) {
  return <span className={`${styles.pill} ${styles[tone]}`}>{children}</span>;
}
