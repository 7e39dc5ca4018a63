import {useSyncExternalStore} from 'react';
import {queryClient} from './queryClient';

const TOKEN_KEY = 'kitcall.accessToken';

const sessionEvents = new EventTarget();
let sessionNumber = 1;

export function getToken(): string {
  return localStorage.getItem(TOKEN_KEY) ?? '';
}

/** Replaces the token of the current session, as after a renewal. */
export function setToken(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
}

export function startSession(token: string): void {
  // The removal tells other tabs that this is not a renewal.
  localStorage.removeItem(TOKEN_KEY);
  setToken(token);
  handleSessionChange();
}

export function endSession(): void {
  localStorage.removeItem(TOKEN_KEY);
  handleSessionChange();
}

/** Returns a key that changes with each sign-in, or null while nobody is signed in. */
export function useSessionKey(): number | null {
  return useSyncExternalStore(subscribeToSession, () =>
    getToken() ? sessionNumber : null,
  );
}

function handleSessionChange(): void {
  sessionNumber += 1;
  queryClient.clear();
  sessionEvents.dispatchEvent(new Event('change'));
}

function subscribeToSession(listener: () => void): () => void {
  sessionEvents.addEventListener('change', listener);
  return () => sessionEvents.removeEventListener('change', listener);
}

// A sign-in or sign-out in another tab applies to this one too.
window.addEventListener('storage', ({key, oldValue, newValue}) => {
  if (key === TOKEN_KEY && !(oldValue && newValue)) {
    handleSessionChange();
  }
});
