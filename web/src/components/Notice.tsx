import {CircleCheck, Info, TriangleAlert} from 'lucide-react';
import type {ReactNode} from 'react';
import type {Tone} from '../../../src/theme/colors';
import styles from './Tone.module.css';

const ICONS = {
  success: CircleCheck,
  info: Info,
  neutral: Info,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

export function Notice({tone, children}: {tone: Tone; children: ReactNode}) {
  const Icon = ICONS[tone];
  return (
    <div
      className={`${styles.notice} ${styles[tone]}`}
      role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon />
      <div>{children}</div>
    </div>
  );
}
