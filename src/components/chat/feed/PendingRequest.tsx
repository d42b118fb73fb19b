import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import { AppText, Banner, SheetButtons, useDialogs } from '../../ui';
import { useChatState, useChatView } from '../ChatViewContext';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { FeedCard } from './FeedCard';

interface Props {
  itemId: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** One per question. Confirming is disabled while any is empty. */
  answers?: string[];
  children: ReactNode;
}

/** The frame and buttons of a request that the agent is waiting on. */
export function PendingRequest({
  itemId,
  title,
  answers,
  children,
  ...labels
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { chat } = useChatView();
  const { showError } = useDialogs();
  const isAnswering = useChatState(state =>
    state.answeringItemIds.includes(itemId),
  );
  const isGuarded = useDoubleTapGuard(itemId);
  return (
    <FeedCard
      padded
      role="group"
      aria-label={title}
      style={{ borderColor: colors.warning }}
    >
      <AppText bold color="warning" aria-live="polite">
        {title}
      </AppText>
      {children}
      {isAnswering ? (
        <Banner rounded isBusy message={t('chat.request.sending')} />
      ) : (
        <SheetButtons
          {...labels}
          isConfirmDisabled={isGuarded || answers?.includes('')}
          onConfirm={() =>
            chat
              .answerRequest(itemId, { isAllowed: true, answers })
              .catch(showError)
          }
          onCancel={() =>
            chat.answerRequest(itemId, { isAllowed: false }).catch(showError)
          }
        />
      )}
    </FeedCard>
  );
}
