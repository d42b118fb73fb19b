import { EventEmitter } from 'events';
import TcpSockets from 'react-native-tcp-socket';
import { Socket } from './Socket';
import { createSocketError } from './socketErrors';

interface ServerOptions {
  allowHalfOpen?: boolean;
  noDelay?: boolean;
}

type ConnectionListener = (socket: Socket) => void;

type ListenArguments =
  | [options: { host: string; port: number }, onListening?: () => void]
  | [port: number, host: string, onListening?: () => void];

/** Node's `net.Server` over react-native-tcp-socket. */
export class Server extends EventEmitter {
  private readonly nativeServer = new TcpSockets.Server();

  constructor(
    ...args: [ConnectionListener] | [ServerOptions, ConnectionListener]
  ) {
    super();
    const [{ allowHalfOpen, noDelay = false }, onConnection]: [
      ServerOptions,
      ConnectionListener,
    ] = args.length === 1 ? [{}, args[0]] : args;
    this.on('connection', onConnection);
    this.nativeServer
      .on('connection', nativeSocket => {
        const socket = new Socket({ allowHalfOpen, nativeSocket });
        this.emit('connection', socket.setNoDelay(noDelay));
      })
      .on('listening', () => this.emit('listening'))
      .on('close', () => process.nextTick(() => this.emit('close')))
      .on('error', error =>
        this.emit('error', createSocketError(error.message)),
      );
  }

  get listening(): boolean {
    return this.nativeServer.listening;
  }

  address() {
    return this.nativeServer.address();
  }

  listen(...[target, hostOrCallback, callback]: ListenArguments): this {
    this.nativeServer.listen(target, hostOrCallback, callback);
    return this;
  }

  close(onClose?: () => void): this {
    if (onClose) {
      this.once('close', onClose);
    }
    // Android throws a fatal exception on closing a server twice.
    if (this.listening) {
      this.nativeServer.close();
    } else {
      process.nextTick(() => this.emit('close'));
    }
    return this;
  }
}
