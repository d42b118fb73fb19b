import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createOverlayStore, OverlayContext } from './overlayStore';
import { Toast } from './Toast';

/** Draws sheets and toasts above its children. A native `Modal` would also cover the lock screen. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createOverlayStore);
  const sheets = useStore(store, state => state.sheets);
  const dialogs = useStore(store, state => state.dialogs);

  return (
    <OverlayContext value={store}>
      <View
        collapsable={false}
        aria-hidden={sheets.size > 0}
        style={styles.content}
      >
        {children}
      </View>
      {[...dialogs].map(([id, dialog]) => (
        <Fragment key={id}>{dialog}</Fragment>
      ))}
      {[...sheets].map(([id, sheet], index) => (
        <View
          key={id}
          aria-hidden={index < sheets.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {sheet}
        </View>
      ))}
      <Toast />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
