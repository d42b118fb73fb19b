import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { AppText, Touchable } from '../../ui';
import { useChatState } from '../ChatViewContext';
import { describeTasks, RunProgress } from '../feed/RunProgress';
import { formatDuration } from '../formatDuration';
import { useRunStatus } from '../useRunStatus';

const BUSY_STATUSES = ['working', 'sending', 'stopping', 'catchingUp'];
const MAX_PROGRESS_HEIGHT = 220;

function ElapsedTime({ startedAt }: { startedAt: number }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <AppText variant="footnote" color="secondary">
      {formatDuration(t, Math.max(0, now - startedAt) / 1000)}
    </AppText>
  );
}

/** Says what the chat is doing. It expands to the run's tasks and changed files. */
export function RunStatusBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useRunStatus();
  const run = useChatState(state => state.activeRun);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!status) {
    return null;
  }

  const progressSummary = [
    run?.tasks.length && describeTasks(t, run.tasks),
    run?.changedFiles.length &&
      t('chat.feed.changedFiles', { count: run.changedFiles.length }),
    run?.tasks.find(task => task.status === 'inProgress')?.text,
  ]
    .filter(Boolean)
    .join(' · ');
  const statusLine = (
    <>
      {BUSY_STATUSES.includes(status) ? (
        <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      ) : (
        <Clock size={20} color={colors.warning} />
      )}
      <View style={styles.texts}>
        <AppText bold role="status" aria-live="polite" variant="footnote">
          {t(`chat.status.${status}`)}
        </AppText>
        {!!progressSummary && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {progressSummary}
          </AppText>
        )}
      </View>
      {run && status === 'working' && <ElapsedTime startedAt={run.startedAt} />}
    </>
  );
  if (!run || !progressSummary) {
    return <View style={styles.line}>{statusLine}</View>;
  }

  const Chevron = isExpanded ? ChevronDown : ChevronUp;
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.line}
      >
        {statusLine}
        <Chevron size={18} color={colors.secondary} />
      </Touchable>
      {isExpanded && (
        <ScrollView
          style={styles.progress}
          contentContainerStyle={styles.progressContent}
        >
          <RunProgress {...run} />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  texts: { flex: 1 },
  progress: {
    flexGrow: 0,
    maxHeight: MAX_PROGRESS_HEIGHT,
    marginBottom: spacing.sm,
  },
  progressContent: { gap: spacing.sm },
});
