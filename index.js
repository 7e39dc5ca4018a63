import {AppRegistry, Platform} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import releaseSettings from './release-settings.json';
import {startCrashReporting} from './src/device/native/crashReporter';
import {listenForNotificationPresses} from './src/device/native/localNotifications';
import {nativeDevice} from './src/device/native/nativeDevice';

// The Android emulator reaches the development machine at 10.0.2.2.
const settings = __DEV__
  ? {
      serverUrl: Platform.select({
        android: 'http://10.0.2.2:8000',
        ios: 'http://localhost:8000',
      }),
      sentryDsn: '',
    }
  : releaseSettings;

function Root() {
  return <App device={nativeDevice} defaultServerUrl={settings.serverUrl} />;
}

startCrashReporting(settings.sentryDsn);
listenForNotificationPresses();
AppRegistry.registerComponent(appName, () => Root);
