import {type ReactNode, useId} from 'react';
import styles from './Card.module.css';

interface CardProps {
  title?: string;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Card({title, description, action, children}: CardProps) {
  const titleId = useId();
  return (
    <section className={styles.card} aria-labelledby={title && titleId}>
      {title && (
        <header>
          <div>
            <h2 id={titleId}>{title}</h2>
            {description && <p>{description}</p>}
          </div>
          {action}
        </header>
      )}
      {children}
    </section>
  );
}

/** Places cards side by side where the window is wide enough. */
export function CardColumns({children}: {children: ReactNode}) {
  return <div className={styles.columns}>{children}</div>;
}

/** A wrapping row of buttons or other controls. */
export function ActionRow({children}: {children: ReactNode}) {
  return <div className={styles.actions}>{children}</div>;
}
