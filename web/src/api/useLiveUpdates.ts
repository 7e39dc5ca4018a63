import {useEffect, useState} from 'react';
import {io} from 'socket.io-client';
import {queryClient} from './queryClient';

const LIVE_QUERY_KEYS = ['board', 'invitations', 'members', 'profile'];

/** Refetches the visible data when the workspace changes. Returns whether the socket is open. */
export function useLiveUpdates(token: string): boolean {
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => {
    const socket = io({transports: ['websocket'], auth: {token}});
    const refresh = () =>
      LIVE_QUERY_KEYS.forEach(key =>
        queryClient.invalidateQueries({queryKey: [key]}),
      );
    socket.onAny(refresh);
    socket.on('connect', () => {
      setIsConnected(true);
      refresh();
    });
    socket.on('disconnect', () => {
      setIsConnected(false);
      refresh();
    });
    return () => {
      socket.off().disconnect();
    };
  }, [token]);
  return isConnected;
}
