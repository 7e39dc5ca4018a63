import {Linking} from 'react-native';
import {showErrorToast} from '../../components';
import {useSession} from '../../hooks';

/** Returns a function that opens a page of the web workspace in the phone's browser. */
export function useOpenWebPage(): (
  page: '' | 'team' | 'import-export',
) => Promise<void> {
  const {publicUrl} = useSession().account.profile;
  return async page => {
    try {
      await Linking.openURL(`${publicUrl}/app/${page}`);
    } catch (error) {
      showErrorToast(error);
    }
  };
}
