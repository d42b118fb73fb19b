import { useTranslation } from 'react-i18next';
import type { AgentId } from '../../../agents/agentIds';
import { AGENTS } from '../../../agents/agents';
import { useServices } from '../../../hooks/useServices';
import { useDialogs } from '../../ui';

/** Returns a function that asks for an API key, and resolves to `true` once one is saved. */
export function useApiKeyPrompt() {
  const { t } = useTranslation();
  const { setup } = useServices().agents;
  const { promptText } = useDialogs();
  return (agent: AgentId) =>
    promptText({
      title: t('chat.apiKeys.name', { provider: AGENTS[agent].providerName }),
      message: t('chat.apiKeys.promptMessage', {
        url: AGENTS[agent].apiKeyUrl,
      }),
      label: t('chat.apiKeys.field'),
      confirmLabel: t('common.save'),
      monospace: true,
      secureTextEntry: true,
      onSubmit: text => setup.saveApiKey(agent, text).then(() => true),
    });
}
