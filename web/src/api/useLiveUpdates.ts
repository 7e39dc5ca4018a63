import type {Query} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {RealtimeConnection} from '../../../src/services/RealtimeConnection';
import {coalesceRuns} from '../../../src/utils/coalesceRuns';
import {delay} from '../utils/delay';
import {queryClient} from './queryClient';
import {getToken} from './session';

const LIVE_EVENT_PATTERN = /^(item|checkout|crew|member|workspace)\./;
const LIVE_QUERY_NAMES: unknown[] = [
  'board',
  'invitations',
  'members',
  'outsideCrew',
  'profile',
];
const MIN_REFRESH_INTERVAL_MS = 500;
// This catches a lost event, and an item that becomes overdue.
const POLL_INTERVAL_MS = 60_000;

function isLiveQuery({queryKey}: Query): boolean {
  return LIVE_QUERY_NAMES.includes(queryKey[0]);
}

/** A burst of events causes one refetch per interval, and always one after the last event. */
const refreshQueries = coalesceRuns(async () => {
  // A request that is under way may have been answered before the change, so it finishes first.
  await queryClient.refetchQueries(
    {predicate: isLiveQuery, fetchStatus: 'fetching'},
    {cancelRefetch: false},
  );
  await queryClient.invalidateQueries({predicate: isLiveQuery});
  await delay(MIN_REFRESH_INTERVAL_MS);
});

export type ConnectionState = 'connecting' | 'live' | 'offline';

/** Refetches the visible data when the workspace changes. */
export function useLiveUpdates(): ConnectionState {
  const [state, setState] = useState<ConnectionState>('connecting');
  useEffect(() => {
    const connection = new RealtimeConnection(window.location.origin, getToken);
    connection.onEvent(
      name => LIVE_EVENT_PATTERN.test(name) && refreshQueries(),
    );
    connection.onConnectionChange(isConnected => {
      setState(isConnected ? 'live' : 'offline');
      // The server also disconnects on a role change or a removal, which this refetch reveals.
      refreshQueries();
    });
    connection.open();
    const timer = setInterval(refreshQueries, POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      connection.close();
    };
  }, []);
  return state;
}
