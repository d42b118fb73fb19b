import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { PromptOf } from '../../services/connections/createPromptQueue';
import { SheetButtons, TextField } from '../ui';
import { PromptSheet } from './PromptSheet';
import { ServerMessage } from './ServerMessage';

/** The server's own questions in a keyboard-interactive login, such as a one-time code. */
export function ChallengePrompt({ prompt }: { prompt: PromptOf<'challenge'> }) {
  const { t } = useTranslation();
  const {
    name,
    instructions,
    prompts: questions,
    wasRejected,
  } = prompt.challenge;
  const [answers, setAnswers] = useState(() => questions.map(() => ''));
  const inputs = useRef<(TextInput | null)[]>([]);
  const lastIndex = questions.length - 1;
  const submitAnswers = () => prompt.submit(answers);

  function setAnswer(changedIndex: number, text: string): void {
    setAnswers(previous =>
      previous.map((answer, index) => (index === changedIndex ? text : answer)),
    );
  }

  return (
    <PromptSheet
      hasFocusedField
      prompt={prompt}
      title={t('connections.challenge.title')}
      hasTypedText={answers.some(Boolean)}
      footer={
        <SheetButtons
          confirmLabel={t('connections.challenge.submit')}
          onConfirm={submitAnswers}
          onCancel={prompt.cancel}
        />
      }
    >
      <ServerMessage text={`${name}\n${instructions}`} />
      {questions.map(({ text, echo }, index) => (
        <TextField
          key={index}
          ref={input => {
            inputs.current[index] = input;
          }}
          autoFocus={index === 0}
          secureTextEntry={!echo}
          autoComplete="one-time-code"
          enterKeyHint={index === lastIndex ? 'go' : 'next'}
          label={
            text.trim().replace(/:$/, '') || t('connections.challenge.answer')
          }
          value={answers[index]}
          error={
            wasRejected && index === lastIndex
              ? t('connections.challenge.rejected')
              : undefined
          }
          onChangeText={answer => setAnswer(index, answer)}
          onSubmitEditing={
            index === lastIndex
              ? submitAnswers
              : () => inputs.current[index + 1]?.focus()
          }
        />
      ))}
    </PromptSheet>
  );
}
