import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AGENT_IDS, type AgentId } from '../agents/agentIds';
import { AGENTS } from '../agents/agents';
import { useApiKeyPrompt } from '../components/chat/setup/useApiKeyPrompt';
import {
  Banner,
  IconButton,
  Row,
  Screen,
  Section,
  useDialogs,
} from '../components/ui';
import { useAgentsWithApiKey } from '../hooks/useAgents';
import { useServices } from '../hooks/useServices';

interface Props {
  onBack(): void;
  onOpenPaywall(): void;
}

/** Saving a key needs Pro. Deleting one never does. */
export function ApiKeysScreen({ onBack, onOpenPaywall }: Props) {
  const { t } = useTranslation();
  const { agents, plan } = useServices();
  const { confirmAction, showError } = useDialogs();
  const promptForApiKey = useApiKeyPrompt();
  const agentsWithApiKey = useAgentsWithApiKey();

  async function deleteApiKey(agent: AgentId): Promise<void> {
    const provider = AGENTS[agent].providerName;
    const isConfirmed = await confirmAction({
      title: t('chat.apiKeys.deleteTitle', { provider }),
      message: t('chat.apiKeys.deleteMessage', { provider }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await agents.setup.deleteApiKey(agent);
    }
  }

  return (
    <Screen scrollable title={t('chat.apiKeys.title')} onBack={onBack}>
      <Section footer={t('chat.apiKeys.privacy')}>
        {AGENT_IDS.map(agent => {
          const { name, providerName: provider } = AGENTS[agent];
          const isSaved = agentsWithApiKey.includes(agent);
          return (
            <Row
              key={agent}
              icon={KeyRound}
              tone={isSaved ? 'accent' : 'neutral'}
              label={t('chat.apiKeys.name', { provider })}
              description={
                isSaved
                  ? t('chat.apiKeys.saved', { name })
                  : t('chat.apiKeys.notSaved', { name })
              }
              showChevron={!isSaved}
              onPress={() =>
                plan.isPro() ? promptForApiKey(agent) : onOpenPaywall()
              }
              actions={
                isSaved && (
                  <IconButton
                    icon={Trash}
                    iconSize={20}
                    color="danger"
                    label={t('chat.apiKeys.delete', { provider })}
                    onPress={() => deleteApiKey(agent).catch(showError)}
                  />
                )
              }
            />
          );
        })}
      </Section>
      <Banner rounded message={t('chat.setup.plansAreSeparate')} />
    </Screen>
  );
}
