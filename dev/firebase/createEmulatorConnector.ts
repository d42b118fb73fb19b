import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import type { ConnectFirebase } from '../../src/platform/cloud';
import { EMULATOR_PROJECT, type EmulatorPorts } from './emulatorProject';

/** Each `appName` is a separate installation, with its own signed-in user. */
export function createEmulatorConnector(
  ports: EmulatorPorts,
  appName: string,
  persistence: Persistence,
): ConnectFirebase {
  return () => {
    const app = initializeApp(EMULATOR_PROJECT, appName);
    const auth = initializeAuth(app, { persistence });
    const firestore = getFirestore(app);
    connectAuthEmulator(auth, `http://127.0.0.1:${ports.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, '127.0.0.1', ports.firestore);
    return { auth, firestore };
  };
}
