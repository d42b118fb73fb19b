import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import type { ConnectFirebase, FirebaseClients } from '../cloud';

// The React Native build exports this function, and the package's types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

export function createFirebaseConnector(
  options: FirebaseOptions,
  onInitialized?: (clients: FirebaseClients) => void,
): ConnectFirebase {
  let clients: FirebaseClients | undefined;
  return () => {
    if (!clients) {
      const app = initializeApp(options);
      const persistence = getReactNativePersistence(
        createAsyncStorage('firebase'),
      );
      clients = {
        auth: initializeAuth(app, { persistence }),
        firestore: getFirestore(app),
      };
      onInitialized?.(clients);
    }
    return clients;
  };
}
