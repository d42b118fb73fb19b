import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo2 from 'lucide-react-native/icons/redo-2';
import SquareCode from 'lucide-react-native/icons/square-code';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import type { EditorCommand } from '../../services/editor/pageProtocol';
import { MIN_TOUCH_SIZE } from '../../theme';
import { KeyCap } from '../terminal/KeyCap';
import { RepeatingKey } from '../terminal/RepeatingKey';
import type { EditorPageControls } from './useEditorPage';

const SYMBOLS = [...'{}()[]=;:"\'/-_$<>|&#*\\`~!'];

interface Props {
  page: EditorPageControls;
  onShowSnippets(): void;
}

export function SymbolRow({
  page: { postMessage, focusPage },
  onShowSnippets,
}: Props) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const bindCommand = (command: EditorCommand) => ({
    label: t(`editor.commands.${command}`),
    onPress: () => postMessage({ type: 'command', command }),
  });

  return (
    <View role="toolbar" aria-label={t('editor.keys')} style={styles.row}>
      <View style={styles.commands}>
        <KeyCap icon={Undo2} {...bindCommand('undo')} />
        <KeyCap icon={Redo2} {...bindCommand('redo')} />
        <KeyCap {...bindCommand('indent')} />
        <RepeatingKey icon={ArrowLeft} {...bindCommand('cursorLeft')} />
        <RepeatingKey icon={ArrowRight} {...bindCommand('cursorRight')} />
        <KeyCap
          icon={SquareCode}
          label={t('editor.snippets.title')}
          onPress={() => onShowSnippets()}
        />
        <KeyCap
          icon={isKeyboardVisible ? KeyboardOff : Keyboard}
          label={t(
            isKeyboardVisible
              ? 'terminal.keys.hideKeyboard'
              : 'terminal.keys.showKeyboard',
          )}
          onPress={() =>
            isKeyboardVisible ? KeyboardController.dismiss() : focusPage()
          }
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.symbols}
      >
        {SYMBOLS.map(text => (
          <KeyCap
            key={text}
            label={text}
            onPress={() => postMessage({ type: 'insert', text })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', padding: 2 },
  commands: { flexDirection: 'row', flexGrow: 1 },
  // Wraps to a row of its own on a phone held upright.
  symbols: { flexGrow: 10, flexBasis: 6 * MIN_TOUCH_SIZE },
});
