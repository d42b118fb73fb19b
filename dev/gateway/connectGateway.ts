import type { Remote } from '../../src/platform/remote/Remote';
import { callStub } from './marshalling';
import { createRpcSession } from './protocol';

/** The page's end of the gateway. */
export async function connectGateway(socket: WebSocket) {
  const session = createRpcSession(socket);
  const remote = (await callStub(session.getRemoteMain())) as Remote;
  return { remote, getStubCounts: () => session.getStats() };
}
