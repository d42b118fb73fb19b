import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Instruction } from '../../../agents/transcript/items';
import { radii, spacing, useTheme } from '../../../theme';
import { AppText, Button, useDialogs } from '../../ui';
import { ChatImage } from '../ChatImage';
import { useChatState, useChatView } from '../ChatViewContext';
import { useRunStatus } from '../useRunStatus';
import { TextExcerpt } from './Excerpt';

export function InstructionBubble({
  instruction,
}: {
  instruction: Instruction;
}) {
  const { id, text, imageNames, startsNewSession } = instruction;
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {startsNewSession && (
        <AppText variant="caption" color="secondary" style={styles.sessionNote}>
          {t('chat.feed.newSession')}
        </AppText>
      )}
      {imageNames.length > 0 && (
        <View style={styles.trailingRow}>
          {imageNames.map((imageName, index) => (
            <ChatImage
              key={imageName}
              imageName={imageName}
              number={index + 1}
            />
          ))}
        </View>
      )}
      {!!text && (
        <View style={[styles.bubble, { backgroundColor: colors.accentTint }]}>
          <TextExcerpt id={id} content={text}>
            {visibleText => <AppText selectable>{visibleText}</AppText>}
          </TextExcerpt>
        </View>
      )}
    </View>
  );
}

export function QueuedInstruction({
  instruction,
}: {
  instruction: Instruction;
}) {
  const { t } = useTranslation();
  const { chat } = useChatView();
  const isSending = useRunStatus() === 'sending';
  const { showError } = useDialogs();
  const isCancelling = useChatState(state =>
    state.stoppingRunIds.includes(instruction.id),
  );
  if (isSending) {
    return <InstructionBubble instruction={instruction} />;
  }
  return (
    <>
      <InstructionBubble instruction={instruction} />
      <View style={styles.trailingRow}>
        <AppText variant="footnote" color="secondary">
          {isCancelling ? t('chat.feed.cancelling') : t('chat.feed.queued')}
        </AppText>
        <Button
          compact
          variant="plain"
          label={t('common.cancel')}
          aria-label={t('chat.feed.cancelInstruction')}
          disabled={isCancelling}
          onPress={() =>
            chat.cancelInstruction(instruction.id).catch(showError)
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.xs },
  sessionNote: { paddingBottom: spacing.sm, textAlign: 'center' },
  trailingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderBottomRightRadius: spacing.xs,
  },
});
