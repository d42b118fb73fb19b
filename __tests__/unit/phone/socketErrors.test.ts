import { createSocketError } from '../../../polyfills/net/socketErrors';

const ANDROID_PREFIX =
  'failed to connect to /192.0.2.10 (port 22) from /:: (port 40112) after 30000ms';

test.each([
  [ANDROID_PREFIX, 'ETIMEDOUT'],
  [
    `${ANDROID_PREFIX}: isConnected failed: ECONNREFUSED (Connection refused)`,
    'ECONNREFUSED',
  ],
  [
    `${ANDROID_PREFIX}: connect failed: ENETUNREACH (Network is unreachable)`,
    'ENETUNREACH',
  ],
  ['Host unreachable', 'EHOSTUNREACH'],
  [
    'Unable to resolve host "db.invalid": No address associated with hostname',
    'ENOTFOUND',
  ],
  ['bind failed: EADDRINUSE (Address already in use)', 'EADDRINUSE'],
  ['Software caused connection abort', 'ECONNRESET'],
  ['nodename nor servname provided, or not known', 'ENOTFOUND'],
  ['Attempt to connect to host timed out', 'ETIMEDOUT'],
  ['No route to host', 'EHOSTUNREACH'],
  ['Socket is not connected', 'ECONNRESET'],
])('"%s" has the code %s', (message, expectedCode) => {
  expect(createSocketError(message).code).toBe(expectedCode);
});
