import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { BrowserViewProps } from '../../src/platform/webViews';
import { getErrorMessage } from '../../src/utils/errors';
import { FRAME_STYLE } from './frameStyle';

/** An iframe hides its navigation, so `onUrlChange` reports only the first URL. */
export function BrowserView({ ref, url, ...props }: BrowserViewProps) {
  const [reloadCount, setReloadCount] = useState(0);

  useImperativeHandle(
    ref,
    () => ({ reload: () => setReloadCount(count => count + 1) }),
    [],
  );

  const onLoadStart = useEffectEvent(() => {
    props.onUrlChange(url);
    props.onLoadingChange(true);
  });
  const onError = useEffectEvent(props.onError);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    onLoadStart();
    // An iframe reports no network error, so a separate request detects it.
    window
      .fetch(url, { method: 'HEAD', mode: 'no-cors', signal })
      .catch(error => signal.aborted || onError(getErrorMessage(error)));
    return () => controller.abort();
  }, [url, reloadCount]);

  return (
    <View style={styles.container}>
      <iframe
        key={reloadCount}
        title={props.accessibilityLabel}
        sandbox="allow-scripts allow-forms allow-same-origin"
        src={url}
        style={FRAME_STYLE}
        onLoad={() => props.onLoadingChange(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: 'white' },
});
