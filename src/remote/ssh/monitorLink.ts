import type { Duplex } from 'stream';
import type { Client } from 'ssh2';
import type { SshClient } from '../../platform/remote/ssh';
import type { Lifetime } from './Lifetime';
import type { SshTimeouts } from './timeouts';

/**
 * Silence is counted in timer ticks, not clock time. A suspended app or a blocked thread then
 * adds one tick, and the data that arrived meanwhile is read before the link is judged.
 */
const TICKS_PER_IDLE_PERIOD = 4;

export type Link = Pick<SshClient, 'ping'>;

interface Dependencies {
  client: Client;
  socket: Duplex;
  lifetime: Lifetime;
  timeouts: SshTimeouts;
  /** The jump host's connection, which carries this one. */
  outerLink?: Link;
  onTimeout(): void;
}

/** ssh2 exposes no ping. Cancelling a forward that does not exist is a global request with no effect. */
export function sendKeepalive(client: Client): Promise<unknown> {
  return new Promise(resolve => client.unforwardIn('localhost', 0, resolve));
}

/** Sends keepalives. Any received byte counts as a reply, because the real one may queue behind a transfer. */
export function monitorLink({
  client,
  socket,
  lifetime,
  timeouts,
  outerLink,
  onTimeout,
}: Dependencies): Link {
  const tickMs = timeouts.keepaliveIdleMs / TICKS_PER_IDLE_PERIOD;
  const pendingPings = new Set<{
    timeoutMs: number;
    ageMs: number;
    isQueued: boolean;
  }>();
  let silenceMs = 0;

  async function ping(timeoutMs: number): Promise<number> {
    const startedAt = Date.now();
    const pendingPing = {
      timeoutMs,
      ageMs: 0,
      isQueued: outerLink !== undefined,
    };
    // The reply may queue behind the jump host's own transfers, so time counts from the jump host's reply.
    outerLink?.ping(timeoutMs).then(() => {
      pendingPing.isQueued = false;
    }, onTimeout);
    pendingPings.add(pendingPing);
    try {
      await lifetime.runRequest(() => sendKeepalive(client));
      return Date.now() - startedAt;
    } finally {
      pendingPings.delete(pendingPing);
    }
  }

  const timer = setInterval(() => {
    silenceMs += tickMs;
    for (const pendingPing of pendingPings) {
      pendingPing.ageMs += pendingPing.isQueued ? 0 : tickMs;
      if (Math.min(silenceMs, pendingPing.ageMs) >= pendingPing.timeoutMs) {
        onTimeout();
      }
    }
    if (pendingPings.size === 0 && silenceMs >= timeouts.keepaliveIdleMs) {
      ping(timeouts.keepaliveReplyMs).catch(onTimeout);
    }
  }, tickMs);
  lifetime.onEnd(() => clearInterval(timer));
  socket.on('data', () => {
    silenceMs = 0;
    // The link was alive after these were sent, so only a full period of silence counts against it.
    for (const pendingPing of pendingPings) {
      pendingPing.timeoutMs =
        timeouts.keepaliveIdleMs + timeouts.keepaliveReplyMs;
    }
  });
  return { ping };
}
