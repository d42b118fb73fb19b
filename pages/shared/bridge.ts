declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postToApp<Message>(message: Message): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenToApp<Message>(
  listener: (message: Message) => void,
): void {
  // Android dispatches on `document` and iOS on `window`. The capture phase on `window` sees both.
  window.addEventListener(
    'message',
    event => listener(JSON.parse(event.data)),
    { capture: true },
  );
}
