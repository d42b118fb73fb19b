import { once } from 'events';
import { createServer, type Socket } from 'net';
import {
  FORWARD_ADDRESS,
  type ForwardListener,
  type ForwardOptions,
  type PortForward,
} from '../../platform/remote/forward';
import { AppError, toAppError } from '../../utils/errors';
import type { OpenStream } from '../tcp';

function classifyListenError(
  error: NodeJS.ErrnoException,
  port: number,
): AppError {
  return new AppError(
    error.code === 'EADDRINUSE' ? 'tunnelPortBusy' : 'tunnelListenFailed',
    `Cannot listen on localPort ${port}: ${error.message}`,
    { port, detail: error.message },
  );
}

export async function openForward(
  openStream: OpenStream,
  { localPort, remoteHost, remotePort }: ForwardOptions,
  listener: ForwardListener,
): Promise<PortForward> {
  const sockets = new Set<Socket>();

  async function connectToTarget(socket: Socket): Promise<void> {
    const target = await openStream(remoteHost, remotePort);
    if (socket.destroyed) {
      target.destroy();
      return;
    }
    target.on('error', () => socket.destroy());
    // Unlike `destroy`, `end` first delivers what the target has already sent.
    target.on('close', () => socket.end(() => socket.destroy()));
    socket.on('close', () => {
      if (socket.readableEnded) {
        target.end(() => target.destroy());
      } else {
        target.destroy();
      }
    });
    socket.pipe(target).pipe(socket);
    listener.onTargetConnect();
  }

  const server = createServer(
    { allowHalfOpen: true, noDelay: true },
    socket => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
      socket.on('error', () => socket.destroy());
      connectToTarget(socket).catch(error => {
        socket.destroy();
        listener.onTargetError(toAppError(error));
      });
    },
  );

  server.listen({ host: FORWARD_ADDRESS, port: localPort });
  await once(server, 'listening').catch(error => {
    throw classifyListenError(error, localPort);
  });
  server.on('error', error =>
    listener.onListenError(classifyListenError(error, localPort)),
  );

  return {
    async close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
