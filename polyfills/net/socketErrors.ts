/** react-native-tcp-socket reports only a message: Java's on Android, CocoaAsyncSocket's on iOS. */
const ERROR_CODE_PATTERNS: [code: string, pattern: RegExp][] = [
  ['ENOTFOUND', /unable to resolve host|nodename nor servname/i],
  ['ECONNREFUSED', /connection refused/i],
  ['EHOSTUNREACH', /no route to host|host unreachable|host is down/i],
  ['ENETUNREACH', /network is (unreachable|down)/i],
  ['EADDRINUSE', /address already in use/i],
  ['EACCES', /permission denied|operation not permitted/i],
  ['ECONNRESET', /connection (reset|abort)|not connected/i],
  ['EPIPE', /broken pipe|closed socket/i],
  // Last, because every connect error on Android includes "after 15000ms".
  ['ETIMEDOUT', /timed out|after \d+ms$/i],
];

export function createSocketError(message: string): NodeJS.ErrnoException {
  const match = ERROR_CODE_PATTERNS.find(([, pattern]) =>
    pattern.test(message),
  );
  return Object.assign(new Error(message), { code: match?.[0] });
}
