import { setImmediate } from 'node:timers/promises';

import { noop } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';

import { createDeferred } from '@/test/support/deferred';
import { buildPushLog } from '@/test/support/push-builders';

import { deliverPush, MAX_CONCURRENT_BATCHES, TOKENS_PER_BATCH } from './deliver-push';

test('at most MAX_CONCURRENT_BATCHES batches are pending', async () => {
  const [streamEnd, gatewayResponse] = [createDeferred(), createDeferred()];
  async function* streamFollowers() {
    for (const index of range(TOKENS_PER_BATCH * (MAX_CONCURRENT_BATCHES + 1))) {
      yield { get: () => `token-${index}` };
    }
    streamEnd.resolve();
  }
  const send = jest.fn(() => gatewayResponse.promise);

  void deliverPush({ send }, { select: () => ({ stream: streamFollowers }) }, buildPushLog(), noop);
  await streamEnd.promise;
  await setImmediate();

  expect(send).toHaveBeenCalledTimes(MAX_CONCURRENT_BATCHES);
});
