import Joi from 'joi';

import { MAX_LENGTH } from '@/src/lib/limits';
import { createTextSchema } from '@/src/lib/validation';
import type { PushMessage } from '@/src/types/push';

export const pushMessageSchema = Joi.object<PushMessage>({
  title: createTextSchema(MAX_LENGTH.pushTitle, 'Enter a title'),
  body: createTextSchema(MAX_LENGTH.pushBody, 'Enter a message'),
});
