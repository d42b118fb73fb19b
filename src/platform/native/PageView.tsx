import { useImperativeHandle, useMemo, useRef } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { PageViewProps } from '../webViews';

/** WebView hands a URL outside its whitelist to another app, so all pass and we refuse them. */
export const ALL_ORIGINS = ['*'];
/** WebView warns whenever it gets a different array. */
const NO_DATA_DETECTORS: ['none'] = ['none'];

function isInlinePage({ url }: WebViewNavigation): boolean {
  return url === 'about:blank';
}

export function PageView({
  ref,
  html,
  accessibilityLabel,
  backgroundColor,
  onMessage,
  onProcessTerminated,
}: PageViewProps) {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlinePage}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      overScrollMode="never"
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}
