import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ViewState } from '../../terminal/pageProtocol';
import { spacing } from '../../theme';
import { AppText, IconButton, InputBox } from '../ui';
import { undoSmartPunctuation } from './undoSmartPunctuation';
import type { TerminalPageControls } from './useTerminalPage';

interface Props {
  page: TerminalPageControls;
  onClose(): void;
}

function MatchCount({ index, count }: NonNullable<ViewState['findResult']>) {
  const { t } = useTranslation();
  const summary =
    index < 0
      ? t('terminal.find.tooMany', { total: count })
      : t('terminal.find.position', { position: index + 1, total: count });
  return (
    <AppText
      role="status"
      aria-live="polite"
      variant="footnote"
      color="secondary"
      style={styles.count}
    >
      {count === 0 ? t('terminal.find.none') : summary}
    </AppText>
  );
}

/** Searches from the newest output backwards. */
export function FindBar({ page: { viewState, postCommand }, onClose }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { findResult } = viewState;
  const findOlder = () =>
    postCommand({ type: 'find', query, direction: 'older' });

  useEffect(
    () => () => postCommand({ type: 'find', query: '', direction: 'older' }),
    [postCommand],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    postCommand({ type: 'find', query: text, direction: 'older' });
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={X}
        label={t('terminal.find.close')}
        onPress={() => onClose()}
      />
      <View style={styles.field}>
        <InputBox
          autoFocus
          label={t('terminal.find.field')}
          placeholder={t('terminal.find.field')}
          enterKeyHint="search"
          submitBehavior="submit"
          value={query}
          onChangeText={text => changeQuery(undoSmartPunctuation(text))}
          onSubmitEditing={findOlder}
          actions={findResult && <MatchCount {...findResult} />}
        />
      </View>
      <IconButton
        icon={ChevronUp}
        label={t('terminal.find.older')}
        disabled={query === ''}
        onPress={findOlder}
      />
      <IconButton
        icon={ChevronDown}
        label={t('terminal.find.newer')}
        disabled={query === ''}
        onPress={() => postCommand({ type: 'find', query, direction: 'newer' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  field: { flex: 1 },
  count: { paddingRight: spacing.md },
});
