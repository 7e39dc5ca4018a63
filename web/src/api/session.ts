import {useSyncExternalStore} from 'react';
import {queryClient} from './queryClient';

const TOKEN_KEY = 'kitcall.accessToken';

const sessionEvents = new EventTarget();

export function getToken(): string | null {
  return localStorage.getItem(TOKEN_KEY);
}

export function startSession(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
  handleSessionChange();
}

export function endSession(): void {
  localStorage.removeItem(TOKEN_KEY);
  handleSessionChange();
}

export function useToken(): string | null {
  return useSyncExternalStore(subscribeToSession, getToken);
}

function handleSessionChange(): void {
  queryClient.clear();
  sessionEvents.dispatchEvent(new Event('change'));
}

function subscribeToSession(listener: () => void): () => void {
  sessionEvents.addEventListener('change', listener);
  return () => sessionEvents.removeEventListener('change', listener);
}

// A sign-in or sign-out in another tab applies to this one too.
window.addEventListener('storage', event => {
  if (event.key === TOKEN_KEY) {
    handleSessionChange();
  }
});
