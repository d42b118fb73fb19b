import { DeviceEventEmitter } from 'react-native';

const ADDRESS = { localAddress: '127.0.0.1', remoteAddress: '127.0.0.1' };

const serverIdsByPort = new Map();

function emitEvent(name, event) {
  setImmediate(() => DeviceEventEmitter.emit(name, event));
}

/** The library numbers its sockets from 0, and the native side numbers accepted ones from -1. */
function getPeerId(id) {
  return -id - 1;
}

function closeSocket(id) {
  emitEvent('end', { id: getPeerId(id) });
  emitEvent('close', { id });
}

/** The native side of react-native-tcp-socket, connecting sockets within this process. */
export const memorySockets = {
  listen(id, { port }) {
    serverIdsByPort.set(port, id);
    emitEvent('listening', { id, connection: ADDRESS });
  },
  connect(id, _host, port) {
    emitEvent('connection', {
      id: serverIdsByPort.get(port),
      info: { id: getPeerId(id), connection: ADDRESS },
    });
    emitEvent('connect', { id, connection: ADDRESS });
  },
  write(id, data, msgId) {
    emitEvent('written', { id, msgId });
    emitEvent('data', { id: getPeerId(id), data });
  },
  end: closeSocket,
  destroy: closeSocket,
  setNoDelay() {},
  pause() {},
  resume() {},
  addListener() {},
  removeListeners() {},
};
