import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import firebaseConfig from '@/firebase.dev.json';
import { NativeDateTimePicker } from '@/src/components/form/native-date-time-picker';
import { deviceFileService } from '@/src/services/file-service';
import { createFirebaseServices, type FirebaseServices } from '@/src/services/firebase';
import {
  createFunctionMediaStore,
  uploadDeviceFile,
  type FileUploader,
} from '@/src/services/media-store';
import { deviceNetworkMonitor } from '@/src/services/network-monitor';
import { geocoderPlaceSearch } from '@/src/services/place-search';
import type { Services } from '@/src/services/services';
import { deviceShareService } from '@/src/services/share-service';
import { DEFAULT_TIMEOUTS } from '@/src/services/timeouts';

import {
  browserFileService,
  browserNetworkMonitor,
  browserShareService,
  uploadBrowserFile,
} from './browser-stand-ins';
import { connectEmulators, EMULATOR_APP_OPTIONS, getEmulatorFunctionsUrl } from './emulators';
import { fakePlaceSearch } from './fakes/fake-place-search';
import { TextDateTimePicker } from './fakes/text-date-time-picker';
import { DEMO_PRIVACY_POLICY_URL } from './settings';

/** Android's emulator maps this address to 127.0.0.1 of the computer. */
const ANDROID_HOST_LOOPBACK = '10.0.2.2';

type DeviceServiceName =
  'placeSearch' | 'networkMonitor' | 'fileService' | 'shareService' | 'DateTimePicker';

const app = initializeApp(EMULATOR_APP_OPTIONS);
function createSharedServices(
  firebase: FirebaseServices,
  hostname: string,
  uploadFile: FileUploader,
): Omit<Services, DeviceServiceName> {
  connectEmulators(firebase, hostname, firebaseConfig.emulators);
  const functionsUrl = getEmulatorFunctionsUrl(hostname, firebaseConfig.emulators);
  return {
    firebase,
    functionsUrl,
    mediaStore: createFunctionMediaStore(firebase, functionsUrl, uploadFile),
    privacyPolicyUrl: DEMO_PRIVACY_POLICY_URL,
    timeouts: DEFAULT_TIMEOUTS,
    crashReporter: { reportError: console.error },
  };
}

/** Returns the address at which this device reaches the computer that serves the bundle. */
function getEmulatorHost(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const isLoopback = ['127.0.0.1', 'localhost'].includes(hostname);
  return isLoopback && Platform.OS === 'android' ? ANDROID_HOST_LOOPBACK : hostname;
}

function createPhoneServices(): Services {
  return {
    ...createSharedServices(createFirebaseServices(app), getEmulatorHost(), uploadDeviceFile),
    shareService: deviceShareService,
    placeSearch: geocoderPlaceSearch,
    networkMonitor: deviceNetworkMonitor,
    fileService: deviceFileService,
    DateTimePicker: NativeDateTimePicker,
  };
}

function createBrowserServices(): Services {
  return {
    ...createSharedServices(
      createFirebaseServices(app, browserLocalPersistence),
      window.location.hostname,
      uploadBrowserFile,
    ),
    shareService: browserShareService,
    placeSearch: fakePlaceSearch,
    networkMonitor: browserNetworkMonitor,
    fileService: browserFileService,
    DateTimePicker: TextDateTimePicker,
  };
}

export const devServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
