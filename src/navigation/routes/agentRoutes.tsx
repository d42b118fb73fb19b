import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { ChatCallbacks } from '../../components/chat/ChatViewContext';
import { useDialogs } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { AgentChatScreen } from '../../screens/AgentChatScreen';
import { AgentHistoryScreen } from '../../screens/AgentHistoryScreen';
import { AgentSetupScreen } from '../../screens/AgentSetupScreen';
import { ApiKeysScreen } from '../../screens/ApiKeysScreen';
import type { RouteProps } from '../routeParams';
import { useAppNavigation } from '../useAppNavigation';
import { withProGate } from '../withProGate';

type InnerParams = {
  AgentHistory: { hostId: string };
  AgentSetup: { hostId: string };
};

function AgentChatRoute({
  navigation,
  route,
}: RouteProps<'AgentChat', InnerParams>) {
  const { hostId, chatId } = route.params;
  const { agents } = useServices();
  const { showError } = useDialogs();
  const { openRoute, goBack } = useAppNavigation();
  const callbacks = useMemo<ChatCallbacks>(
    () => ({
      onOpenFile: path => openRoute('Editor', { file: { hostId, path } }),
      onOpenUrl: url => openRoute('Browser', { url }),
      onOpenSetup: () => navigation.navigate('AgentSetup', { hostId }),
    }),
    [hostId, navigation, openRoute],
  );

  const selectChat = useEffectEvent((id: string) =>
    agents.selectChat(id).catch(showError),
  );
  useEffect(() => {
    if (chatId) {
      void selectChat(chatId);
    }
  }, [chatId]);

  return (
    <AgentChatScreen
      key={hostId}
      hostId={hostId}
      isFocused={useIsFocused()}
      callbacks={callbacks}
      onBack={goBack}
      onOpenGit={path => openRoute('Git', { hostId, path })}
      onOpenHistory={() => navigation.navigate('AgentHistory', { hostId })}
      onOpenTerminal={() => openRoute('Terminal')}
    />
  );
}

function AgentHistoryRoute({ route }: RouteProps<'AgentHistory', InnerParams>) {
  const { openRoute, goBack } = useAppNavigation();
  return (
    <AgentHistoryScreen
      hostId={route.params.hostId}
      onBack={goBack}
      onOpenTerminal={() => openRoute('Terminal')}
    />
  );
}

function AgentSetupRoute({ route }: RouteProps<'AgentSetup', InnerParams>) {
  const { openRoute, goBack } = useAppNavigation();
  return (
    <AgentSetupScreen
      hostId={route.params.hostId}
      onBack={goBack}
      onOpenTerminal={() => openRoute('Terminal')}
    />
  );
}

function ApiKeysRoute() {
  const { openRoute, goBack } = useAppNavigation();
  return (
    <ApiKeysScreen onBack={goBack} onOpenPaywall={() => openRoute('Paywall')} />
  );
}

export const agentRoutes = {
  AgentChat: withProGate(AgentChatRoute),
  AgentHistory: withProGate(AgentHistoryRoute),
  AgentSetup: withProGate(AgentSetupRoute),
  // Not gated, so that a user whose plan has lapsed can delete a key.
  ApiKeys: ApiKeysRoute,
};
