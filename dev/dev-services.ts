import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import firebaseConfig from '@/firebase.dev.json';
import { NativeDateTimePicker } from '@/src/components/form/native-date-time-picker';
import { deviceFileService } from '@/src/services/file-service';
import { createFirebaseServices } from '@/src/services/firebase';
import { createFunctionMediaStore, uploadDeviceFile } from '@/src/services/media-store';
import { deviceNetworkMonitor } from '@/src/services/network-monitor';
import { geocoderPlaceSearch } from '@/src/services/place-search';
import type { Services } from '@/src/services/services';
import { DEFAULT_TIMEOUTS } from '@/src/services/timeouts';

import { browserFileService, browserNetworkMonitor, uploadBrowserFile } from './browser-stand-ins';
import { connectEmulators, EMULATOR_APP_OPTIONS, getEmulatorFunctionsUrl } from './emulators';
import { fakePlaceSearch } from './fakes/fake-place-search';
import { TextDateTimePicker } from './fakes/text-date-time-picker';
import { DEMO_PRIVACY_POLICY_URL } from './settings';

/** Android's emulator maps this address to 127.0.0.1 of the computer. */
const ANDROID_HOST_LOOPBACK = '10.0.2.2';

const app = initializeApp(EMULATOR_APP_OPTIONS);
const sharedServices = {
  privacyPolicyUrl: DEMO_PRIVACY_POLICY_URL,
  timeouts: DEFAULT_TIMEOUTS,
  crashReporter: { reportError: console.error },
};

/** Returns the address at which this device reaches the computer that serves the bundle. */
function getEmulatorHost(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const isLoopback = ['127.0.0.1', 'localhost'].includes(hostname);
  return isLoopback && Platform.OS === 'android' ? ANDROID_HOST_LOOPBACK : hostname;
}

function createPhoneServices(): Services {
  const hostname = getEmulatorHost();
  const firebase = createFirebaseServices(app);
  connectEmulators(firebase, hostname, firebaseConfig.emulators);
  return {
    ...sharedServices,
    firebase,
    mediaStore: createFunctionMediaStore(
      firebase,
      getEmulatorFunctionsUrl(hostname, firebaseConfig.emulators),
      uploadDeviceFile,
    ),
    placeSearch: geocoderPlaceSearch,
    networkMonitor: deviceNetworkMonitor,
    fileService: deviceFileService,
    DateTimePicker: NativeDateTimePicker,
  };
}

function createBrowserServices(): Services {
  const firebase = createFirebaseServices(app, browserLocalPersistence);
  connectEmulators(firebase, window.location.hostname, firebaseConfig.emulators);
  return {
    ...sharedServices,
    firebase,
    mediaStore: createFunctionMediaStore(
      firebase,
      getEmulatorFunctionsUrl(window.location.hostname, firebaseConfig.emulators),
      uploadBrowserFile,
    ),
    placeSearch: fakePlaceSearch,
    networkMonitor: browserNetworkMonitor,
    fileService: browserFileService,
    DateTimePicker: TextDateTimePicker,
  };
}

export const devServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
