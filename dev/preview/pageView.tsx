import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageViewProps } from '../../src/platform/webViews';
import { createEmitter } from '../../src/utils/emitter';
import { FRAME_STYLE } from './frameStyle';

/** Provides the WebView's bridge, and reports touches, which native ancestors see on a phone. */
const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = {
  postMessage: message => parent.postMessage(String(message), '*'),
};
for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel']) {
  addEventListener(type, ({ pointerType, pointerId, isPrimary, buttons, clientX, clientY }) => {
    if (pointerType === 'touch') {
      parent.postMessage({ type, pointerType, pointerId, isPrimary, buttons, clientX, clientY }, '*');
    }
  }, true);
}
</script>`;

type ReportedTouch = Pick<PointerEvent, 'type' | 'clientX' | 'clientY'>;

function dispatchTouch(frame: HTMLIFrameElement, touch: ReportedTouch): void {
  const { left, top } = frame.getBoundingClientRect();
  // The pointer belongs to the frame's document, so capturing it in this one would throw.
  frame.setPointerCapture = frame.releasePointerCapture = () => undefined;
  frame.dispatchEvent(
    new PointerEvent(touch.type, {
      ...touch,
      bubbles: true,
      clientX: touch.clientX + left,
      clientY: touch.clientY + top,
    }),
  );
}

/** On a phone, only a text field takes the focus from a WebView. A button does not. */
function keepFocus(frame: HTMLIFrameElement, event: MouseEvent): void {
  const isTextField = (event.target as Element).matches('input, textarea');
  if (document.activeElement === frame && !isTextField) {
    event.preventDefault();
  }
}

export function createPageView() {
  const terminations = createEmitter();

  function PageView({ ref, html, backgroundColor, ...props }: PageViewProps) {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const bridgedHtml = useMemo(
      () => html.replace('</head>', `${BRIDGE_SCRIPT}</head>`),
      [html],
    );
    const onMessage = useEffectEvent(props.onMessage);
    const onProcessTerminated = useEffectEvent(props.onProcessTerminated);

    useImperativeHandle(
      ref,
      () => ({
        postMessage: message =>
          frameRef.current?.contentWindow?.postMessage(String(message), '*'),
        requestFocus: () => frameRef.current?.focus(),
      }),
      [],
    );

    useLayoutEffect(() => {
      const frame = frameRef.current!;
      function handleMessage({ source, data }: MessageEvent): void {
        if (source !== frame.contentWindow) {
          return;
        }
        if (typeof data === 'string') {
          onMessage(data);
        } else {
          dispatchTouch(frame, data);
        }
      }
      const handleMouseDown = (event: MouseEvent) => keepFocus(frame, event);
      window.addEventListener('message', handleMessage);
      window.addEventListener('mousedown', handleMouseDown, true);
      const unsubscribe = terminations.subscribe(() => {
        frame.srcdoc = '';
        onProcessTerminated();
      });
      return () => {
        window.removeEventListener('message', handleMessage);
        window.removeEventListener('mousedown', handleMouseDown, true);
        unsubscribe();
      };
    }, []);

    return (
      <View style={[styles.container, { backgroundColor }]}>
        <iframe
          ref={frameRef}
          title={props.accessibilityLabel}
          sandbox="allow-scripts"
          srcDoc={bridgedHtml}
          style={FRAME_STYLE}
        />
      </View>
    );
  }

  const controls = {
    /** Kills the content process of every mounted page, as the OS does when memory is low. */
    terminatePageViews: () => terminations.emit(),
  };
  return { PageView, controls };
}

const styles = StyleSheet.create({ container: { flex: 1 } });
