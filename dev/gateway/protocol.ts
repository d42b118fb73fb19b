import { RpcSession, WebSocketTransport } from 'capnweb';

export const GATEWAY_PATH = '/gateway';

/** capnweb's default of 32 MB would add a limit that the phone does not have. */
export const MAX_MESSAGE_BYTES = 512 * 1024 * 1024;

export function createRpcSession(socket: WebSocket, localMain?: unknown) {
  return new RpcSession(new WebSocketTransport(socket), localMain, {
    limits: { maxMessageSize: MAX_MESSAGE_BYTES },
  });
}
