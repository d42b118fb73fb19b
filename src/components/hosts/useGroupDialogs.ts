import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { HostGroup } from '../../services/hosts/hostSchema';
import { useDialogs } from '../ui';

export function useGroupDialogs() {
  const { t } = useTranslation();
  const { groups } = useServices();
  const { promptText, confirmAction } = useDialogs();

  function promptNewGroup() {
    return promptText({
      title: t('hosts.groups.new'),
      label: t('hosts.groups.name'),
      confirmLabel: t('common.create'),
      onSubmit: groups.createGroup,
    });
  }

  function promptGroupName(group: HostGroup) {
    return promptText({
      title: t('hosts.groups.renameTitle'),
      label: t('hosts.groups.name'),
      initialValue: group.name,
      confirmLabel: t('common.rename'),
      onSubmit: name => groups.renameGroup(group.id, name),
    });
  }

  async function confirmGroupDeletion(group: HostGroup) {
    const isConfirmed = await confirmAction({
      title: t('hosts.deleteTitle', { name: group.name }),
      message: t('hosts.groups.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await groups.deleteGroup(group.id);
    }
  }

  return { promptNewGroup, promptGroupName, confirmGroupDeletion };
}
