import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
}

export function CommitBox({ repository, isBusy, onRun }: Props) {
  const { t } = useTranslation();
  const { drafts } = useServices().git;
  const { text, saveError, setText } = useDraft(drafts, repository);
  return (
    <Section padded>
      <TextField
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
