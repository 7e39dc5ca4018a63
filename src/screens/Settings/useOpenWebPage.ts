import {openLink} from '../../components';
import {useSession} from '../../hooks';

type WebPage = '' | 'team' | 'import-export';

/** Returns a function that opens a page of the web workspace in the phone's browser. */
export function useOpenWebPage(): (page: WebPage) => void {
  const {publicUrl} = useSession().account.profile;
  return page => openLink(`${publicUrl}/app/${page}`);
}
