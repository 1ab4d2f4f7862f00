import { createContext, use, useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { ApiClient } from '@/api/client';
import { getSession, type Session } from '@/sync/session';
import { useServices } from './services';

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const session = getSession(useServices());

  useEffect(() => {
    void session.retain();
    const subscription = AppState.addEventListener('change', (appState) => {
      // Leaving the foreground also syncs, because the timers that delay uploads stop there.
      if (appState !== 'inactive') void session.store.getState().account?.syncNow();
    });
    return () => {
      subscription.remove();
      void session.release();
    };
  }, [session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSessionContext(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('Session hooks must be called inside <SessionProvider>');
  return session;
}

export function useSession() {
  const { store, signIn, signOut, deleteAccount, createDownloadRequest } = useSessionContext();
  const { status, expiredSession } = useStore(store);
  return { status, expiredSession, signIn, signOut, deleteAccount, createDownloadRequest };
}

/** Returns the API client, which adds the token, a timeout and the handling of a 401. */
export function useApi(): ApiClient {
  return useSessionContext().api;
}
