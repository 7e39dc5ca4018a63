import i18next from 'i18next';
import {Linking} from 'react-native';
import {showToast} from './Toast';

/** Opens `url` in the app that handles it. A tablet, for one, has none for `tel:`. */
export async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(i18next.t('common.noAppForLink'), 'error');
  }
}
