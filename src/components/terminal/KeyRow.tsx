import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ModifierName, ModifierState } from '../../terminal/pageProtocol';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { IconButton } from '../ui';
import { KeyCap } from './KeyCap';
import { ModifierKey } from './ModifierKey';
import { RepeatingKey } from './RepeatingKey';
import type { TerminalPageControls } from './useTerminalPage';

const ARROW_KEYS = [
  ['ArrowLeft', ArrowLeft],
  ['ArrowDown', ArrowDown],
  ['ArrowUp', ArrowUp],
  ['ArrowRight', ArrowRight],
] as const;
const SYMBOL_KEYS = ['|', '~', '/'];
const NAVIGATION_KEYS = ['Home', 'End', 'PageUp', 'PageDown'] as const;
const FUNCTION_KEYS = Array.from({ length: 12 }, (_, index) => `F${index + 1}`);

interface Props {
  page: TerminalPageControls;
  isConnected: boolean;
  hasDraft: boolean;
  onPaste(): void;
  onCompose(): void;
  onHideKeyboard(): void;
}

/** Eight fixed keys, then a scrolling strip. They wrap into two rows on a phone held upright. */
export function KeyRow({
  page: { viewState, postCommand, focusPage },
  isConnected,
  hasDraft,
  onPaste,
  onCompose,
  onHideKeyboard,
}: Props) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const disabled = !isConnected;

  const bindKey = (key: string, shift?: boolean) => ({
    disabled,
    onPress: () => postCommand({ type: 'pressKey', key, shift }),
  });
  const bindModifier = (name: ModifierName) => ({
    disabled,
    state: viewState.modifiers[name],
    onChange(state: ModifierState) {
      postCommand({ type: 'setModifier', name, state });
      focusPage();
    },
  });

  return (
    <View
      role="toolbar"
      aria-label={t('terminal.keys.row')}
      style={styles.rows}
    >
      <View style={styles.fixedKeys}>
        <KeyCap label="Esc" {...bindKey('Escape')} />
        <KeyCap label="Tab" {...bindKey('Tab')} />
        <ModifierKey label="Ctrl" {...bindModifier('ctrl')} />
        <ModifierKey label="Alt" {...bindModifier('alt')} />
        {ARROW_KEYS.map(([key, icon]) => (
          <RepeatingKey
            key={key}
            label={t(`terminal.keys.${key}`)}
            icon={icon}
            {...bindKey(key)}
          />
        ))}
      </View>
      <View style={styles.moreKeys}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {SYMBOL_KEYS.map(key => (
            <KeyCap key={key} label={key} {...bindKey(key)} />
          ))}
          <KeyCap
            label={t('terminal.keys.shiftTab')}
            legend="⇧Tab"
            {...bindKey('Tab', true)}
          />
          {NAVIGATION_KEYS.map(key => (
            <KeyCap
              key={key}
              label={t(`terminal.keys.${key}`)}
              {...bindKey(key)}
            />
          ))}
          {FUNCTION_KEYS.map(key => (
            <KeyCap key={key} label={key} {...bindKey(key)} />
          ))}
        </ScrollView>
        <IconButton
          icon={ClipboardPaste}
          iconSize={20}
          label={t('terminal.paste.action')}
          disabled={disabled}
          onPress={() => onPaste()}
        />
        <IconButton
          icon={SquarePen}
          color={hasDraft ? 'accent' : 'text'}
          iconSize={20}
          label={t('terminal.compose.open')}
          onPress={() => onCompose()}
        />
        <IconButton
          icon={isKeyboardVisible ? KeyboardOff : Keyboard}
          iconSize={20}
          label={t(
            `terminal.keys.${isKeyboardVisible ? 'hideKeyboard' : 'showKeyboard'}`,
          )}
          onPress={isKeyboardVisible ? onHideKeyboard : focusPage}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', padding: 2 },
  fixedKeys: { flexDirection: 'row', flexGrow: 1, maxWidth: '100%' },
  // The gap cuts a key at the edge of a 360-point screen, which shows that the strip scrolls.
  strip: { gap: spacing.xs },
  moreKeys: {
    flexDirection: 'row',
    flexGrow: 10,
    flexBasis: 6 * MIN_TOUCH_SIZE,
  },
});
