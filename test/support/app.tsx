import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { Linking } from 'react-native';

import { connectEmulators, EMULATOR_APP_OPTIONS } from '@/dev/emulators';
import { createFakeMediaStore } from '@/dev/fakes/fake-media-store';
import { fakePlaceSearch } from '@/dev/fakes/fake-place-search';
import { TextDateTimePicker } from '@/dev/fakes/text-date-time-picker';
import { DEMO_PRIVACY_POLICY_URL } from '@/dev/settings';
import { AppRoot } from '@/src/components/app-root';
import { createFirebaseServices } from '@/src/services/firebase';

import { createTestTimeouts, EMULATOR_HOST, EMULATOR_PORTS, FUNCTIONS_URL } from './client';
import { createFakeNetworkMonitor } from './fake-network-monitor';
import { backend } from './shared-backend';

const FIREBASE_APP_NAME = 'phone';

// All routes are loaded before any test, because Babel can block long enough for connections to
// time out.
const routes = getMockContext('./app');
for (const routePath of routes.keys()) routes(routePath);

let rootElement;

/**
 * Unmounts the app and deletes its Firebase app, but keeps AsyncStorage, as a process exit does.
 */
export async function killApp() {
  const app = getApps().find(({ name }) => name === FIREBASE_APP_NAME);
  if (!app) return;
  if (!screen.isDetached) {
    // expo-router queues navigation in a module variable, which would reach the next launch unless
    // this render flushed it.
    screen.rerender(rootElement);
    screen.unmount();
  }
  await deleteApp(app);
}

afterEach(killApp);

/**
 * Renders the real routes against the emulators. `route` is opened as a deep link, `account` is
 * signed in beforehand, and the other options replace services.
 */
export async function launchApp({
  route = '/',
  account,
  ports = EMULATOR_PORTS,
  ...overrides
} = {}) {
  await killApp();
  const firebase = createFirebaseServices(initializeApp(EMULATOR_APP_OPTIONS, FIREBASE_APP_NAME));
  connectEmulators(firebase, EMULATOR_HOST, ports);
  if (account) await signInWithEmailAndPassword(firebase.auth, account.email, account.password);

  const url = `platebell:/${route}`;
  jest.spyOn(require('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);

  const services = {
    firebase,
    mediaStore: createFakeMediaStore(() => false),
    placeSearch: fakePlaceSearch,
    networkMonitor: createFakeNetworkMonitor(),
    fileService: { pickFile: jest.fn(), shareCsv: jest.fn() },
    shareService: { shareText: jest.fn(), printHtml: jest.fn() },
    functionsUrl: FUNCTIONS_URL,
    crashReporter: { reportError: jest.fn() },
    timeouts: createTestTimeouts(),
    privacyPolicyUrl: DEMO_PRIVACY_POLICY_URL,
    DateTimePicker: TextDateTimePicker,
    ...overrides,
  };
  rootElement = <AppRoot services={services} routes={routes} />;
  render(rootElement);
  return services;
}

/** Seeds an account with `records` and opens `route` as its owner. */
export async function launchAppAsOwner(route, records, options) {
  const account = await backend.seedAccount(records);
  return { account, ...(await launchApp({ route, account, ...options })) };
}
