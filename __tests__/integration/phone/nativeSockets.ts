import type { EventEmitter } from 'node:events';
import net from 'node:net';

/** The native side of react-native-tcp-socket on Node's sockets, as its Java and Objective-C behave. */
export function createNativeSockets(
  os: 'android' | 'ios',
  events: EventEmitter,
) {
  const handles = new Map();

  function getHandle(id: number) {
    if (os === 'android' && !handles.has(id)) {
      throw new Error(`No socket with id ${id}`);
    }
    return handles.get(id);
  }

  function getAddresses({
    localAddress,
    localPort,
    remoteAddress,
    remotePort,
    remoteFamily,
  }: net.Socket) {
    return { localAddress, localPort, remoteAddress, remotePort, remoteFamily };
  }

  function emitError(id: number, { code }) {
    const messages = {
      ECONNREFUSED: 'Connection refused',
      ECONNRESET: 'Connection reset',
      EADDRINUSE: 'Address already in use',
      EPIPE: 'Broken pipe',
    };
    events.emit('error', { id, error: messages[code] });
  }

  function registerSocket(id: number, socket: net.Socket) {
    handles.set(id, socket);
    socket.on('data', data =>
      events.emit('data', { id, data: data.toString('base64') }),
    );
    socket.on('end', () =>
      os === 'ios' ? closeSocket(id) : events.emit('end', { id }),
    );
    socket.on('error', error => emitError(id, error));
    socket.on('close', () => events.emit('close', { id }));
  }

  function closeSocket(id: number) {
    handles.get(id)?.destroy();
    handles.delete(id);
  }

  let lastAcceptedId = 0;
  return {
    connect(id, host, port) {
      const socket = net.connect({ host, port, allowHalfOpen: true }, () =>
        events.emit('connect', { id, connection: getAddresses(socket) }),
      );
      registerSocket(id, socket);
    },
    listen(id, { host, port }) {
      const server = net.createServer({ allowHalfOpen: true }, socket => {
        const info = { id: --lastAcceptedId, connection: getAddresses(socket) };
        registerSocket(info.id, socket);
        events.emit('connection', { id, info });
      });
      server.on('error', error => emitError(id, error));
      server.listen(port, host, () => {
        handles.set(id, server);
        events.emit('listening', {
          id,
          connection: { localAddress: host, localPort: port },
        });
      });
    },
    write: (id, data, msgId) =>
      getHandle(id)?.write(
        data,
        'base64',
        error => error || events.emit('written', { id, msgId }),
      ),
    close(id) {
      getHandle(id)?.close();
      handles.delete(id);
    },
    end: closeSocket,
    destroy: closeSocket,
    pause: id => getHandle(id)?.pause(),
    resume: id => getHandle(id)?.resume(),
    setNoDelay: (id, noDelay) => getHandle(id)?.setNoDelay(noDelay),
    setKeepAlive: (id, enable) => getHandle(id)?.setKeepAlive(enable),
    getOpenCount: () => handles.size,
  };
}
