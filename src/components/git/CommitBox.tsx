import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { useDraft } from '../../hooks/useDraft';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import type { RepositoryKey } from '../../services/git/createGitService';
import type { GitOperation } from '../../services/git/types';
import { Button, Section, TextField } from '../ui';

interface Props {
  repository: RepositoryKey;
  isBusy: boolean;
  onRun(operation: GitOperation): void;
  /** The keyboard has opened for the message. iOS does not scroll a multiline input into view. */
  onKeyboardShow(): void;
}

export function CommitBox({
  repository,
  isBusy,
  onRun,
  onKeyboardShow,
}: Props) {
  const { t } = useTranslation();
  const { drafts } = useServices().git;
  const { text, saveError, setText } = useDraft(drafts, repository);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) {
        onKeyboardShow();
      }
    });
    return () => subscription.remove();
  }, [onKeyboardShow]);

  return (
    <Section padded>
      <TextField
        ref={inputRef}
        multiline
        autoCorrect
        spellCheck
        label={t('git.commitMessage')}
        value={text}
        error={saveError ? translateError(t, saveError) : undefined}
        onChangeText={setText}
        style={styles.input}
      />
      <Button
        compact
        icon={Check}
        label={t('git.commit')}
        disabled={isBusy || text.trim() === ''}
        onPress={() => onRun({ type: 'commit', message: text })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 60, maxHeight: 160 },
});
