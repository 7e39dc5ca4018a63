import {useLocation} from 'react-router';

/** Returns the token of a mailed link, which is in the URL's fragment. */
export function useLinkToken(): string {
  return new URLSearchParams(useLocation().hash.slice(1)).get('token') ?? '';
}
