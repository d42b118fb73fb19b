import TcpSockets from 'react-native-tcp-socket';
import { Server, type ServerOptions } from './Server';
import { Socket } from './Socket';

type ConnectionListener = (socket: Socket) => void;

export const { isIP, isIPv4, isIPv6 } = TcpSockets;

export function connect(...args: Parameters<Socket['connect']>): Socket {
  return new Socket().connect(...args);
}

export function createServer(
  optionsOrListener?: ServerOptions | ConnectionListener,
  onConnection?: ConnectionListener,
): Server {
  if (typeof optionsOrListener === 'function') {
    return createServer({}, optionsOrListener);
  }
  const server = new Server(optionsOrListener);
  return onConnection ? server.on('connection', onConnection) : server;
}

export { connect as createConnection, Server, Socket };
