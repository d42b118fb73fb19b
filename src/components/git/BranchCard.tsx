import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GitBranch from 'lucide-react-native/icons/git-branch';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GitOperation, GitStatus } from '../../services/git/types';
import { spacing } from '../../theme';
import { AppText, Button, IconTile, Section } from '../ui';

interface Props {
  status: GitStatus;
  isBusy: boolean;
  onRun(operation: GitOperation): void;
}

const TRANSFERS = [
  { type: 'pull', icon: ArrowDown },
  { type: 'push', icon: ArrowUp },
] as const;

function describeUpstream(
  t: TFunction,
  { branch, upstream, divergence }: GitStatus,
): string {
  if (!branch) {
    return t('git.detachedHint');
  }
  if (!upstream) {
    return t('git.noUpstream');
  }
  return divergence
    ? t('git.divergence', { ...divergence, upstream })
    : t('git.upstreamGone', { upstream });
}

export function BranchCard({ status, isBusy, onRun }: Props) {
  const { t } = useTranslation();
  const { branch, lastCommit } = status;
  return (
    <Section padded>
      <View style={styles.row}>
        <IconTile icon={GitBranch} tone={branch ? 'accent' : 'warning'} />
        <View style={styles.fill}>
          <AppText bold monospace={branch !== null}>
            {branch ?? t('git.detached')}
          </AppText>
          <AppText variant="footnote" color="secondary">
            {describeUpstream(t, status)}
          </AppText>
          <AppText variant="footnote" color="secondary" numberOfLines={2}>
            {lastCommit ?? t('git.noCommits')}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        {TRANSFERS.map(({ type, icon }) => (
          <Button
            key={type}
            compact
            variant="secondary"
            icon={icon}
            label={t(`git.${type}`)}
            disabled={isBusy || !branch || (type === 'push' && !lastCommit)}
            onPress={() => onRun({ type })}
            style={styles.fill}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
