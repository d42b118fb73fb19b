import { useImperativeHandle, useRef } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { BrowserViewProps } from '../webViews';
import { ALL_ORIGINS } from './PageView';

const TUNNEL_URL_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$)/;

/** iOS also asks about iframes, which can be `about:blank` or `about:srcdoc`. */
function isAllowedUrl({ url }: WebViewNavigation): boolean {
  return /^(https|about):/.test(url) || TUNNEL_URL_PATTERN.test(url);
}

export function BrowserView({
  ref,
  url,
  accessibilityLabel,
  onUrlChange,
  onLoadingChange,
  onError,
}: BrowserViewProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({ reload: () => webViewRef.current?.reload() }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      // Tunnels to different servers share the host 127.0.0.1, and must not share its cookies.
      incognito
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => {
        const isAllowed = isAllowedUrl(request);
        // iOS, which alone sets isTopFrame, reports no error for a refused URL and stays blank.
        if (!isAllowed && request.isTopFrame && /^http:/.test(request.url)) {
          onLoadingChange(false);
          onError(new URL(request.url).origin);
        }
        return isAllowed;
      }}
      onNavigationStateChange={navigation => onUrlChange(navigation.url)}
      onLoadProgress={event => onLoadingChange(event.nativeEvent.progress < 1)}
      onLoadEnd={() => onLoadingChange(false)}
      // On iOS, the library's own spinner would stay after a reload that fails.
      renderLoading={() => <></>}
      onError={event => {
        // Suppresses the library's untranslated error view.
        event.preventDefault();
        onError(event.nativeEvent.description);
      }}
    />
  );
}
