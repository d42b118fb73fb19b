import { useTranslation } from 'react-i18next';
import type { PromptOf } from '../../services/connections/createPromptQueue';
import { Banner, Button } from '../ui';
import { PromptSheet } from './PromptSheet';

export function WebApprovalPrompt({
  prompt,
}: {
  prompt: PromptOf<'webApproval'>;
}) {
  const { t } = useTranslation();
  return (
    <PromptSheet
      prompt={prompt}
      title={t('connections.webApproval.title')}
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={prompt.cancel}
        />
      }
    >
      <Banner rounded isBusy message={t('connections.webApproval.waiting')} />
    </PromptSheet>
  );
}
