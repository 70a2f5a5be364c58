import { formatCount } from '@/src/lib/text';
import type { PushLog } from '@/src/types/push';

import { getPushLogStatus } from './push-log';

/** For example "245 sent, 3 failed". */
export function summarizeDelivery(log: PushLog, now: Date): string {
  const status = getPushLogStatus(log, now);
  const sentText = `${log.sentCount.toLocaleString('en')} sent`;
  if (status === 'rejected') return 'not sent, because the push service was unavailable';
  if (status === 'sending') return `${sentText} so far`;
  if (status === 'interrupted') return `interrupted, at least ${sentText}`;
  const failedText = `${log.failedCount.toLocaleString('en')} ${log.unconfirmedCount > 0 ? 'failed or unconfirmed' : 'failed'}`;
  return log.failedCount > 0 ? `${sentText}, ${failedText}` : sentText;
}

export function describeDelivery(log: PushLog, now: Date): { title: string; message: string } {
  const status = getPushLogStatus(log, now);
  const { sentCount, failedCount, unconfirmedCount } = log;
  if (status === 'sending') {
    return {
      title: 'Sending…',
      message: 'You can leave this screen. The result will be in your push history.',
    };
  }
  if (status === 'rejected') {
    return {
      title: 'Push not sent',
      message:
        'The push service is unavailable, and nobody got it. It does not count toward your limit.',
    };
  }
  if (status === 'interrupted') {
    return {
      title: 'Sending was interrupted',
      message: `It reached at least ${formatCount(sentCount, 'follower')}, and may have reached more.`,
    };
  }

  const title = sentCount > 0 ? `Sent to ${formatCount(sentCount, 'follower')}` : undefined;
  if (unconfirmedCount > 0) {
    return {
      title: title ?? 'Delivery not confirmed',
      message: `The push service did not answer for ${formatCount(unconfirmedCount, 'follower')}. It may have arrived for them.`,
    };
  }
  if (!title) {
    return {
      title: 'Push not delivered',
      message: 'No follower could be reached. Your promotion is still published.',
    };
  }
  return {
    title,
    message:
      failedCount > 0
        ? 'The others may have turned off notifications or removed the app.'
        : 'It went to everyone who follows you.',
  };
}
