import { useTranslation } from 'react-i18next';
import type { ItemOfType } from '../../../agents/transcript/items';
import { AppText } from '../../ui';
import { useChatView } from '../ChatViewContext';
import { ActionDetails } from './ActionDetails';
import { PendingRequest } from './PendingRequest';
import { StepCard } from './StepCard';

export function ApprovalCard({ request }: { request: ItemOfType<'request'> }) {
  const { id, action, status } = request;
  const { t } = useTranslation();
  const { agentName } = useChatView();
  if (status !== 'pending') {
    return <StepCard id={id} action={action} status={status} />;
  }
  return (
    <PendingRequest
      itemId={id}
      title={t('chat.request.approval', { name: agentName })}
      confirmLabel={t('chat.request.allow')}
      cancelLabel={t('chat.request.deny')}
    >
      <AppText bold variant="footnote">
        {t(`chat.actions.${action.kind}`)}
      </AppText>
      <ActionDetails id={id} action={action} />
    </PendingRequest>
  );
}
