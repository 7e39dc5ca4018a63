import {base64} from '@scure/base';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import {getSecretName} from '../../core/account';
import type {WorkspaceKey} from '../../domain/lockbox';
import {useDevice, useSession} from '../../hooks';

const QUERY_KEY = ['storedWorkspaceKey'];

/** Reads the workspace key from this phone's keystore. */
export function useStoredKey(): UseQueryResult<WorkspaceKey | null> {
  const {keystore} = useDevice();
  const {account} = useSession();
  return useQuery({
    queryKey: QUERY_KEY,
    staleTime: Infinity,
    async queryFn() {
      const secret = await keystore.getSecret(
        getSecretName(account, 'lockbox'),
      );
      const [id, encodedBytes] = secret?.split(':') ?? [];
      return id && encodedBytes
        ? {id, bytes: base64.decode(encodedBytes)}
        : null;
    },
  });
}

/** Returns a function that stores the workspace key, or erases it when given null. */
export function useStoreKey(): (key: WorkspaceKey | null) => Promise<void> {
  const {keystore} = useDevice();
  const {account, queryClient} = useSession();
  return useCallback(
    async key => {
      const name = getSecretName(account, 'lockbox');
      await (key
        ? keystore.setSecret(name, `${key.id}:${base64.encode(key.bytes)}`)
        : keystore.removeSecret(name));
      queryClient.setQueryData(QUERY_KEY, key);
    },
    [account, keystore, queryClient],
  );
}
