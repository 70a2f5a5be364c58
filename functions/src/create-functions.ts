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
import { createPageHandler, type PageSettings } from './page/page-handler';
import type { PushSender } from './pushes/push-sender';
import { getPushStatus } from './pushes/push-status';
import { cancelScheduledPush, schedulePush, scheduleRequestSchema } from './pushes/schedule-push';
import { pushRequestSchema, sendPush } from './pushes/send-push';
import { sendScheduledPushes } from './pushes/send-scheduled-pushes';
import { readWorkbook, workbookRequestSchema } from './read-workbook';
import { recordFollowerCounts } from './record-follower-counts';
import { runStatusJob } from './status-job';
import { coordinatesSchema, findTimeZone } from './time-zone';

interface FunctionDependencies {
  /** This is null if `PUSH_GATEWAY_URL` is not set. */
  pushSender: PushSender | null;
  /** A function can read only the secrets that it declares, so this names those of `pushSender`. */
  pushSecretNames?: string[];
  pageSettings: PageSettings;
}

type FunctionName =
  | keyof Callables
  | 'uploadImage'
  | 'getImage'
  | 'getRestaurantPage'
  | 'recordFollowerCounts'
  | 'runStatusJob'
  | 'sendScheduledPushes'
  | 'deleteUnusedImages';

const LONG_RUNNING_OPTIONS = { memory: '512MiB', timeoutSeconds: 540 } as const;

export function createFunctions({
  pushSender,
  pushSecretNames = [],
  pageSettings,
}: FunctionDependencies): Record<FunctionName, HttpsFunction> {
  const app = initializeApp();
  const admin = { db: getFirestore(app), auth: getAuth(app) };
  const { db } = admin;

  return {
    createOwner: createCallable<'createOwner'>({
      schema: emptyRequestSchema,
      handleRequest: ({ uid }) => createOwner(admin, uid, new Date()),
    }),
    updateOwnerEmail: createCallable<'updateOwnerEmail'>({
      schema: emptyRequestSchema,
      handleRequest: ({ uid }) => updateOwnerEmail(admin, uid),
    }),
    resolveTimeZone: createCallable<'resolveTimeZone'>({
      options: { memory: '512MiB' },
      schema: coordinatesSchema,
      handleRequest: async (_caller, { lat, lng }) => ({ timeZone: findTimeZone(lat, lng) }),
    }),
    readWorkbook: createCallable<'readWorkbook'>({
      options: { memory: '512MiB', concurrency: 2 },
      schema: workbookRequestSchema,
      handleRequest: (_caller, { base64 }) => readWorkbook(Buffer.from(base64, 'base64')),
    }),
    getPushStatus: createCallable<'getPushStatus'>({
      schema: emptyRequestSchema,
      handleRequest: ({ uid }) => getPushStatus({ db, pushSender }, uid, new Date()),
    }),
    sendPush: createCallable<'sendPush'>({
      // `concurrency` is low because each call holds all tokens of its restaurant in memory.
      options: {
        memory: '512MiB',
        timeoutSeconds: SEND_PUSH_TIMEOUT_SECONDS,
        concurrency: 4,
        secrets: pushSecretNames,
      },
      schema: pushRequestSchema,
      handleRequest: ({ uid }, request) => sendPush({ db, pushSender }, uid, request, new Date()),
    }),
    schedulePush: createCallable<'schedulePush'>({
      schema: scheduleRequestSchema,
      handleRequest: ({ uid }, request) =>
        schedulePush({ db, pushSender }, uid, request, new Date()),
    }),

    cancelScheduledPush: createCallable<'cancelScheduledPush'>({
      schema: Joi.object({ requestId: documentIdSchema }),
      handleRequest: ({ uid }, { requestId }) => cancelScheduledPush(db, uid, requestId),
    }),

    // Cloud Scheduler starts no run while one is in progress, so `timeoutSeconds` is 240 to keep
    // the delay of any push within 5 minutes.
    sendScheduledPushes: onSchedule(
      {
        schedule: 'every 1 minutes',
        memory: '1GiB',
        timeoutSeconds: 240,
        secrets: pushSecretNames,
      },
      () => sendScheduledPushes({ db, pushSender }, new Date()),
    ),

    // `concurrency` is limited because each call holds up to `MAX_IMAGE_BYTES` in memory.
    uploadImage: onRequest({ memory: '512MiB', concurrency: 10 }, (request, response) =>
      handleUploadImage(admin, request, response),
    ),
    getImage: onRequest({ memory: '512MiB', concurrency: 20 }, (request, response) =>
      handleGetImage(db, request, response),
    ),
    getRestaurantPage: onRequest({ memory: '512MiB' }, createPageHandler(db, pageSettings)),

    recordFollowerCounts: onSchedule({ ...LONG_RUNNING_OPTIONS, schedule: 'every day 02:00' }, () =>
      recordFollowerCounts(db, new Date()),
    ),

    startAccountDeletion: createCallable<'startAccountDeletion'>({
      schema: emptyRequestSchema,
      handleRequest: (caller) => startAccountDeletion(db, caller, new Date()),
    }),
    deleteAccountImages: createCallable<'deleteAccountImages'>({
      options: LONG_RUNNING_OPTIONS,
      schema: Joi.object({ restaurantId: documentIdSchema }),
      handleRequest: (caller, { restaurantId }) =>
        deleteAccountImages(db, caller, restaurantId, new Date()),
    }),
    deleteAccount: createCallable<'deleteAccount'>({
      options: LONG_RUNNING_OPTIONS,
      schema: emptyRequestSchema,
      handleRequest: (caller) => deleteAccount(admin, caller, new Date()),
    }),
    runStatusJob: onSchedule({ ...LONG_RUNNING_OPTIONS, schedule: 'every 5 minutes' }, () =>
      runStatusJob(admin, new Date()),
    ),
    deleteUnusedImages: onSchedule({ ...LONG_RUNNING_OPTIONS, schedule: 'every day 03:00' }, () =>
      deleteUnusedImages(db, new Date()),
    ),
  };
}
