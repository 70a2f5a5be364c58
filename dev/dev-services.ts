import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import firebaseConfig from '@/firebase.dev.json';
import { NativeDateTimePicker } from '@/src/components/form/native-date-time-picker';
import { deviceFileExchange } from '@/src/services/file-exchange';
import { createFirebaseServices } from '@/src/services/firebase';
import { createFunctionMediaStore } from '@/src/services/media-store';
import { deviceNetworkMonitor } from '@/src/services/network-monitor';
import type { Services } from '@/src/services/services';

import { browserFileExchange, browserNetworkMonitor } from './browser-stand-ins';
import { connectEmulators, EMULATOR_APP_OPTIONS, getEmulatorFunctionsUrl } from './emulators';
import { createFakeMediaStore } from './fakes/fake-media-store';
import { fakePlaceSearch } from './fakes/fake-place-search';
import { TextDateTimePicker } from './fakes/text-date-time-picker';

const app = initializeApp(EMULATOR_APP_OPTIONS);
const sharedServices = {
  placeSearch: fakePlaceSearch,
  crashReporter: { reportError: console.error },
};

function createPhoneServices(): Services {
  // The emulators run on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const firebase = createFirebaseServices(app);
  connectEmulators(firebase, hostname, firebaseConfig.emulators);
  return {
    ...sharedServices,
    firebase,
    mediaStore: createFunctionMediaStore(
      firebase,
      getEmulatorFunctionsUrl(hostname, firebaseConfig.emulators),
    ),
    networkMonitor: deviceNetworkMonitor,
    fileExchange: deviceFileExchange,
    DateTimePicker: NativeDateTimePicker,
  };
}

function createBrowserServices(): Services {
  const firebase = createFirebaseServices(app, browserLocalPersistence);
  connectEmulators(firebase, window.location.hostname, firebaseConfig.emulators);
  return {
    ...sharedServices,
    firebase,
    mediaStore: createFakeMediaStore(() => !navigator.onLine),
    networkMonitor: browserNetworkMonitor,
    fileExchange: browserFileExchange,
    DateTimePicker: TextDateTimePicker,
  };
}

export const devServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
