import type { FirebaseOptions } from 'firebase/app';
import type { Functions } from 'firebase/functions';

export function readFirebaseOptions(): FirebaseOptions {
  // Expo inlines a variable only where it is spelled out in full.
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const missingNames = Object.entries(settings).flatMap(([name, value]) => (value ? [] : name));
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}

export function getFunctionsUrl({ region, app }: Functions): string {
  return `https://${region}-${app.options.projectId}.cloudfunctions.net`;
}
