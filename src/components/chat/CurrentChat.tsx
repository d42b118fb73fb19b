import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AGENTS } from '../../agents/agents';
import type { AgentChat } from '../../agents/memory/records';
import { useHostSetup } from '../../hooks/useAgents';
import { useServices } from '../../hooks/useServices';
import { ConnectionBanner } from '../connections/ConnectionBanner';
import { Banner } from '../ui';
import { ChatView } from './ChatView';
import type { ChatCallbacks } from './ChatViewContext';
import { SetupPanel } from './setup/SetupPanel';

interface Props {
  record: AgentChat;
  isFocused: boolean;
  callbacks: ChatCallbacks;
  onOpenTerminal(): void;
}

/** A host's current chat, or its agent's setup once that is known to be needed. */
export function CurrentChat({ onOpenTerminal, ...chatProps }: Props) {
  const { record, isFocused } = chatProps;
  const { hostId, agent } = record;
  const { t } = useTranslation();
  const { setup } = useServices().agents;
  const needsSetup = useHostSetup(hostId)?.clis?.[agent].isReady === false;
  const [isSetupHidden, setIsSetupHidden] = useState(false);

  // The user may have installed the CLI or signed in from a shell meanwhile.
  const checkAgain = useEffectEvent(
    () => needsSetup && setup.checkHost(hostId),
  );
  useEffect(() => {
    if (isFocused) {
      void checkAgain();
    }
  }, [isFocused]);

  if (needsSetup && !isSetupHidden) {
    return (
      <>
        <ConnectionBanner hostId={hostId} />
        <SetupPanel
          hostId={hostId}
          agent={agent}
          onOpenTerminal={onOpenTerminal}
        >
          {record.lastInstructionAt !== null && (
            <Banner
              rounded
              tone="accent"
              message={t('chat.setup.chatIsKept')}
              action={{
                label: t('chat.setup.showMessages'),
                onPress: () => setIsSetupHidden(true),
              }}
            />
          )}
        </SetupPanel>
      </>
    );
  }
  return (
    <>
      {needsSetup && (
        <Banner
          tone="warning"
          message={t('chat.setup.notReady', { name: AGENTS[agent].name })}
          action={{
            label: t('chat.setup.open'),
            onPress: () => setIsSetupHidden(false),
          }}
        />
      )}
      <ChatView {...chatProps} />
    </>
  );
}
