import {
  Briefcase,
  FileSpreadsheet,
  LogOut,
  Package,
  QrCode,
  Settings,
  Users,
} from 'lucide-react';
import {Link, NavLink} from 'react-router';
import type {Schemas} from '../../../src/services/types';
import {endSession} from '../api/session';
import type {ConnectionState} from '../api/useLiveUpdates';
import {Avatar} from '../components/Identity';
import styles from './Header.module.css';

const MEMBER_LINKS = [{to: '/', label: 'Gear', icon: Package}];
const ADMIN_LINKS = [
  ...MEMBER_LINKS,
  {to: '/team', label: 'Team', icon: Users},
  {
    to: '/import-export',
    label: (
      <span>
        Import<span data-wide-only> and export</span>
      </span>
    ),
    icon: FileSpreadsheet,
  },
  {to: '/labels', label: 'Labels', icon: QrCode},
  {to: '/workspace', label: 'Workspace', icon: Settings},
];

const CONNECTION_LABELS: Record<ConnectionState, string> = {
  connecting: 'Connecting',
  live: 'Live',
  offline: 'Offline',
};

interface HeaderProps {
  profile: Schemas['Profile'] | undefined;
  connectionState: ConnectionState;
}

export function Header({profile, connectionState}: HeaderProps) {
  const links = profile?.role === 'admin' ? ADMIN_LINKS : MEMBER_LINKS;
  return (
    <header className={styles.header}>
      <div className={styles.content}>
        <Link to="/" className={styles.brand}>
          <span className={styles.logo}>
            <Briefcase />
          </span>
          <span className={styles.names}>
            Kitcall
            <small>{profile?.workspace.name}</small>
          </span>
        </Link>
        <nav aria-label="Sections">
          {links.map(({to, label, icon: Icon}) => (
            <NavLink key={to} to={to} end>
              <Icon />
              {label}
            </NavLink>
          ))}
        </nav>
        <div className={styles.account}>
          <span
            className={styles.connection}
            data-live={connectionState === 'live'}
            role="status">
            {CONNECTION_LABELS[connectionState]}
          </span>
          {profile && (
            <span
              role="img"
              aria-label={`Signed in as ${profile.name}`}
              title={`${profile.name} (${profile.email})`}>
              <Avatar name={profile.name} isSmall />
            </span>
          )}
          <button
            type="button"
            aria-label="Sign out"
            title="Sign out"
            onClick={endSession}>
            <LogOut />
          </button>
        </div>
      </div>
    </header>
  );
}
