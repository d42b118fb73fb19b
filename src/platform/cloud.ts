import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
}

/** Initializes the SDK on first call, so that users without sync never start it. */
export type ConnectFirebase = () => FirebaseClients;
