import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {Navigate, Outlet, ScrollRestoration, useLocation} from 'react-router';
import {renewSession} from '../api/auth';
import {profileQuery} from '../api/profile';
import {useSessionKey} from '../api/session';
import {useLiveUpdates} from '../api/useLiveUpdates';
import {Card} from '../components/Card';
import {QueryContent} from '../components/QueryContent';
import {Header} from './Header';
import styles from './Shell.module.css';

/** The frame of every page that needs a signed-in member. */
export function Shell() {
  const sessionKey = useSessionKey();
  const location = useLocation();
  if (!sessionKey) {
    return <Navigate to="/sign-in" replace state={{from: location}} />;
  }
  return <SignedInShell key={sessionKey} />;
}

function SignedInShell() {
  const profile = useQuery(profileQuery);
  const connectionState = useLiveUpdates();
  useEffect(() => {
    renewSession();
  }, []);

  return (
    <div className={styles.shell}>
      <Header profile={profile.data} connectionState={connectionState} />
      <main>
        {profile.data ? (
          <Outlet />
        ) : (
          <div className={styles.loading}>
            <Card>
              <QueryContent query={profile}>{() => null}</QueryContent>
            </Card>
          </div>
        )}
      </main>
      <ScrollRestoration />
    </div>
  );
}
