const { emulators } = require('./firebase.test.json');

Object.assign(process.env, {
  // Without this, Expo replaces `fetch` with a native module and Firebase Auth cannot connect.
  EXPO_PUBLIC_USE_RN_FETCH: '1',
  // Keeps the Admin SDK on the emulators, however Jest was started.
  FIREBASE_AUTH_EMULATOR_HOST: `${emulators.auth.host}:${emulators.auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${emulators.firestore.host}:${emulators.firestore.port}`,
  METADATA_SERVER_DETECTION: 'none',
  // killApp unmounts instead, before it stops Firebase.
  RNTL_SKIP_AUTO_CLEANUP: 'true',
  // The phone's zone. No test restaurant is in it, so any use of it shows.
  TZ: 'America/Los_Angeles',
});

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  };
}

function createPhoneProject(platform, screenTestNames) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/acceptance/*.test.ts',
      `<rootDir>/test/screens/${screenTestNames}.test.ts`,
      '<rootDir>/src/{components,services,storage}/**/*.test.ts?(x)',
    ],
    testEnvironment: 'node',
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    resolver: '<rootDir>/test/support/phone-resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.ts'],
  };
}

module.exports = {
  // The first test of a run also waits for Babel to transform the app.
  testTimeout: 60_000,
  // Parallel workers would disturb each other's listeners in the Firestore emulator.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{src/lib,functions/src}/**/*.test.ts']),
    createNodeProject('server', ['<rootDir>/test/{api,functions,rules}/**/*.test.ts']),
    createPhoneProject('ios', '*'),
    // Deep links and pickers take other code paths on Android.
    createPhoneProject('android', '{auth,setup,item-editor,events}'),
  ],
};
