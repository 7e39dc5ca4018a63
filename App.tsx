import {Text} from 'react-native';
import type {DeviceServices} from './src/device/DeviceServices';

export interface AppProps {
  device: DeviceServices;
  /** The server address that sign-in offers until the user sets another. */
  defaultServerUrl: string;
}

export function App({defaultServerUrl}: AppProps) {
  return <Text>Kitcall {defaultServerUrl}</Text>;
}
