import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';

import { AppRoot } from '@/src/components/app-root';
import { NativeDateTimePicker } from '@/src/components/form/native-date-time-picker';
import { startCrashReporter } from '@/src/services/crash-reporter';
import { deviceFileService } from '@/src/services/file-service';
import { createFirebaseServices } from '@/src/services/firebase';
import { createFunctionMediaStore, uploadDeviceFile } from '@/src/services/media-store';
import { deviceNetworkMonitor } from '@/src/services/network-monitor';
import { geocoderPlaceSearch } from '@/src/services/place-search';
import { getFunctionsUrl, readReleaseSettings } from '@/src/services/release-settings';
import type { Services } from '@/src/services/services';
import { deviceShareService } from '@/src/services/share-service';
import { DEFAULT_TIMEOUTS } from '@/src/services/timeouts';

const crashReporter = startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
const { firebaseOptions, privacyPolicyUrl } = readReleaseSettings();
const firebase = createFirebaseServices(initializeApp(firebaseOptions));

const functionsUrl = getFunctionsUrl(firebase.functions);

const services: Services = {
  firebase,
  crashReporter,
  mediaStore: createFunctionMediaStore(firebase, functionsUrl, uploadDeviceFile),
  functionsUrl,
  pageBaseUrl: process.env.EXPO_PUBLIC_PAGE_BASE_URL,
  privacyPolicyUrl,
  timeouts: DEFAULT_TIMEOUTS,
  placeSearch: geocoderPlaceSearch,
  networkMonitor: deviceNetworkMonitor,
  fileService: deviceFileService,
  shareService: deviceShareService,
  DateTimePicker: NativeDateTimePicker,
};

registerRootComponent(() => <AppRoot services={services} routes={require.context('./app')} />);
