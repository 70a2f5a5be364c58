import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import Joi from 'joi';

import { SEND_PUSH_TIMEOUT_SECONDS } from '@/src/lib/pushes/push-log';
import type { Callables } from '@/src/types/callables';

import { createOwner } from './accounts/create-owner';
import {
  deleteAccount,
  deleteAccountImages,
  startAccountDeletion,
} from './accounts/delete-account';
import { updateOwnerEmail } from './accounts/update-owner-email';
import { createCallable, documentIdSchema, emptyRequestSchema } from './callable';
import { deleteUnusedImages } from './images/delete-images';
import { handleGetImage } from './images/get-image';
import { handleUploadImage } from './images/upload-image';
import type { PushSender } from './pushes/push-sender';
import { getPushStatus } from './pushes/push-status';
import { pushRequestSchema, sendPush } from './pushes/send-push';
import { runStatusJob } from './status-job';
import { coordinatesSchema, findTimeZone } from './time-zone';

interface FunctionDependencies {
  /** Null if no gateway is configured. */
  pushSender: PushSender | null;
  /** The secrets that `pushSender` reads. */
  pushSecretNames?: string[];
}

type FunctionName =
  keyof Callables | 'uploadImage' | 'getImage' | 'runStatusJob' | 'deleteUnusedImages';

const LONG_RUNNING = { memory: '512MiB', timeoutSeconds: 540 } as const;

export function createFunctions({
  pushSender,
  pushSecretNames = [],
}: FunctionDependencies): Record<FunctionName, HttpsFunction> {
  const app = initializeApp();
  const admin = { db: getFirestore(app), auth: getAuth(app) };
  const { db } = admin;

  return {
    createOwner: createCallable<'createOwner'>({
      schema: emptyRequestSchema,
      handle: ({ uid }) => createOwner(admin, uid, new Date()),
    }),
    updateOwnerEmail: createCallable<'updateOwnerEmail'>({
      schema: emptyRequestSchema,
      handle: ({ uid }) => updateOwnerEmail(admin, uid),
    }),
    resolveTimeZone: createCallable<'resolveTimeZone'>({
      options: { memory: '512MiB' },
      schema: coordinatesSchema,
      handle: async (_caller, { lat, lng }) => ({ timeZone: findTimeZone(lat, lng) }),
    }),
    getPushStatus: createCallable<'getPushStatus'>({
      schema: emptyRequestSchema,
      handle: ({ uid }) => getPushStatus({ db, pushSender }, uid, new Date()),
    }),
    sendPush: createCallable<'sendPush'>({
      // Each call holds its restaurant's tokens in memory.
      options: {
        memory: '512MiB',
        timeoutSeconds: SEND_PUSH_TIMEOUT_SECONDS,
        concurrency: 4,
        secrets: pushSecretNames,
      },
      schema: pushRequestSchema,
      handle: ({ uid }, request) => sendPush({ db, pushSender }, uid, request, new Date()),
    }),
    // Each call holds up to 10 MB in memory.
    uploadImage: onRequest({ memory: '512MiB', concurrency: 10 }, (request, response) =>
      handleUploadImage(admin, request, response),
    ),
    getImage: onRequest({ memory: '512MiB', concurrency: 20 }, (request, response) =>
      handleGetImage(db, request, response),
    ),
    startAccountDeletion: createCallable<'startAccountDeletion'>({
      schema: emptyRequestSchema,
      handle: (caller) => startAccountDeletion(db, caller, new Date()),
    }),
    deleteAccountImages: createCallable<'deleteAccountImages'>({
      options: LONG_RUNNING,
      schema: Joi.object({ restaurantId: documentIdSchema }),
      handle: (caller, { restaurantId }) =>
        deleteAccountImages(db, caller, restaurantId, new Date()),
    }),
    deleteAccount: createCallable<'deleteAccount'>({
      options: LONG_RUNNING,
      schema: emptyRequestSchema,
      handle: (caller) => deleteAccount(admin, caller, new Date()),
    }),
    runStatusJob: onSchedule({ ...LONG_RUNNING, schedule: 'every 5 minutes' }, () =>
      runStatusJob(admin, new Date()),
    ),
    deleteUnusedImages: onSchedule({ ...LONG_RUNNING, schedule: 'every day 03:00' }, () =>
      deleteUnusedImages(db, new Date()),
    ),
  };
}
