import { spawn } from 'node:child_process';

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { deleteUnusedImages } from '@/functions/src/images/delete-images';
import { sendScheduledPushes } from '@/functions/src/pushes/send-scheduled-pushes';
import { recordFollowerCounts } from '@/functions/src/record-follower-counts';
import { runStatusJob } from '@/functions/src/status-job';

import { loggingPushSender } from './functions/logging-push-sender';
import { seedDemoRestaurant } from './seed/seed';
import { DEMO_LOGIN, DEMO_PROJECT_ID } from './settings';

// Runs under `firebase emulators:exec`, which stops the emulators when this process exits.

// Neither the Admin SDK nor Expo needs an account or the internet here.
Object.assign(process.env, { METADATA_SERVER_DETECTION: 'none', EXPO_OFFLINE: '1' });

/** The Functions emulator does not run scheduled functions, so this process runs them on timers. */
function scheduleJob(runJob: (now: Date) => Promise<void>, intervalMs: number): void {
  setInterval(() => runJob(new Date()).catch(console.error), intervalMs);
}

/** `hostType` is the value of `expo start --host`: `localhost` or `lan`. */
async function serveApp(hostType = 'localhost'): Promise<void> {
  const app = initializeApp({ projectId: DEMO_PROJECT_ID });
  const admin = { db: getFirestore(app), auth: getAuth(app) };
  await seedDemoRestaurant(admin, new Date());

  scheduleJob((now) => runStatusJob(admin, now), millisecondsInMinute);
  scheduleJob(
    (now) => sendScheduledPushes({ db: admin.db, pushSender: loggingPushSender }, now),
    millisecondsInMinute,
  );
  scheduleJob((now) => recordFollowerCounts(admin.db, now), millisecondsInDay);
  scheduleJob((now) => deleteUnusedImages(admin.db, now), millisecondsInDay);

  console.log(`\nTest login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`);
  console.log('Browser preview: http://localhost:8081\n');
  const expo = spawn(`expo start dev --dev-client --host ${hostType}`, {
    shell: true,
    stdio: 'inherit',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

void serveApp(process.argv[2]);
