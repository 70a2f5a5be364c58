import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { getErrorMessage, UNEXPECTED_ERROR_MESSAGE } from '@/src/lib/error-messages';
import { ConnectionError } from '@/src/lib/errors';
import type { ConnectionState } from '@/src/storage/connection-store';
import type { FeedbackActions } from '@/src/storage/feedback-store';

/** A failed mutation shows a toast, unless its `meta` has `showsErrorInline`. */
export function createQueryClient(
  connectionStore: StoreApi<ConnectionState>,
  { showToast }: FeedbackActions,
): QueryClient {
  function recordConnectionLoss(error: Error): void {
    if (error instanceof ConnectionError) connectionStore.setState({ isServerUnreachable: true });
  }

  return new QueryClient({
    // The default networkMode would pause a mutation while offline and run it on reconnection.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, structuralSharing: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: recordConnectionLoss }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _onMutateResult, mutation) => {
        recordConnectionLoss(error);
        const message = getErrorMessage(error);
        if (message === UNEXPECTED_ERROR_MESSAGE) console.error(error);
        if (!mutation.meta?.showsErrorInline) showToast(message);
      },
    }),
  });
}
