import type { PushLog, PushLogStatus } from '@/src/types/push';

export const SEND_PUSH_TIMEOUT_SECONDS = 540;
/** A log that still has the status `sending` at this age has outlived its function. */
export const PUSH_INTERRUPTED_AFTER_MS = (SEND_PUSH_TIMEOUT_SECONDS + 60) * 1000;

export function getPushLogId(restaurantId: string, requestId: string): string {
  return `${restaurantId}_${requestId}`;
}

/** The stored status becomes `interrupted` only at the next run of the status job. */
export function getPushLogStatus({ status, sentAt }: PushLog, now: Date): PushLogStatus {
  return status === 'sending' && now.getTime() - sentAt >= PUSH_INTERRUPTED_AFTER_MS
    ? 'interrupted'
    : status;
}
