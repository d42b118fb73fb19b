import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AGENTS } from '../../agents/agents';
import type { ChatSummary } from '../../agents/types';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_CONTENT_WIDTH, radii, spacing, useTheme } from '../../theme';
import { getBaseName } from '../../utils/remotePath';
import { SESSION_ICONS } from '../sessions/sessionAppearance';
import { AppText, Badge, IconButton, Touchable } from '../ui';
import { AgentBadge } from './HostAgentBadge';

interface Props {
  chat: ChatSummary;
  isCurrent: boolean;
  onOpen(): void;
  onShowMenu(): void;
}

export function ChatHistoryRow({ chat, isCurrent, onOpen, onShowMenu }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const title = chat.title || t('chat.history.untitled');
  const date = formatDateTime(chat.lastInstructionAt ?? chat.updatedAt);
  return (
    <View
      style={[
        styles.row,
        {
          backgroundColor: colors.card,
          borderColor: isCurrent ? colors.accent : colors.card,
        },
      ]}
    >
      <Touchable
        aria-label={title}
        accessibilityHint={`${AGENTS[chat.agent].name}, ${date}`}
        onPress={() => onOpen()}
        style={styles.content}
      >
        <AppText bold numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="footnote" color="secondary">
          {date}
        </AppText>
        <View style={styles.badges}>
          <AgentBadge agent={chat.agent} activity={chat.activity} />
          <Badge
            icon={SESSION_ICONS.files}
            label={getBaseName(chat.projectPath)}
          />
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        iconSize={20}
        label={t('chat.history.options', { title })}
        onPress={() => onShowMenu()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  content: { flex: 1, gap: spacing.xs, padding: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
