import type { FirebaseOptions } from 'firebase/app';
import type { Functions } from 'firebase/functions';

interface ReleaseSettings {
  firebaseOptions: FirebaseOptions;
  privacyPolicyUrl: string;
}

export function readReleaseSettings(): ReleaseSettings {
  // Expo inlines a variable only where the code contains the full `process.env.NAME` expression.
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '',
  };
  const missingNames = Object.entries(settings).flatMap(([name, value]) => (value ? [] : name));
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    privacyPolicyUrl: settings.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  };
}

export function getFunctionsUrl({ region, app }: Functions): string {
  return `https://${region}-${app.options.projectId}.cloudfunctions.net`;
}
