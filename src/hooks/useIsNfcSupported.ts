import {useQuery} from '@tanstack/react-query';
import {useDevice} from './useDevice';

/** Every NFC entry is hidden unless this is true. */
export function useIsNfcSupported(): boolean {
  const {nfc} = useDevice();
  const query = useQuery({
    queryKey: ['isNfcSupported'],
    queryFn: () => nfc.isSupported(),
    staleTime: Infinity,
  });
  return query.data ?? false;
}
