import type { IncomingMessage } from 'node:http';

/** Refuses a site that has pointed its own DNS name at 127.0.0.1. */
export function hasLoopbackHost({ headers }: IncomingMessage): boolean {
  return /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(headers.host ?? '');
}

/** Browsers let any site open a WebSocket to loopback, and only report its origin. */
export function isSameOrigin({ headers }: IncomingMessage): boolean {
  return headers.origin === `http://${headers.host}`;
}
