import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../system';

// NetInfo would otherwise poll a third-party host, which says nothing about the Kitcall server.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkMonitor = {
  onChange: handler => NetInfo.addEventListener(() => handler()),
};
