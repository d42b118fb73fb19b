import type { Remote } from '../../src/platform/remote/Remote';
import { callStub } from './marshalling';
import {
  createRpcSession,
  GATEWAY_PATH,
  type FrameTransport,
} from './protocol';

function openFrameTransport(): FrameTransport {
  const { port } = new SharedWorker(
    new URL('./socketWorker.ts', import.meta.url),
    {
      type: 'module',
      // No other page shares it, so it ends with this one.
      name: crypto.randomUUID(),
    },
  );
  const frames = new ReadableStream<ArrayBuffer>({
    start(controller) {
      port.onmessage = ({ data }) =>
        data
          ? controller.enqueue(data)
          : controller.error(new Error('The gateway connection closed'));
    },
  }).getReader();
  const closeSocket = () => port.postMessage(null);
  port.postMessage(`ws://${location.host}${GATEWAY_PATH}`);
  window.addEventListener('pagehide', closeSocket);
  return {
    send: frame => port.postMessage(frame),
    receive: async () => (await frames.read()).value!,
    abort: closeSocket,
  };
}

/** The page's end of the gateway. */
export async function connectGateway() {
  const session = createRpcSession(openFrameTransport());
  const remote = (await callStub(session.getRemoteMain())) as Remote;
  return { remote, getStubCounts: () => session.getStats() };
}
