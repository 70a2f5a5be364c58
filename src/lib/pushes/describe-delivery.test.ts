import { buildPushLog } from '@/test/support/push-builders';
import { MINUTE_MS } from '@/test/support/time';

import { describeDelivery } from './describe-delivery';

const now = new Date();

test('a push whose batch timed out may have arrived', () => {
  const log = buildPushLog({ sentCount: 0, failedCount: 5, unconfirmedCount: 5 });

  expect(describeDelivery(log, now).message).toContain('may have arrived');
});

test('a log that is still sending after the function timeout is interrupted', () => {
  const log = buildPushLog({ status: 'sending', sentAt: now.getTime() - 10 * MINUTE_MS });

  expect(describeDelivery(log, now).title).toBe('Sending was interrupted');
});
