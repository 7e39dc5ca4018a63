import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmProvider} from './src/components/ConfirmProvider';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {ToastHost} from './src/components/Toast';
import {PreferencesProvider} from './src/core/PreferencesProvider';
import {SessionManager} from './src/core/SessionManager';
import type {DeviceServices} from './src/device/DeviceServices';
import {DeviceContext} from './src/hooks/useDevice';
import {SessionManagerContext} from './src/hooks/useSession';
import {RootNavigator} from './src/navigation/RootNavigator';

export interface AppProps {
  device: DeviceServices;
  /** The server address that sign-in offers until the user sets another. It may be empty. */
  defaultServerUrl: string;
}

export function App({device, defaultServerUrl}: AppProps) {
  const [sessionManager] = useState(() => new SessionManager(device));

  useEffect(() => {
    // An app that was killed can have left a decrypted document behind.
    device.files.clearTemporaryFiles();
    sessionManager.restoreSession();
    return () => sessionManager.close();
  }, [device, sessionManager]);

  return (
    <DeviceContext value={device}>
      <SessionManagerContext value={sessionManager}>
        <PreferencesProvider>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar barStyle="light-content" />
                <ErrorBoundary
                  onError={error => device.crashReporter.reportError(error)}>
                  <ConfirmProvider>
                    <RootNavigator defaultServerUrl={defaultServerUrl} />
                  </ConfirmProvider>
                </ErrorBoundary>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PreferencesProvider>
      </SessionManagerContext>
    </DeviceContext>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
