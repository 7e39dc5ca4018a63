import BootSplash from 'react-native-bootsplash';
import type {SplashScreen} from '../system';

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({fade: true}),
};
