import net from 'node:net';
import { createDelayedPipe, type DelayedPipe } from './delayedPipe';
import {
  findFreePort,
  listenOnLoopback,
  LOOPBACK_ADDRESS,
} from './support/ports';

export interface DelayProxyOptions {
  targetPort: number;
  roundTripMs?: number;
  /** Per connection and direction. */
  bytesPerSecond?: number;
}

/** `upload` is from the client to the server. */
type Direction = 'upload' | 'download';

interface ProxiedConnection {
  sockets: net.Socket[];
  pipes: DelayedPipe[];
}

interface ScheduledCut {
  direction: Direction;
  atByteCount: number;
  onCut(): void;
}

export type DelayProxy = Awaited<ReturnType<typeof startDelayProxy>>;

function resetSocket(socket: net.Socket): void {
  // Only a socket that is open both ways can send a reset.
  if (socket.readyState === 'open') {
    socket.resetAndDestroy();
  } else {
    socket.destroy();
  }
}

/** A TCP proxy between two loopback ports that simulates a slow or failing link. */
export async function startDelayProxy({
  targetPort,
  roundTripMs = 0,
  bytesPerSecond = Infinity,
}: DelayProxyOptions) {
  const link = { roundTripMs, bytesPerSecond };
  const socketOptions = { allowHalfOpen: true, noDelay: true };
  const connections = new Set<ProxiedConnection>();
  const byteCounts = { upload: 0, download: 0 };
  let acceptedCount = 0;
  let linkState: 'up' | 'cut' | 'blackhole' = 'up';
  let scheduledCut: ScheduledCut | undefined;

  function setSuspended(isSuspended: boolean): void {
    for (const { pipes } of connections) {
      pipes.forEach(pipe => pipe.setSuspended(isSuspended));
    }
  }

  function resetConnections(): void {
    setSuspended(true);
    connections.forEach(({ sockets }) => sockets.forEach(resetSocket));
    connections.clear();
  }

  function cut(): void {
    linkState = 'cut';
    resetConnections();
  }

  function connectPipe(
    source: net.Socket,
    destination: net.Socket,
    direction: Direction,
  ): DelayedPipe {
    const pipe = createDelayedPipe(source, destination, link, data => {
      const remainingBytes =
        scheduledCut?.direction === direction
          ? scheduledCut.atByteCount - byteCounts[direction]
          : Infinity;
      const deliveredData = data.subarray(0, remainingBytes);
      byteCounts[direction] += deliveredData.length;
      destination.write(deliveredData);
      if (data.length >= remainingBytes) {
        cut();
        scheduledCut?.onCut();
      }
    });
    pipe.setSuspended(linkState === 'blackhole');
    return pipe;
  }

  const server = net.createServer(socketOptions, client => {
    acceptedCount += 1;
    if (linkState === 'cut') {
      resetSocket(client);
      return;
    }
    const target = net.connect({
      ...socketOptions,
      host: LOOPBACK_ADDRESS,
      port: targetPort,
    });
    const connection = {
      sockets: [client, target],
      pipes: [
        connectPipe(client, target, 'upload'),
        connectPipe(target, client, 'download'),
      ],
    };
    connections.add(connection);
    for (const socket of connection.sockets) {
      socket.on('close', () => {
        if (client.destroyed && target.destroyed) {
          connections.delete(connection);
        }
      });
    }
  });
  const port = await findFreePort();
  await listenOnLoopback(server, port);

  return {
    port,
    /** Bytes delivered so far. */
    getByteCounts: () => ({ ...byteCounts }),
    /** Connections accepted so far, including those that were reset at once. */
    getAcceptedCount: () => acceptedCount,
    getOpenCount: () => connections.size,
    setRoundTripMs(value: number): void {
      link.roundTripMs = value;
    },
    /** Resets the open connections. New ones work. */
    resetConnections,
    /** Resets the open connections, and new ones until `restore`. */
    cut,
    /** Delivers `byteCount` more bytes in `direction`, then calls `cut` and resolves. */
    cutAfterBytes: (byteCount: number, direction: Direction = 'upload') =>
      new Promise<void>(onCut => {
        const atByteCount = byteCounts[direction] + byteCount;
        scheduledCut = { direction, atByteCount, onCut };
      }),
    /** Delivers nothing, not even a close, on open and new connections. */
    blackhole(): void {
      linkState = 'blackhole';
      setSuspended(true);
    },
    /** New connections get ECONNREFUSED until `restore`. Open ones continue. */
    refuse(): void {
      server.close();
    },
    /**
     * New connections work again. Blackholed ones stay silent, as after a change of address,
     * unless `resumeConnections` is set.
     */
    async restore({ resumeConnections = false } = {}): Promise<void> {
      linkState = 'up';
      scheduledCut = undefined;
      if (resumeConnections) {
        setSuspended(false);
      }
      if (!server.listening) {
        await listenOnLoopback(server, port);
      }
    },
    async stop(): Promise<void> {
      resetConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
