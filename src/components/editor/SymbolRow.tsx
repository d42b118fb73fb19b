import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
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
import { KeyCap } from '../terminal/KeyCap';
import { RepeatingKey } from '../terminal/RepeatingKey';
import { IconButton } from '../ui';
import type { EditorPageControls } from './useEditorPage';

const SYMBOLS = [...'{}()[]=;:"\'/-_$<>|&#*\\`~!'];

interface Props {
  page: EditorPageControls;
  onShowSnippets(): void;
}

export function SymbolRow({ page: { postMessage }, onShowSnippets }: Props) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const bindCommand = (command: EditorCommand) => ({
    label: t(`editor.commands.${command}`),
    onPress: () => postMessage({ type: 'command', command }),
  });

  return (
    <View role="toolbar" aria-label={t('editor.keys')} style={styles.row}>
      <IconButton icon={Undo2} iconSize={20} {...bindCommand('undo')} />
      <IconButton icon={Redo2} iconSize={20} {...bindCommand('redo')} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <KeyCap {...bindCommand('indent')} />
        <RepeatingKey icon={ArrowLeft} {...bindCommand('cursorLeft')} />
        <RepeatingKey icon={ArrowRight} {...bindCommand('cursorRight')} />
        {SYMBOLS.map(text => (
          <KeyCap
            key={text}
            label={text}
            onPress={() => postMessage({ type: 'insert', text })}
          />
        ))}
      </ScrollView>
      <IconButton
        icon={SquareCode}
        iconSize={20}
        label={t('editor.snippets.title')}
        onPress={() => onShowSnippets()}
      />
      {isKeyboardVisible && (
        <IconButton
          icon={KeyboardOff}
          iconSize={20}
          label={t('terminal.keys.hideKeyboard')}
          onPress={() => KeyboardController.dismiss()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', padding: 2 } });
