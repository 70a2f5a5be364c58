const { availableParallelism } = require('node:os');

Object.assign(process.env, {
  // Without this, Expo replaces `fetch` with a native module and Firebase Auth cannot connect.
  EXPO_PUBLIC_USE_RN_FETCH: '1',
  // `killApp` unmounts the app itself, before it deletes the Firebase app.
  RNTL_SKIP_AUTO_CLEANUP: 'true',
  // No test restaurant is in this zone, so code that uses the phone's zone produces a wrong time.
  TZ: 'America/Los_Angeles',
});

const EMULATOR_SETUP = {
  globalSetup: '<rootDir>/test/support/global-setup.js',
  globalTeardown: '<rootDir>/test/support/global-teardown.js',
};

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
    ...EMULATOR_SETUP,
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
  testTimeout: 60_000,
  maxWorkers: Math.min(3, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{src/lib,functions/src}/**/*.test.ts']),
    {
      ...createNodeProject('server', ['<rootDir>/test/{api,functions,rules}/**/*.test.ts']),
      ...EMULATOR_SETUP,
    },
    createPhoneProject('ios', '*'),
    // Deep links and pickers take other code paths on Android.
    createPhoneProject('android', '{auth,setup,item-editor,events}'),
  ],
};
