import { readReleaseSettings } from './release-settings';

test('a missing setting is named', () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: '',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  });

  expect(readReleaseSettings).toThrow(
    'variables: EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_PRIVACY_POLICY_URL.',
  );
});
