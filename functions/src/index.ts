import { defineSecret } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { createGatewayPushSender } from './pushes/gateway-push-sender';

const gatewaySecret = defineSecret('PUSH_GATEWAY_SECRET');
const gatewayUrl = process.env.PUSH_GATEWAY_URL;

const pushSender = gatewayUrl
  ? createGatewayPushSender({ url: gatewayUrl, getSecret: () => gatewaySecret.value() })
  : null;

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
  startAccountDeletion,
  deleteAccountImages,
  deleteAccount,
  runStatusJob,
  deleteUnusedImages,
} = createFunctions({ pushSender, pushSecretNames: [gatewaySecret.name] });
