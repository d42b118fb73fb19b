import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AGENTS } from '../../agents/agents';
import type { AgentSetup } from '../../agents/setup/createAgentSetup';
import { useHostSetup } from '../../hooks/useAgents';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';
import { Banner, useDialogs } from '../ui';
import { parseSetupTag, type SetupTask } from './commandTabs';
import { describeCli } from './setup/describeCli';
import { SignInActions } from './setup/SignInActions';

interface SetupResultProps {
  tab: TerminalTab;
  task: SetupTask;
  onDone(): void;
}

/** Asks the server, because a command that ended during a dropped connection has no exit code. */
async function checkResult(
  setup: AgentSetup,
  hostId: string,
  { step, agent }: SetupTask,
): Promise<void> {
  await setup.checkHost(hostId);
  const cli = setup.store.getState().hosts.get(hostId)?.clis?.[agent];
  if (step === 'signIn' && cli?.isSignedIn) {
    await setup.setUsesApiKey(hostId, agent, false);
  }
}

function SetupResult({
  tab: { id, hostId },
  task: { step, agent },
  onDone,
}: SetupResultProps) {
  const { t } = useTranslation();
  const { agents, terminal } = useServices();
  const hostSetup = useHostSetup(hostId);
  const cli = hostSetup?.clis?.[agent];

  const { showError } = useDialogs();

  useLayoutEffect(() => {
    checkResult(agents.setup, hostId, { step, agent }).catch(showError);
  }, [agents, hostId, step, agent, showError]);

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

function SetupTabAccessory({
  tab,
  task,
  onOpenUrl,
  onDone,
}: SetupResultProps & Pick<Props, 'onOpenUrl'>) {
  const { id, hostId, status } = tab;
  const { terminal } = useServices();
  const { state } = useConnectionStatus(hostId);
  const isSignIn = task.step === 'signIn';
  const isDetached =
    isSignIn &&
    status.state === 'ended' &&
    status.exitCode === null &&
    state !== 'closed';

  // Without tmux, a dropped connection ends the tab. Its command attaches to the same sign-in again.
  useEffect(() => {
    if (isDetached) {
      terminal.restartTab(id);
    }
  }, [terminal, id, isDetached]);

  if (status.state === 'ended' && !isDetached) {
    return <SetupResult tab={tab} task={task} onDone={onDone} />;
  }
  return (
    isSignIn && (
      <SignInActions
        tab={tab}
        takesPastedCode={task.agent === 'agentA'}
        onOpenUrl={onOpenUrl}
      />
    )
  );
}

interface Props {
  tabId: string;
  onOpenUrl(url: string): void;
  onDone(): void;
}

/** Drawn below a terminal tab that installs an agent or signs in to one. */
export function SignInAccessory({ tabId, ...callbacks }: Props) {
  const { terminal } = useServices();
  const tab = useStore(terminal.store, state =>
    state.tabs.find(({ id }) => id === tabId),
  );
  const task = tab && parseSetupTag(tab.tag);
  return task && <SetupTabAccessory tab={tab} task={task} {...callbacks} />;
}
