import GitBranch from 'lucide-react-native/icons/git-branch';
import Settings from 'lucide-react-native/icons/settings-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AGENTS } from '../../agents/agents';
import type { ChatSummary } from '../../agents/types';
import { useServices } from '../../hooks/useServices';
import { AppError } from '../../utils/errors';
import { SESSION_ICONS } from '../sessions/sessionAppearance';
import { useDialogs, type Option } from '../ui';
import { showCommandTab } from './commandTabs';

interface Callbacks {
  onOpenTerminal(): void;
  onOpenGit?(projectPath: string): void;
  onOpenSetup?(): void;
}

/** Returns a function that shows a chat's menu. Its `chat` is `undefined` before the first instruction. */
export function useChatMenu({
  onOpenTerminal,
  onOpenGit,
  onOpenSetup,
}: Callbacks) {
  const { t } = useTranslation();
  const { agents, terminal } = useServices();
  const { chooseOption, confirmAction, showError } = useDialogs();

  async function continueInTerminal({
    id,
    hostId,
    agent,
    activity,
  }: ChatSummary) {
    if (activity === 'working' || activity === 'needsInput') {
      throw new AppError(
        'agentRunInProgress',
        `Chat "${id}" has an active run`,
      );
    }
    // The check discovers the PATH that the command needs.
    await agents.setup.ensureChecked(hostId);
    showCommandTab(terminal, {
      hostId,
      command: agents.buildResumeCommand(id),
      title: AGENTS[agent].name,
      tag: `agentChat:${id}`,
    });
    onOpenTerminal();
  }

  async function deleteChat({ id }: ChatSummary) {
    const isConfirmed = await confirmAction({
      title: t('chat.history.deleteTitle'),
      message: t('chat.history.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await agents.deleteChat(id);
    }
  }

  function listOptions(chat: ChatSummary | undefined) {
    const options: Option<() => void | Promise<void>>[] = [];
    if (chat?.remoteSessionId) {
      options.push({
        label: t('chat.continueInTerminal'),
        icon: SESSION_ICONS.terminal,
        value: () => continueInTerminal(chat),
      });
    }
    if (chat && onOpenGit) {
      options.push({
        label: t('hosts.tools.git'),
        icon: GitBranch,
        value: () => onOpenGit(chat.projectPath),
      });
    }
    if (onOpenSetup) {
      options.push({
        label: t('chat.setup.title'),
        icon: Settings,
        value: onOpenSetup,
      });
    }
    if (chat) {
      options.push({
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        value: () => deleteChat(chat),
      });
    }
    return options;
  }

  return (chat: ChatSummary | undefined) =>
    chooseOption({
      title: chat?.title || t('chat.options'),
      options: listOptions(chat),
    })
      .then(runAction => runAction?.())
      .catch(showError);
}
