import Joi from 'joi';

import type { PushResult } from '@/src/types/push';

import type { PushSender } from './push-sender';

interface GatewayOptions {
  url: string;
  /** A function, because a secret is readable only while a function that declares it runs. */
  getSecret(): string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10_000;

const countSchema = Joi.number().strict().integer().min(0).required();
const replySchema = Joi.object<PushResult>({ sent: countSchema, failed: countSchema }).unknown();

export function createGatewayPushSender({
  url,
  getSecret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: GatewayOptions): PushSender {
  return {
    async send(tokens, title, body) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${getSecret()}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ tokens, title, body }),
        redirect: 'error', // A redirect would forward the tokens to another address.
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`The gateway answered with status ${response.status}.`);

      const { sent, failed } = await replySchema.validateAsync(await response.json());
      if (sent + failed !== tokens.length) {
        throw new Error(
          `The gateway reported ${sent + failed} results for ${tokens.length} tokens.`,
        );
      }
      return { sent, failed };
    },
  };
}
