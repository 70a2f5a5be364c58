import 'expo-router/testing-library';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// The router's testing library mocks Reanimated, and the mock lacks what the reorderable list uses.
jest.dontMock('react-native-reanimated');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-image-picker', () => require('./fake-photos').imagePickerModule);
jest.mock('expo-image-manipulator', () => require('./fake-photos').imageManipulatorModule);
jest.mock('expo-haptics');
jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageTag: 'en-US', currencyCode: 'USD' }];
  const getCalendars = () => [{ timeZone: process.env.TZ, uses24hourClock: true }];
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});

configure({ asyncUtilTimeout: 10_000 });

// react-native-modal uses InteractionManager, whose getter logs a deprecation warning.
const { warn } = console;
console.warn = (...messages) =>
  String(messages[0]).startsWith('InteractionManager') || warn(...messages);

beforeEach(async () => {
  // Firestore's listeners update the screen at any time, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
