import { hasErrorCode } from '../../utils/errors';

/** A `catch` handler that treats an undecryptable secret as missing, for callers that can ask for it. */
export function ignoreUnreadableSecret(error: unknown): null {
  if (hasErrorCode(error, 'secretUnreadable')) {
    return null;
  }
  throw error;
}
