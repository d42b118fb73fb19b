import Server from 'lucide-react-native/icons/server';
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { ConnectionPrompt } from '../../services/connections/createPromptQueue';
import { spacing } from '../../theme';
import { formatAddress } from '../../utils/formatAddress';
import { AppText, IconTile, Sheet } from '../ui';
import { ServerMessage } from './ServerMessage';

interface Props {
  prompt: ConnectionPrompt;
  title: string;
  isDanger?: boolean;
  /** A field in `children` takes the keyboard. */
  hasFocusedField?: boolean;
  /** A tap outside then hides the keyboard instead of discarding the text. */
  hasTypedText?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of every login question. It names the host, which may be a jump host or not on screen. */
export function PromptSheet({
  prompt,
  hasFocusedField,
  hasTypedText,
  children,
  ...sheetProps
}: Props) {
  const { host, banner } = prompt;

  useLayoutEffect(() => {
    if (!hasFocusedField) {
      // Unlike `Keyboard.dismiss`, this also closes the keyboard of a terminal's WebView.
      void KeyboardController.dismiss();
    }
  }, [hasFocusedField]);

  return (
    <Sheet
      {...sheetProps}
      onDismiss={() => (hasTypedText ? Keyboard.dismiss() : prompt.cancel())}
    >
      <View style={styles.host}>
        <IconTile
          icon={Server}
          tone={sheetProps.isDanger ? 'danger' : 'accent'}
        />
        <View style={styles.hostTexts}>
          <AppText bold numberOfLines={2}>
            {host.name}
          </AppText>
          <AppText monospace variant="footnote" color="secondary">
            {`${host.username}@${formatAddress(host)}`}
          </AppText>
        </View>
      </View>
      {children}
      <ServerMessage text={banner} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  host: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hostTexts: { flex: 1 },
});
