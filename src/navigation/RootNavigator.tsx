import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useEffect, useMemo, useSyncExternalStore} from 'react';
import {useDevice, useSessionManager} from '../hooks';
import {UnreadableStoreScreen} from '../screens/Sync/UnreadableStoreScreen';
import {useColors, useColorSchemeName} from '../theme';
import {AppNavigator} from './AppNavigator';
import {AuthNavigator} from './AuthNavigator';
import {BackgroundTasks} from './BackgroundTasks';
import {APP_LINKING} from './linking';
import {SessionProvider} from './SessionProvider';

function useNavigationTheme(): Theme {
  const colors = useColors();
  const base = useColorSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({
      ...base,
      colors: {
        ...base.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
      },
    }),
    [base, colors],
  );
}

/** Shows the sign-in screens or the workspace, as the session's state decides. */
export function RootNavigator({defaultServerUrl}: {defaultServerUrl: string}) {
  const {splashScreen} = useDevice();
  const sessionManager = useSessionManager();
  const state = useSyncExternalStore(
    sessionManager.subscribe,
    sessionManager.getState,
  );
  const theme = useNavigationTheme();

  useEffect(() => {
    if (state.status !== 'starting') {
      splashScreen.hide();
    }
  }, [splashScreen, state.status]);

  switch (state.status) {
    case 'starting':
      return null;
    case 'unreadable':
      return <UnreadableStoreScreen error={state.error} />;
    case 'signedOut':
      return (
        <NavigationContainer theme={theme}>
          <AuthNavigator
            initialServerUrl={state.lastAccount?.serverUrl ?? defaultServerUrl}
            allowsHttp={defaultServerUrl.startsWith('http:')}
            lastEmail={state.lastAccount?.profile.email ?? ''}
            signOutReason={state.reason}
          />
        </NavigationContainer>
      );
    case 'signedIn':
      return (
        <SessionProvider session={state.session}>
          <NavigationContainer theme={theme} linking={APP_LINKING}>
            <AppNavigator />
            <BackgroundTasks />
          </NavigationContainer>
        </SessionProvider>
      );
  }
}
