import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Below the ephemeral range, so no outgoing connection takes a port before its server binds it. */
const PORT_RANGE = { min: 12_000, max: 32_000 };

export async function listenOnLoopback(
  server: net.Server,
  port: number,
): Promise<void> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
}

export async function isPortFree(port: number): Promise<boolean> {
  const server = net.createServer();
  try {
    await listenOnLoopback(server, port);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      return false;
    }
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

export async function findFreePort(): Promise<number> {
  const port = randomInt(PORT_RANGE.min, PORT_RANGE.max);
  return (await isPortFree(port)) ? port : findFreePort();
}

export async function isPortListening(port: number): Promise<boolean> {
  const socket = net.connect(port, LOOPBACK_ADDRESS);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
