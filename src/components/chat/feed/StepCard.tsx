import Bot from 'lucide-react-native/icons/bot';
import Brain from 'lucide-react-native/icons/brain';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { AgentAction, ItemOfType } from '../../../agents/transcript/items';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { getBaseName } from '../../../utils/remotePath';
import { AppText, Badge, Touchable } from '../../ui';
import { ActionDetails } from './ActionDetails';
import { TextExcerpt } from './Excerpt';
import { FeedCard } from './FeedCard';
import { useExpansion } from './useExpansion';

const ACTION_ICONS = {
  command: SquareTerminal,
  read: FileText,
  edit: FilePen,
  search: Search,
  web: Globe,
  thinking: Brain,
  subagent: Bot,
  tool: Wrench,
};

const BADGE_TONES = {
  failed: 'danger',
  cancelled: 'neutral',
  allowed: 'success',
  denied: 'danger',
  expired: 'neutral',
} as const;

type Status = Exclude<ItemOfType<'step' | 'request'>['status'], 'pending'>;

function StatusIndicator({ status }: { status: Status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  switch (status) {
    case 'running':
      return (
        <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      );
    case 'completed':
      return <Check size={16} color={colors.success} />;
    default:
      return (
        <Badge
          tone={BADGE_TONES[status]}
          label={t(`chat.stepStates.${status}`)}
        />
      );
  }
}

function summarizeAction({ kind, title }: AgentAction): string {
  return kind === 'read' || kind === 'edit'
    ? getBaseName(title)
    : title.replace(/\s+/g, ' ');
}

interface Props {
  id: string;
  action: AgentAction;
  status: Status;
  output?: string;
  isClipped?: boolean;
}

/** One line that expands to a step's input and output. */
export function StepCard({
  id,
  action,
  status,
  output = '',
  isClipped,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, toggleExpansion] = useExpansion(id);
  const Icon = ACTION_ICONS[action.kind];
  const Chevron = isExpanded ? ChevronDown : ChevronRight;
  const verb = t(`chat.actions.${action.kind}`);
  const summary = summarizeAction(action);
  // The output of a successful edit is addressed to the model.
  const hasOutput = output !== '' && !(status === 'completed' && action.diff);
  return (
    <FeedCard>
      <Touchable
        aria-label={`${verb} ${summary}, ${t(`chat.stepStates.${status}`)}`}
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        style={styles.header}
      >
        <Icon size={16} color={colors.secondary} />
        <AppText bold variant="footnote">
          {verb}
        </AppText>
        <AppText
          monospace
          variant="footnote"
          color="secondary"
          numberOfLines={1}
          style={styles.summary}
        >
          {summary}
        </AppText>
        <StatusIndicator status={status} />
        <Chevron size={16} color={colors.secondary} />
      </Touchable>
      {isExpanded && (
        <View style={[styles.details, { borderColor: colors.hairline }]}>
          <ActionDetails id={id} action={action} />
          {hasOutput && (
            <TextExcerpt id={`${id}/output`} content={output.trimEnd()}>
              {text => (
                <AppText
                  selectable
                  monospace={action.kind !== 'thinking'}
                  variant="footnote"
                  color="secondary"
                >
                  {text}
                </AppText>
              )}
            </TextExcerpt>
          )}
          {isClipped && (
            <AppText variant="footnote" color="warning">
              {t('chat.feed.clipped')}
            </AppText>
          )}
        </View>
      )}
    </FeedCard>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  summary: { flex: 1 },
  details: {
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
