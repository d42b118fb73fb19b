import Activity from 'lucide-react-native/icons/activity';
import Cable from 'lucide-react-native/icons/cable';
import Database from 'lucide-react-native/icons/database';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { Host } from '../../services/hosts/hostSchema';
import { useDialogs, type Option } from '../ui';
import type { HostDestination, OpenHostDestination } from './hostDestination';
import { useDeleteHost } from './useDeleteHost';

const SERVER_TOOLS = [
  { value: 'panel', icon: Activity },
  { value: 'search', icon: Search },
  { value: 'git', icon: GitBranch },
  { value: 'tunnels', icon: Cable },
  { value: 'databases', icon: Database },
] as const;

/** Returns a function that shows a card's More sheet and runs the chosen action. */
export function useHostMenu(
  host: Host,
  isActive: boolean,
  onOpen: OpenHostDestination,
): () => Promise<void> {
  const { t } = useTranslation();
  const { connections } = useServices();
  const { chooseOption } = useDialogs();
  const deleteHost = useDeleteHost();

  return async () => {
    const options: Option<HostDestination | 'disconnect' | 'delete'>[] = [];
    if (host.protocol === 'ssh') {
      options.push(
        ...SERVER_TOOLS.map(tool => ({
          ...tool,
          label: t(`hosts.tools.${tool.value}`),
        })),
      );
    }
    if (isActive) {
      options.push({
        value: 'disconnect',
        icon: Unplug,
        label: t('hosts.disconnect'),
      });
    }
    options.push({
      value: 'delete',
      icon: Trash,
      label: t('hosts.deleteHost'),
      isDestructive: true,
    });

    const action = await chooseOption({ title: host.name, options });
    if (action === 'delete') {
      await deleteHost(host);
    } else if (action === 'disconnect') {
      connections.disconnectHost(host.id);
    } else if (action) {
      onOpen(host.id, action);
    }
  };
}
