import type { User } from 'firebase/auth';

/** A token's issue time is in whole seconds. */
const TOKEN_TIME_RESOLUTION_MS = 1000;

/** Server time minus device time, from a fresh ID token. An offset within the measurement error is 0. */
export async function measureClockOffset(user: User): Promise<number> {
  const requestedAt = Date.now();
  const { issuedAtTime } = await user.getIdTokenResult(true);
  const receivedAt = Date.now();
  const offsetMs = Date.parse(issuedAtTime) - (requestedAt + receivedAt) / 2;
  const errorMs = receivedAt - requestedAt + TOKEN_TIME_RESOLUTION_MS;
  return Math.abs(offsetMs) > errorMs ? Math.round(offsetMs) : 0;
}
