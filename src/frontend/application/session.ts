import { useSyncExternalStore } from 'react';
import type { CallAnswer } from '@/contract';
import { provideCredentials } from '@/frontend/services/api';
import { openOfflineCache } from './offlineCache';
import { queryClient, setCached } from './queries';
import {
  NO_SESSION,
  sessionReducer,
  type Session,
  type SessionEvent,
  type SessionState,
} from './sessionReducer';
import { discardSession, loadSession, saveSession } from './sessionVault';

// Outside React, because the background task runs with no screen.
let state = NO_SESSION;
let eraseCache: (() => void) | undefined;
const listeners = new Set<() => void>();

function dispatch(event: SessionEvent): void {
  const before = state;
  state = sessionReducer(state, event);
  if (state === before) return;
  if (before.session) discardSession(before.session);
  eraseCache?.();
  eraseCache = state.session ? openOfflineCache(state.session) : undefined;
  listeners.forEach((listener) => listener());
}

export const currentSession = (): Session | null => state.session;

function onSessionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSession = (): SessionState => useSyncExternalStore(onSessionChange, () => state);

/** Takes the answer of signing in, signing up or resetting a password. */
export function startSession({ token, user }: CallAnswer<'signIn'>, stay = false): void {
  const session = { token, userId: user.id, stay };
  dispatch({ type: 'started', session });
  saveSession(session);
  setCached('me', user);
}

export const endSession = (): void => dispatch({ type: 'signedOut' });

/** Synchronous, so that the first frame is already the right screen. */
export function restoreSession(): void {
  provideCredentials({
    token: () => state.session?.token,
    onRefusal({ code }, token) {
      if (code === 'unauthenticated') dispatch({ type: 'rejected', token });
      if (code === 'forbidden') void queryClient.invalidateQueries({ queryKey: ['me'] });
    },
  });
  const session = state.session ? undefined : loadSession();
  if (session) dispatch({ type: 'started', session });
}
