import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  ChatItem,
  ItemOfType,
  RunFailure,
} from '../../../agents/transcript/items';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { AppText, Button, IconButton, useCopyText, useDialogs } from '../../ui';
import { useChatState, useChatView } from '../ChatViewContext';
import { formatDuration } from '../formatDuration';
import { TextExcerpt } from './Excerpt';
import { FeedCard } from './FeedCard';
import { RunProgress } from './RunProgress';

/** An update, another sign-in or another key can fix these. */
const SETUP_FAILURES: RunFailure['reason'][] = [
  'providerError',
  'cliOutdated',
  'cliFailed',
];

interface Props {
  runEnd: ItemOfType<'runEnd'>;
}

function findFinalReply(
  items: ChatItem[],
  runEnd: ChatItem,
): string | undefined {
  const previousItem = items[items.lastIndexOf(runEnd) - 1];
  return previousItem?.type === 'reply' ? previousItem.text : undefined;
}

function RecoveryButtons({ reason }: { reason?: RunFailure['reason'] }) {
  const { t } = useTranslation();
  const { chat, onOpenSetup } = useChatView();
  const { showError } = useDialogs();
  const startsNewSession = reason === 'sessionGone';
  return (
    <View style={styles.buttons}>
      <Button
        compact
        variant="tinted"
        label={
          startsNewSession
            ? t('chat.feed.startNewSession')
            : t('chat.feed.sendAgain')
        }
        onPress={() =>
          chat.resendLastInstruction({ startsNewSession }).catch(showError)
        }
      />
      {reason && SETUP_FAILURES.includes(reason) && (
        <Button
          compact
          variant="secondary"
          label={t('chat.setup.title')}
          onPress={() => onOpenSetup()}
        />
      )}
    </View>
  );
}

function FailureCard({ runEnd: { id, failure } }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLatest = useChatState(
    state =>
      state.items.at(-1)?.id === id && state.queuedInstructions.length === 0,
  );
  return (
    <FeedCard padded style={{ borderColor: colors.danger }}>
      <AppText bold variant="footnote" color="danger">
        {failure
          ? t(`agents.failures.${failure.reason}`)
          : t('chat.interrupted')}
      </AppText>
      {!!failure?.detail && (
        <TextExcerpt id={`${id}/failure`} content={failure.detail}>
          {text => (
            <AppText selectable variant="footnote">
              {text}
            </AppText>
          )}
        </TextExcerpt>
      )}
      {isLatest && <RecoveryButtons reason={failure?.reason} />}
    </FeedCard>
  );
}

export function RunSummary({ runEnd }: Props) {
  const { outcome, durationSeconds } = runEnd;
  const { t } = useTranslation();
  const copyText = useCopyText();
  const finalReply = useChatState(state => findFinalReply(state.items, runEnd));
  return (
    <View style={styles.summary}>
      <RunProgress {...runEnd} />
      {(outcome === 'failed' || outcome === 'interrupted') && (
        <FailureCard runEnd={runEnd} />
      )}
      <View style={styles.outcome}>
        <AppText variant="footnote" color="secondary">
          {t(`chat.outcomes.${outcome}`)}
          {!!durationSeconds && ` · ${formatDuration(t, durationSeconds)}`}
        </AppText>
        {!!finalReply && (
          <IconButton
            icon={Copy}
            iconSize={16}
            color="secondary"
            label={t('chat.feed.copyReply')}
            onPress={() => copyText(finalReply)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  outcome: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
