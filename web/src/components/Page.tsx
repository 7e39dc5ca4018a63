import type {ReactNode} from 'react';
import styles from './Page.module.css';

interface PageProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** A heading on the gradient, above a column of cards. */
export function Page({title, description, children}: PageProps) {
  return (
    <div className={styles.page}>
      <title>{`${title} · Kitcall`}</title>
      <header>
        <h1>{title}</h1>
        {description && <p>{description}</p>}
      </header>
      {children}
    </div>
  );
}
