import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

declare module 'firebase/auth' {
  // The React Native build exports this function, but the package's type declarations lack it.
  function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseServices(
  app: FirebaseApp,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseServices {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
