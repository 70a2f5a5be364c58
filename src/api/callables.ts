import { httpsCallable } from 'firebase/functions';

import type { Callables } from '@/src/types/callables';

import type { AuthClient } from './client';
import { runRequest } from './request';

const LONG_RUNNING_NAMES: (keyof Callables)[] = ['readWorkbook', 'sendPush', 'deleteAccount'];

export async function callFunction<TName extends keyof Callables>(
  { functions, timeouts }: AuthClient,
  name: TName,
  request: Callables[TName]['request'],
): Promise<Callables[TName]['response']> {
  const callable = httpsCallable<typeof request, Callables[TName]['response']>(functions, name);
  const timeoutMs = LONG_RUNNING_NAMES.includes(name)
    ? timeouts.longRequestMs
    : timeouts.callableMs;
  const { data } = await runRequest(() => callable(request), timeoutMs);
  return data;
}
