// Without this, Expo replaces `fetch` with a native module and Firebase Auth cannot connect.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Stops the Admin SDK from probing for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createNodeProject(displayName, testMatch) {
  return { displayName, testMatch, testEnvironment: 'node', moduleNameMapper };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{src/lib,functions/src}/**/*.test.ts']),
    createNodeProject('server', ['<rootDir>/test/{rules,functions}/**/*.test.ts']),
  ],
};
