import TcpSockets from 'react-native-tcp-socket';
import { Server } from './Server';
import { Socket } from './Socket';

export const { isIP, isIPv4, isIPv6 } = TcpSockets;

export function connect(...args: Parameters<Socket['connect']>): Socket {
  return new Socket().connect(...args);
}

export function createServer(
  ...args: ConstructorParameters<typeof Server>
): Server {
  return new Server(...args);
}

export { connect as createConnection, Server, Socket };
