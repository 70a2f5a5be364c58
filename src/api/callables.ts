import { httpsCallable, type Functions } from 'firebase/functions';

import type { Callables } from '@/src/types/callables';

import { LONG_REQUEST_TIMEOUT_MS, runRequest } from './request';

/** Allows for a function's cold start. */
const CALL_TIMEOUT_MS = 20_000;
const LONG_RUNNING_NAMES: (keyof Callables)[] = ['sendPush', 'deleteAccount'];

export async function callFunction<TName extends keyof Callables>(
  functions: Functions,
  name: TName,
  request: Callables[TName]['request'],
): Promise<Callables[TName]['response']> {
  const callable = httpsCallable<typeof request, Callables[TName]['response']>(functions, name);
  const timeoutMs = LONG_RUNNING_NAMES.includes(name) ? LONG_REQUEST_TIMEOUT_MS : CALL_TIMEOUT_MS;
  const { data } = await runRequest(() => callable(request), timeoutMs);
  return data;
}
