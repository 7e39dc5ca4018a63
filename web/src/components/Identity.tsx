import type {ReactNode} from 'react';
import {getInitials} from '../../../src/domain/people';
import styles from './Identity.module.css';

interface IdentityProps {
  /** A Thumbnail or an Avatar. */
  picture: ReactNode;
  title: ReactNode;
  caption?: string;
}

export function Identity({picture, title, caption}: IdentityProps) {
  return (
    <div className={styles.identity}>
      {picture}
      <div>
        <div className={styles.title}>{title}</div>
        <small>{caption}</small>
      </div>
    </div>
  );
}

/** A rounded square around an icon or an image. */
export function Thumbnail({children}: {children: ReactNode}) {
  return <span className={styles.thumbnail}>{children}</span>;
}

export function Avatar({name, isSmall}: {name: string; isSmall?: boolean}) {
  return (
    <span className={styles.avatar} data-small={isSmall} aria-hidden>
      {getInitials(name)}
    </span>
  );
}
