import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactNode, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {Provider as StoreProvider} from 'react-redux';
import type {Session} from '../core/Session';
import {NowContext} from '../hooks/useNow';
import {SessionContext} from '../hooks/useSession';

const CLOCK_INTERVAL_MS = 60_000;

export function SessionProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setNow(Date.now());
        session.reconnect();
      }
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [session]);

  return (
    <SessionContext value={session}>
      <StoreProvider store={session.store}>
        <QueryClientProvider client={session.queryClient}>
          <NowContext value={now}>{children}</NowContext>
        </QueryClientProvider>
      </StoreProvider>
    </SessionContext>
  );
}
