import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  signInWithEmailAndPassword,
  type Auth,
  type User,
} from 'firebase/auth';
import { AppError, getErrorMessage, type ErrorCode } from '../../utils/errors';

export interface AuthRequest {
  action: 'signIn' | 'createAccount';
  email: string;
  password: string;
}

const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'syncEmailInUse',
  'auth/invalid-credential': 'syncWrongCredentials',
  'auth/invalid-email': 'syncEmailInvalid',
  'auth/network-request-failed': 'syncUnreachable',
  'auth/user-not-found': 'syncWrongCredentials',
  'auth/weak-password': 'syncWeakPassword',
  'auth/wrong-password': 'syncWrongCredentials',
};

export async function authenticateAccount(
  auth: Auth,
  { action, email, password }: AuthRequest,
): Promise<User> {
  const requestCredential =
    action === 'signIn'
      ? signInWithEmailAndPassword
      : createUserWithEmailAndPassword;
  try {
    return (await requestCredential(auth, email, password)).user;
  } catch (error) {
    const code =
      error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
    const detail = getErrorMessage(error);
    throw new AppError(code ?? 'syncRefused', detail, { detail });
  }
}
