import {
  HttpsError,
  onCall,
  type CallableOptions,
  type HttpsFunction,
} from 'firebase-functions/https';
import Joi from 'joi';

import type { Callables } from '@/src/types/callables';
import type { Instant } from '@/src/types/time';

import { assertPasswordSignIn } from './accounts/owner-guards';

export interface Caller {
  uid: string;
  signedInAt: Instant;
}

interface CallableDefinition<TName extends keyof Callables> {
  options?: CallableOptions;
  schema: Joi.Schema;
  handleRequest(
    caller: Caller,
    request: Callables[TName]['request'],
  ): Promise<Callables[TName]['response']>;
}

export const emptyRequestSchema = Joi.valid(null);

/** Excludes slashes and Firestore's reserved names, so an id cannot alter a document path. */
export const documentIdSchema = Joi.string().pattern(/^[A-Za-z0-9][\w-]{0,127}$/, 'document id');

export function isDocumentId(text: string): boolean {
  return !documentIdSchema.validate(text).error;
}

/** Creates a callable that requires a password sign-in and a payload that matches `schema`. */
export function createCallable<TName extends keyof Callables>({
  options = {},
  schema,
  handleRequest,
}: CallableDefinition<TName>): HttpsFunction {
  return onCall(options, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
    assertPasswordSignIn(auth.token);
    const { value, error } = schema.validate(data, { presence: 'required' });
    if (error) throw new HttpsError('invalid-argument', error.message);
    return handleRequest({ uid: auth.uid, signedInAt: auth.token.auth_time * 1000 }, value);
  });
}
