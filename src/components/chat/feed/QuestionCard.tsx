import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  AgentQuestion,
  ItemOfType,
} from '../../../agents/transcript/items';
import { spacing, useTheme } from '../../../theme';
import { AppText, Row, useDialogs } from '../../ui';
import { useChatView, useRowState } from '../ChatViewContext';
import { FeedCard } from './FeedCard';
import { PendingRequest } from './PendingRequest';

interface AnswerDraft {
  labels: string[];
  ownText: string;
}

const EMPTY_DRAFT: AnswerDraft = { labels: [], ownText: '' };

const OPTION_ICONS = {
  radio: { checked: CircleDot, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

function formatAnswer({ labels, ownText }: AnswerDraft): string {
  return [...labels, ownText].filter(Boolean).join(', ');
}

interface QuestionFieldProps {
  question: AgentQuestion;
  draft: AnswerDraft;
  onChange(draft: AnswerDraft): void;
}

function QuestionField({
  question: { question, options, multiSelect },
  draft,
  onChange,
}: QuestionFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { promptText } = useDialogs();
  const role = multiSelect ? 'checkbox' : 'radio';
  // In a single choice, an option and the user's own text replace each other.
  const retainedDraft = multiSelect ? draft : EMPTY_DRAFT;

  function toggleOption(label: string): void {
    const { labels } = retainedDraft;
    onChange({
      ...retainedDraft,
      labels: labels.includes(label)
        ? labels.filter(other => other !== label)
        : [...labels, label],
    });
  }

  // A sheet stays above the keyboard, which a field inside the list would not.
  const promptForOwnText = () =>
    promptText({
      title: question,
      label: t('chat.request.ownAnswer'),
      confirmLabel: t('common.save'),
      initialValue: draft.ownText,
      onSubmit: async text =>
        onChange({ ...retainedDraft, ownText: text.trim() }),
    });

  function renderMark(isChecked: boolean) {
    const Icon = OPTION_ICONS[role][isChecked ? 'checked' : 'unchecked'];
    return (
      <Icon size={20} color={isChecked ? colors.accent : colors.secondary} />
    );
  }

  return (
    <View role="group" aria-label={question} style={styles.question}>
      <AppText selectable>{question}</AppText>
      <FeedCard>
        {options.map(({ label, description }, index) => {
          const isChecked = draft.labels.includes(label);
          return (
            <Row
              key={index}
              role={role}
              aria-checked={isChecked}
              label={label}
              description={description}
              accessory={renderMark(isChecked)}
              onPress={() => toggleOption(label)}
            />
          );
        })}
        <Row
          label={t('chat.request.ownAnswer')}
          description={draft.ownText}
          accessory={renderMark(draft.ownText !== '')}
          onPress={promptForOwnText}
        />
      </FeedCard>
    </View>
  );
}

export function QuestionCard({ request }: { request: ItemOfType<'request'> }) {
  const { id, questions, status, answers } = request;
  const { t } = useTranslation();
  const { agentName } = useChatView();
  const [drafts, setDrafts] = useRowState<Record<number, AnswerDraft>>(
    `answers:${id}`,
    {},
  );
  const getDraft = (index: number) => drafts[index] ?? EMPTY_DRAFT;

  if (status !== 'pending') {
    return (
      <FeedCard padded>
        {questions.map(({ question }, index) => (
          <View key={index}>
            <AppText variant="footnote" color="secondary">
              {question}
            </AppText>
            <AppText selectable>
              {answers[index] ?? t('chat.stepStates.expired')}
            </AppText>
          </View>
        ))}
      </FeedCard>
    );
  }
  return (
    <PendingRequest
      itemId={id}
      title={t('chat.request.question', { name: agentName })}
      confirmLabel={t('chat.request.answer')}
      cancelLabel={t('chat.request.skip')}
      answers={questions.map((_question, index) =>
        formatAnswer(getDraft(index)),
      )}
    >
      {questions.map((question, index) => (
        <QuestionField
          key={index}
          question={question}
          draft={getDraft(index)}
          onChange={draft => setDrafts({ ...drafts, [index]: draft })}
        />
      ))}
    </PendingRequest>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm, paddingBottom: spacing.sm },
});
