import { Socket } from 'net';
import type { Duplex } from 'stream';
import { AppError, type ErrorCode } from '../utils/errors';
import { formatAddress } from '../utils/formatAddress';

/** Opens a connected byte stream, directly or through SSH. Rejects with an `AppError`. */
export type OpenStream = (hostname: string, port: number) => Promise<Duplex>;

/** Covers the name lookup and the SYN retransmissions at 1, 3 and 7 s. */
const CONNECT_TIMEOUT_MS = 10_000;

/** A socket reports a code. An SSH server that connects on our behalf reports only a message. */
const ERROR_PATTERNS: [ErrorCode, RegExp][] = [
  [
    'unknownHostname',
    /ENOTFOUND|EAI_|resolving|nodename nor servname|service not known|no address associated|name resolution|does not resolve/i,
  ],
  ['connectionRefused', /ECONNREFUSED|connection refused/i],
  [
    'hostUnreachable',
    /E(HOST|NET)(UNREACH|DOWN)|unreachable|no route to host|is down/i,
  ],
  ['connectionTimedOut', /ETIMEDOUT|timed out/i],
];

/** Names the reason why a TCP connection to `address` could not be opened. */
export function classifyConnectError(
  error: NodeJS.ErrnoException,
  address: string,
): AppError {
  const description = `${error.code ?? ''} ${error.message}`.trim();
  const code =
    ERROR_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ??
    'connectionFailed';
  return new AppError(code, `TCP connect failed: ${code}`, {
    address,
    detail: error.code ?? error.message,
  });
}

export const connectTcp: OpenStream = (hostname, port) =>
  new Promise((resolve, reject) => {
    const socket = new Socket();
    const timer = setTimeout(
      () => handleError(new Error('Connect timed out')),
      CONNECT_TIMEOUT_MS,
    );

    function handleError(error: Error): void {
      clearTimeout(timer);
      socket.destroy();
      reject(classifyConnectError(error, formatAddress({ hostname, port })));
    }

    socket.on('error', handleError);
    socket.once('connect', () => {
      clearTimeout(timer);
      socket.setNoDelay(true);
      resolve(socket);
    });
    socket.connect({ host: hostname, port });
  });
