import type { LucideIcon } from 'lucide-react-native';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Regex from 'lucide-react-native/icons/regex';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  EditorCommand,
  SearchRequest,
  SearchResult,
} from '../../services/editor/pageProtocol';
import { spacing } from '../../theme';
import { AppText, Button, IconButton, InputBox } from '../ui';
import type { EditorPageControls } from './useEditorPage';

const EMPTY_REQUEST: SearchRequest = {
  search: '',
  replace: '',
  isRegex: false,
  isCaseSensitive: false,
};

function MatchSummary({
  isValid,
  matchCount,
  hasMoreMatches,
  selectedNumber,
}: SearchResult) {
  const { t } = useTranslation();
  const summary = `${selectedNumber || '–'}/${matchCount}${hasMoreMatches ? '+' : ''}`;
  return (
    <AppText
      role="status"
      aria-live="polite"
      variant="footnote"
      color={isValid ? 'secondary' : 'danger'}
      style={styles.summary}
    >
      {!isValid && t('editor.find.invalid')}
      {isValid && (matchCount === 0 ? t('editor.find.none') : summary)}
    </AppText>
  );
}

export function FindReplaceBar({
  page,
  onClose,
}: {
  page: EditorPageControls;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { isReady, postMessage } = page;
  const [request, setRequest] = useState(EMPTY_REQUEST);
  const [isReplacing, setIsReplacing] = useState(false);
  const result = request.search === '' ? undefined : page.searchResult;
  const updateRequest = (changes: Partial<SearchRequest>) =>
    setRequest({ ...request, ...changes });

  useEffect(
    () => postMessage({ type: 'search', request }),
    [isReady, postMessage, request],
  );
  useEffect(
    () => () => postMessage({ type: 'search', request: null }),
    [postMessage],
  );

  const bindCommand = (command: EditorCommand) => ({
    label: t(`editor.commands.${command}`),
    disabled: request.search === '',
    onPress: () => postMessage({ type: 'command', command }),
  });
  const renderToggle = (
    option: 'isRegex' | 'isCaseSensitive',
    icon: LucideIcon,
  ) => (
    <IconButton
      role="checkbox"
      aria-checked={request[option]}
      icon={icon}
      iconSize={20}
      filled={request[option]}
      label={t(`editor.find.${option}`)}
      onPress={() => updateRequest({ [option]: !request[option] })}
    />
  );

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <InputBox
            autoFocus
            label={t('editor.find.search')}
            placeholder={t('editor.find.search')}
            enterKeyHint="search"
            submitBehavior="submit"
            value={request.search}
            isInvalid={result?.isValid === false}
            onChangeText={search => updateRequest({ search })}
            onSubmitEditing={() =>
              postMessage({ type: 'command', command: 'findNext' })
            }
            actions={result && <MatchSummary {...result} />}
          />
        </View>
        <IconButton icon={ChevronUp} {...bindCommand('findPrevious')} />
        <IconButton icon={ChevronDown} {...bindCommand('findNext')} />
        <IconButton
          icon={X}
          iconSize={20}
          label={t('editor.find.close')}
          onPress={() => onClose()}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <InputBox
            label={t('editor.find.replace')}
            placeholder={t('editor.find.replace')}
            value={request.replace}
            onFocus={() => setIsReplacing(true)}
            onChangeText={replace => updateRequest({ replace })}
          />
        </View>
        {renderToggle('isCaseSensitive', CaseSensitive)}
        {renderToggle('isRegex', Regex)}
      </View>
      {isReplacing && (
        <View style={styles.buttons}>
          <Button
            compact
            variant="secondary"
            style={styles.fill}
            {...bindCommand('replaceNext')}
          />
          <Button
            compact
            variant="secondary"
            style={styles.fill}
            {...bindCommand('replaceAll')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.xs },
  summary: { paddingRight: spacing.md },
});
