import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { createSessionStore, type SessionState } from '@/src/storage/session-store';

import { createConnectionStore, type ConnectionState } from './connection-store';
import { createFeedbackStore, type FeedbackActions, type FeedbackState } from './feedback-store';
import { createQueryClient } from './query-client';
import { useRequiredContext } from './required-context';
import { useServices } from './services-provider';

interface Stores {
  sessionStore: StoreApi<SessionState>;
  connectionStore: StoreApi<ConnectionState>;
  feedbackStore: StoreApi<FeedbackState>;
}

const StoresContext = createContext<Stores | null>(null);

/** Holds the state that exists whether or not an owner is signed in. */
export function StateProvider({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = useServices();
  const [stores] = useState(() => ({
    sessionStore: createSessionStore(),
    connectionStore: createConnectionStore(),
    feedbackStore: createFeedbackStore(),
  }));
  const [queryClient] = useState(() =>
    createQueryClient(stores.connectionStore, stores.feedbackStore.getState(), crashReporter),
  );

  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StoresContext>
  );
}

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSessionAccount(): SessionState['account'] {
  return useStore(useStores().sessionStore, (state) => state.account);
}

export function useIsOffline(): boolean {
  return useStore(
    useStores().connectionStore,
    (state) => state.isDeviceOffline || state.isServerUnreachable,
  );
}

export function useFeedback(): FeedbackActions {
  return useStores().feedbackStore.getInitialState();
}
