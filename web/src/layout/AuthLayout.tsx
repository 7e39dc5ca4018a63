import {Briefcase} from 'lucide-react';
import type {ReactNode} from 'react';
import styles from './AuthLayout.module.css';

interface AuthLayoutProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the pages that need no sign-in. */
export function AuthLayout({title, footer, children}: AuthLayoutProps) {
  return (
    <main className={styles.layout}>
      <title>{`${title} · Kitcall`}</title>
      <header>
        <span className={styles.logo}>
          <Briefcase />
        </span>
        <h1>Kitcall</h1>
        <p>Know where every piece of gear is.</p>
      </header>
      {children}
      <footer>{footer}</footer>
    </main>
  );
}
