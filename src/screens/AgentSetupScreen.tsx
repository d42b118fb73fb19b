import { useTranslation } from 'react-i18next';
import { SetupPanel } from '../components/chat/setup/SetupPanel';
import { ToolScreen } from '../components/tools/ToolScreen';
import { useHostAgents } from '../hooks/useAgents';

interface Props {
  hostId: string;
  onBack(): void;
  onOpenTerminal(): void;
}

/** Updates the current agent or changes its credentials. One that is not ready has its setup in the chat screen. */
export function AgentSetupScreen({ hostId, onBack, onOpenTerminal }: Props) {
  const { t } = useTranslation();
  const agent = useHostAgents(hostId)?.currentChat?.agent;
  return (
    <ToolScreen hostId={hostId} title={t('chat.setup.title')} onBack={onBack}>
      {agent && (
        <SetupPanel
          hostId={hostId}
          agent={agent}
          onOpenTerminal={onOpenTerminal}
        />
      )}
    </ToolScreen>
  );
}
