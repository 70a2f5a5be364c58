import { defineSecret, projectID } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import type { PageSettings } from './page/page-handler';
import { createGatewayPushSender } from './pushes/gateway-push-sender';

const gatewaySecret = defineSecret('PUSH_GATEWAY_SECRET');
const gatewayUrl = process.env.PUSH_GATEWAY_URL;

const pushSender = gatewayUrl
  ? createGatewayPushSender({ url: gatewayUrl, getSecret: () => gatewaySecret.value() })
  : null;

const pageSettings: PageSettings = {
  getFunctionsUrl: () => `https://us-central1-${projectID.value()}.cloudfunctions.net`,
  pageBaseUrl: process.env.PAGE_BASE_URL,
  dinerAppUrl: process.env.DINER_APP_URL,
};

export const {
  createOwner,
  updateOwnerEmail,
  resolveTimeZone,
  readWorkbook,
  getPushStatus,
  sendPush,
  schedulePush,
  cancelScheduledPush,
  sendScheduledPushes,
  uploadImage,
  getImage,
  getRestaurantPage,
  recordFollowerCounts,
  startAccountDeletion,
  deleteAccountImages,
  deleteAccount,
  runStatusJob,
  deleteUnusedImages,
} = createFunctions({ pushSender, pushSecretNames: [gatewaySecret.name], pageSettings });
