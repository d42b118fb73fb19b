import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroups } from '../../../hooks/useGroups';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { formatHostAddress } from '../../../services/hosts/formatHostAddress';
import { listJumpHostCandidates } from '../../../services/hosts/hostList';
import { FormTextField, Section, SelectField } from '../../ui';
import { useGroupDialogs } from '../useGroupDialogs';
import type { HostForm } from './useHostForm';

const NEW_GROUP_OPTION = 'new';

export function OptionsSection({
  form,
  hostId,
}: {
  form: HostForm;
  hostId: string | undefined;
}) {
  const { t } = useTranslation();
  const groups = useGroups();
  const hosts = useRecords(useServices().hosts.collection);
  const jumpHosts = useMemo(
    () => listJumpHostCandidates(hosts, hostId),
    [hosts, hostId],
  );
  const { promptNewGroup } = useGroupDialogs();
  const { groupId, jumpHostId, protocol } = form.values;
  const noneOption = { value: null, label: t('common.none') };

  async function changeGroup(value: string | null) {
    const newGroupId =
      value === NEW_GROUP_OPTION ? (await promptNewGroup())?.id : value;
    if (newGroupId !== undefined) {
      form.updateValues({ groupId: newGroupId });
    }
  }

  return (
    <Section padded title={t('hosts.editor.optionsSection')}>
      <SelectField<string | null>
        label={t('hosts.editor.group')}
        placeholder={t('common.none')}
        value={groupId}
        options={[
          noneOption,
          ...groups.map(group => ({ value: group.id, label: group.name })),
          { value: NEW_GROUP_OPTION, label: t('hosts.groups.new'), icon: Plus },
        ]}
        onChange={changeGroup}
      />
      <FormTextField
        monospace
        control={form.control}
        name="defaultPath"
        label={t('hosts.editor.defaultDirectory')}
        placeholder="~"
      />
      {protocol !== 'ftp' && (
        <SelectField<string | null>
          label={t('hosts.editor.jumpHost')}
          hint={t('hosts.editor.jumpHostHint')}
          placeholder={t('sessions.deletedHost')}
          value={jumpHostId}
          options={[
            noneOption,
            ...jumpHosts.map(host => ({
              value: host.id,
              label: host.name,
              description: formatHostAddress(host),
            })),
          ]}
          onChange={value => form.updateValues({ jumpHostId: value })}
        />
      )}
    </Section>
  );
}
