import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgentTask, ChangedFile } from '../../../agents/transcript/items';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { getBaseName, splitPath } from '../../../utils/remotePath';
import { AppText, Badge, Touchable } from '../../ui';
import { useChatView } from '../ChatViewContext';
import { ListExcerpt } from './Excerpt';
import { FeedCard } from './FeedCard';

const MAX_LISTED_FILE_COUNT = 5;
const TASK_ICONS = {
  pending: Circle,
  inProgress: CircleDot,
  completed: CircleCheck,
};
const CHANGE_TONES = {
  added: 'success',
  modified: 'warning',
  deleted: 'danger',
} as const;

export function describeTasks(t: TFunction, tasks: AgentTask[]): string {
  return t('chat.feed.tasks', {
    completed: tasks.filter(task => task.status === 'completed').length,
    total: tasks.length,
  });
}

function TaskRow({ task: { text, status } }: { task: AgentTask }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Icon = TASK_ICONS[status];
  return (
    <View
      accessible
      aria-label={`${text}, ${t(`chat.taskStates.${status}`)}`}
      style={styles.row}
    >
      <Icon
        size={16}
        color={status === 'pending' ? colors.secondary : colors.accent}
      />
      <AppText
        variant="footnote"
        bold={status === 'inProgress'}
        color={status === 'completed' ? 'secondary' : 'text'}
        style={styles.label}
      >
        {text}
      </AppText>
    </View>
  );
}

function ChangedFileRow({ file: { path, change } }: { file: ChangedFile }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { onOpenFile } = useChatView();
  const changeLabel = t(`chat.changes.${change}`);
  return (
    <Touchable
      aria-label={t('chat.feed.openFile', { name: getBaseName(path) })}
      accessibilityHint={changeLabel}
      disabled={change === 'deleted'}
      onPress={() => onOpenFile(path)}
      style={[styles.row, styles.fileRow]}
    >
      <AppText
        monospace
        variant="footnote"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.label}
      >
        {splitPath(path).slice(-2).join('/')}
      </AppText>
      <Badge tone={CHANGE_TONES[change]} label={changeLabel} />
      <ChevronRight size={16} color={colors.secondary} />
    </Touchable>
  );
}

interface Props {
  id: string;
  tasks: AgentTask[];
  changedFiles: ChangedFile[];
}

/** A run's task list and changed files, while it runs and after it. */
export function RunProgress({ id, tasks, changedFiles }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {tasks.length > 0 && (
        <FeedCard padded>
          <AppText bold variant="footnote">
            {describeTasks(t, tasks)}
          </AppText>
          {tasks.map(task => (
            <TaskRow key={task.id} task={task} />
          ))}
        </FeedCard>
      )}
      {changedFiles.length > 0 && (
        <FeedCard style={styles.files}>
          <AppText bold variant="footnote">
            {t('chat.feed.changedFiles', { count: changedFiles.length })}
          </AppText>
          <ListExcerpt
            id={`${id}/files`}
            content={changedFiles}
            maxCount={MAX_LISTED_FILE_COUNT}
          >
            {files =>
              files.map(file => <ChangedFileRow key={file.path} file={file} />)
            }
          </ListExcerpt>
        </FeedCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fileRow: { minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
  files: { paddingTop: spacing.md, paddingHorizontal: spacing.md },
});
