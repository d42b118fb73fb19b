import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';
import { useDialogs } from '../ui';
import { getTabName } from './useTabName';

function hasRunningProcess({
  status: { state },
  isPersistent,
}: TerminalTab): boolean {
  return state === 'connected' || (isPersistent && state !== 'ended');
}

/** Returns a function that closes a tab, after a confirmation if that ends a process. */
export function useCloseTab() {
  const { t } = useTranslation();
  const { hosts, terminal } = useServices();
  const { confirmAction } = useDialogs();

  function confirmClose(tab: TerminalTab): Promise<boolean> {
    const { name } = getTabName(tab, hosts.getHost(tab.hostId)?.name);
    return confirmAction({
      title: t('terminal.tabs.closeTitle', { name }),
      message: t('terminal.tabs.closeMessage'),
      confirmLabel: t('common.close'),
      isDestructive: true,
    });
  }

  return async (tabId: string): Promise<void> => {
    const tab = terminal.store.getState().tabs.find(({ id }) => id === tabId);
    if (tab && (!hasRunningProcess(tab) || (await confirmClose(tab)))) {
      await terminal.closeTab(tabId);
    }
  };
}
