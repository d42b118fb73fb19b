// Holds one page's WebSocket. A debugger that is attached to a page, as Playwright is, gets a copy
// of each of its frames, which makes transfers three times slower. It does not attach to a shared
// worker. The page sends the URL and then frames. In both directions, `null` means closed.

function relayFrames(port: MessagePort, url: string): void {
  const socket = new WebSocket(url);
  const opening = new Promise(resolve => (socket.onopen = resolve));
  socket.binaryType = 'arraybuffer';
  socket.onmessage = ({ data }) => port.postMessage(data);
  socket.onclose = () => port.postMessage(null);
  port.onmessage = ({ data }) =>
    opening.then(() => (data ? socket.send(data) : socket.close()));
}

self.addEventListener('connect', event => {
  const port = (event as MessageEvent).ports[0]!;
  port.onmessage = ({ data: url }) => relayFrames(port, url);
});
