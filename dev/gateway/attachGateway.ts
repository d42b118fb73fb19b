import type { Server } from 'node:http';
import { WebSocketTransport } from 'capnweb';
import { WebSocket as NodeWebSocket, WebSocketServer } from 'ws';
import type { Remote } from '../../src/platform/remote/Remote';
import { createRemoteScope } from '../standIns/createRemoteScope';
import { exportFunctions } from './marshalling';
import { createRpcSession, GATEWAY_PATH, MAX_MESSAGE_BYTES } from './protocol';
import { hasLoopbackHost, isSameOrigin } from './requestGuards';

// capnweb reads constants from a global WebSocket, which Node 20 lacks.
globalThis.WebSocket ??= NodeWebSocket as unknown as typeof WebSocket;

function servePage(socket: NodeWebSocket, remote: Remote): void {
  const scope = createRemoteScope(remote);
  socket.on('close', scope.terminate);
  socket.on('error', scope.terminate);
  const frames = new WebSocketTransport<ArrayBuffer>(
    socket as unknown as WebSocket,
  );
  createRpcSession(frames, () => exportFunctions(scope.remote));
}

/** Lends a `Remote` to each page of `server`, for as long as the page stays open. */
export function attachGateway(server: Server, createRemote: () => Remote) {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: GATEWAY_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  server.on('upgrade', (request, socket, head) => {
    if (hasLoopbackHost(request) && isSameOrigin(request)) {
      webSocketServer.handleUpgrade(request, socket, head, webSocket =>
        servePage(webSocket, createRemote()),
      );
    } else {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
  });
  return {
    disconnectPages: () =>
      webSocketServer.clients.forEach(socket => socket.terminate()),
  };
}
