import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AGENTS } from '../../agents/agents';
import { useHostSetup } from '../../hooks/useAgents';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';
import { Banner } from '../ui';
import { parseSetupTag, type SetupTask } from './commandTabs';
import { describeCli } from './setup/describeCli';
import { SignInActions } from './setup/SignInActions';

interface SetupResultProps {
  tab: TerminalTab;
  task: SetupTask;
  onDone(): void;
}

/** Checks the server, because a command that ended during a dropped connection has no exit code. */
function SetupResult({
  tab: { id, hostId },
  task: { step, agent },
  onDone,
}: SetupResultProps) {
  const { t } = useTranslation();
  const { agents, terminal } = useServices();
  const hostSetup = useHostSetup(hostId);
  const cli = hostSetup?.clis?.[agent];

  useLayoutEffect(() => {
    void agents.setup.checkHost(hostId);
  }, [agents, hostId]);

  function closeTab(): void {
    void terminal.closeTab(id);
    // The terminal screen goes back by itself when its last tab closes.
    if (terminal.store.getState().tabs.length > 0) {
      onDone();
    }
  }

  const action = {
    label: cli?.isReady ? t('chat.signIn.done') : t('chat.signIn.backToSetup'),
    onPress: closeTab,
  };
  if (hostSetup?.isChecking) {
    return (
      <Banner isBusy message={t('chat.signIn.checking')} action={action} />
    );
  }
  if (!cli || hostSetup.error) {
    return (
      <Banner
        tone="warning"
        icon={CircleAlert}
        message={t('chat.checkFailed')}
        action={action}
      />
    );
  }
  const hasSucceeded =
    step === 'install' ? cli.version !== null : cli.isSignedIn;
  return (
    <Banner
      tone={hasSucceeded ? 'success' : 'warning'}
      icon={hasSucceeded ? CircleCheck : CircleAlert}
      message={`${AGENTS[agent].name}: ${describeCli(t, cli)}`}
      action={action}
    />
  );
}

interface Props {
  tabId: string;
  onOpenUrl(url: string): void;
  onDone(): void;
}

/** Drawn below a terminal tab that installs an agent or signs in to one. */
export function SignInAccessory({ tabId, onOpenUrl, onDone }: Props) {
  const { terminal } = useServices();
  const tab = useStore(terminal.store, state =>
    state.tabs.find(({ id }) => id === tabId),
  );
  const task = tab && parseSetupTag(tab.tag);
  if (!task) {
    return null;
  }
  if (tab.status.state === 'ended') {
    return <SetupResult tab={tab} task={task} onDone={onDone} />;
  }
  return (
    task.step === 'signIn' && (
      <SignInActions
        tab={tab}
        takesPastedCode={task.agent === 'agentA'}
        onOpenUrl={onOpenUrl}
      />
    )
  );
}
