import { inRange } from 'es-toolkit/math';
import Joi from 'joi';

import { getErrorCode } from '@/src/lib/errors';
import type { PushResult } from '@/src/types/push';

import { PushRejectedError, type PushSender } from './push-sender';

interface GatewayOptions {
  url: string;
  /** This is a function because a secret's value is not available while the module loads. */
  getSecret(): string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10_000;

/** Matches the codes of DNS, TCP and TLS errors that occur before a request is sent. */
const CONNECT_ERROR_PATTERN =
  /^(ENOTFOUND|EAI_AGAIN|ECONNREFUSED|EHOSTUNREACH|ENETUNREACH|UND_ERR_CONNECT_TIMEOUT)$|CERT/;

const countSchema = Joi.number().strict().integer().min(0).required();
const responseSchema = Joi.object<PushResult>({ sent: countSchema, failed: countSchema }).unknown();

export function createGatewayPushSender({
  url,
  getSecret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: GatewayOptions): PushSender {
  return {
    async send(tokens, title, body, source) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${getSecret()}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ tokens, title, body, source }),
        // Following a redirect would forward `tokens` to another address.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      }).catch((error: Error) => {
        const code = getErrorCode(error.cause);
        throw CONNECT_ERROR_PATTERN.test(code)
          ? new PushRejectedError(`Connecting to PUSH_GATEWAY_URL failed with ${code}.`)
          : error;
      });
      if (!response.ok) {
        const message = `POST PUSH_GATEWAY_URL returned HTTP ${response.status}.`;
        const isRejected = inRange(response.status, 400, 500) || response.status === 503;
        throw isRejected ? new PushRejectedError(message) : new Error(message);
      }

      const { sent, failed } = await responseSchema.validateAsync(await response.json());
      if (sent + failed !== tokens.length) {
        throw new Error(
          `sent (${sent}) + failed (${failed}) must equal tokens.length (${tokens.length}).`,
        );
      }
      return { sent, failed };
    },
  };
}
