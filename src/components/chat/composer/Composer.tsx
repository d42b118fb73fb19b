import { useMutation } from '@tanstack/react-query';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, typeScale, useTheme } from '../../../theme';
import { IconButton, useDialogs } from '../../ui';
import { useChatState, useChatView } from '../ChatViewContext';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { DraftImages } from './DraftImages';

const LINE_HEIGHT = 20;
const MAX_VISIBLE_LINE_COUNT = 6;

export function Composer() {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { chat, agentName } = useChatView();
  const { showError } = useDialogs();
  const { text, imageNames } = useChatState(state => state.draft);
  const isLoaded = useChatState(state => state.isLoaded);
  const isRunning = useChatState(
    state => state.activeRun !== null || state.queuedInstructions.length > 0,
  );
  const [sendCount, setSendCount] = useState(0);
  const isStopGuarded = useDoubleTapGuard(sendCount);
  const attachment = useMutation({
    mutationFn: () => chat.attachImages(),
    onError: showError,
  });
  const hasDraft = text.trim() !== '' || imageNames.length > 0;

  function sendDraft(): void {
    setSendCount(sendCount + 1);
    chat.sendDraft().catch(showError);
  }

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.card, borderColor: colors.hairline },
      ]}
    >
      {imageNames.length > 0 && <DraftImages imageNames={imageNames} />}
      <View style={styles.row}>
        <IconButton
          icon={ImagePlus}
          color="secondary"
          label={t('chat.composer.attach')}
          disabled={attachment.isPending}
          onPress={() => attachment.mutate()}
        />
        <TextInput
          multiline
          aria-label={t('chat.composer.message')}
          placeholder={
            isRunning
              ? t('chat.composer.queuePlaceholder')
              : t('chat.composer.placeholder', { name: agentName })
          }
          // Typing before the stored draft has been read would replace it.
          readOnly={!isLoaded}
          disableFullscreenUI
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          value={text}
          onChangeText={chat.setDraftText}
          style={[styles.input, { color: colors.text }]}
        />
        {isRunning && (
          <IconButton
            icon={Square}
            iconSize={16}
            color="danger"
            label={t('chat.composer.stop')}
            disabled={isStopGuarded}
            onPress={() => chat.stopRun().catch(showError)}
            style={{ backgroundColor: colors.dangerTint }}
          />
        )}
        {(hasDraft || !isRunning) && (
          <IconButton
            filled
            icon={ArrowUp}
            label={t('chat.composer.send')}
            disabled={!hasDraft}
            onPress={sendDraft}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderRadius: MIN_TOUCH_SIZE / 2 + spacing.xs,
    borderWidth: 1,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_VISIBLE_LINE_COUNT * LINE_HEIGHT + 2 * spacing.md,
    paddingHorizontal: 0,
    // iOS ignores paddingVertical in a multiline input.
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontSize: typeScale.body,
    lineHeight: LINE_HEIGHT,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
