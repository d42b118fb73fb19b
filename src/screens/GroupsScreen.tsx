import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useGroupDialogs } from '../components/hosts/useGroupDialogs';
import {
  EmptyState,
  IconButton,
  Row,
  Screen,
  Section,
  useDialogs,
} from '../components/ui';
import { useGroups } from '../hooks/useGroups';
import { useRecords } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';

export function GroupsScreen({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  const services = useServices();
  const groups = useGroups();
  const hosts = useRecords(services.hosts.collection);
  const { showError } = useDialogs();
  const { promptNewGroup, promptGroupName, confirmGroupDeletion } =
    useGroupDialogs();
  const moveGroup = (groupId: string, offset: -1 | 1) =>
    services.groups.moveGroup(groupId, offset).catch(showError);

  if (groups.length === 0) {
    return (
      <Screen title={t('hosts.groups.title')} onBack={onBack}>
        <EmptyState
          icon={FolderTree}
          title={t('hosts.groups.emptyTitle')}
          message={t('hosts.groups.emptyMessage')}
          action={{ label: t('hosts.groups.new'), onPress: promptNewGroup }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      scrollable
      title={t('hosts.groups.title')}
      onBack={onBack}
      actions={
        <IconButton
          icon={Plus}
          color="accent"
          label={t('hosts.groups.new')}
          onPress={promptNewGroup}
        />
      }
    >
      <Section footer={t('hosts.groups.hint')}>
        {groups.map((group, index) => (
          <Row
            key={group.id}
            label={group.name}
            aria-label={t('hosts.groups.rename', { name: group.name })}
            description={t('hosts.groups.hostCount', {
              count: hosts.filter(host => host.groupId === group.id).length,
            })}
            onPress={() => promptGroupName(group)}
            actions={
              <>
                <IconButton
                  icon={ArrowUp}
                  iconSize={18}
                  label={t('hosts.groups.moveUp', { name: group.name })}
                  disabled={index === 0}
                  onPress={() => moveGroup(group.id, -1)}
                />
                <IconButton
                  icon={ArrowDown}
                  iconSize={18}
                  label={t('hosts.groups.moveDown', { name: group.name })}
                  disabled={index === groups.length - 1}
                  onPress={() => moveGroup(group.id, 1)}
                />
                <IconButton
                  icon={Trash}
                  iconSize={18}
                  color="danger"
                  label={t('hosts.groups.delete', { name: group.name })}
                  onPress={() => confirmGroupDeletion(group).catch(showError)}
                />
              </>
            }
          />
        ))}
      </Section>
    </Screen>
  );
}
