import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { getErrorMessage, isUnexpectedError } from '@/src/lib/error-messages';
import { ConnectionError } from '@/src/lib/errors';
import type { CrashReporter } from '@/src/services/crash-reporter';

import type { ConnectionState } from './connection-store';
import type { FeedbackActions } from './feedback-store';

/**
 * A failed mutation shows a toast unless `meta.showsErrorInline` is set. An unexpected error goes
 * to `crashReporter` unless `meta.isErrorExpected` is set.
 */
export function createQueryClient(
  connectionStore: StoreApi<ConnectionState>,
  { showToast }: FeedbackActions,
  crashReporter: CrashReporter,
): QueryClient {
  function handleError(error: Error, meta: Record<string, unknown> | undefined): void {
    if (isUnexpectedError(error) && !meta?.isErrorExpected) crashReporter.reportError(error);
    if (error instanceof ConnectionError) connectionStore.setState({ isServerUnreachable: true });
  }

  return new QueryClient({
    // The default networkMode would pause a mutation while offline and run it on reconnection.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0, structuralSharing: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: (error, query) => handleError(error, query.meta) }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _onMutateResult, mutation) => {
        handleError(error, mutation.meta);
        if (!mutation.meta?.showsErrorInline) showToast(getErrorMessage(error));
      },
    }),
  });
}
