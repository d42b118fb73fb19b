import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Save from 'lucide-react-native/icons/save';
import { useTranslation } from 'react-i18next';
import { useConnectionLease } from '../../hooks/useConnectionLease';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useHost } from '../../hooks/useHost';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import type { EditorTab } from '../../services/editor/tabSchema';
import { getBaseName } from '../../utils/remotePath';
import { ConnectionBanner } from '../connections/ConnectionBanner';
import { Banner, useDialogs } from '../ui';

function RecoveryBanner({ tab }: { tab: EditorTab }) {
  const { t } = useTranslation();
  const { editor, platform } = useServices();
  const { chooseOption, showError } = useDialogs();

  async function showOptions(): Promise<void> {
    const file = editor.getFile(tab.id);
    const name = getBaseName(tab.path);
    const runAction = await chooseOption<() => Promise<unknown>>({
      title: t('editor.recovery.title', { name }),
      options: [
        {
          label: t('editor.recovery.saveAgain'),
          icon: Save,
          value: () => file.save(),
        },
        {
          label: t('editor.recovery.restore'),
          description: t('editor.recovery.restoreHint'),
          icon: RotateCcw,
          value: () => file.restoreRecoveryCopy(),
        },
        {
          label: t('editor.recovery.export'),
          icon: Download,
          value: () =>
            platform.pickers.exportFile(file.storage.recoveryCopyPath, name),
        },
      ],
    });
    await runAction?.().catch(showError);
  }

  return (
    <Banner
      tone="warning"
      icon={CircleAlert}
      message={t('editor.recovery.notice')}
      action={{ label: t('editor.recovery.action'), onPress: showOptions }}
    />
  );
}

/** Also holds the host's login, so that a save does not wait for a new one. */
function ServerBanners({ tab }: { tab: EditorTab }) {
  const { t } = useTranslation();
  const { editor } = useServices();
  useConnectionLease(tab.hostId);
  const status = useConnectionStatus(tab.hostId);
  const repeatsConnectionError =
    status.state === 'failed' && status.error.code === tab.error?.code;

  if (!tab.documentId) {
    return !tab.error && <ConnectionBanner hostId={tab.hostId} />;
  }
  return (
    <>
      {!repeatsConnectionError && <ConnectionBanner hostId={tab.hostId} />}
      {tab.error && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={
            tab.isDirty
              ? t('editor.notSaved', { cause: translateError(t, tab.error) })
              : translateError(t, tab.error)
          }
          onDismiss={() => editor.getFile(tab.id).updateTab({ error: null })}
        />
      )}
      {tab.hasRecoveryCopy && !tab.isSaving && <RecoveryBanner tab={tab} />}
    </>
  );
}

export function EditorBanner({
  tab,
  onExport,
}: {
  tab: EditorTab;
  onExport(): void;
}) {
  const { t } = useTranslation();
  const host = useHost(tab.hostId);
  return (
    <>
      {host ? (
        <ServerBanners tab={tab} />
      ) : (
        <Banner
          tone="warning"
          message={t('editor.hostDeleted')}
          action={{ label: t('editor.export'), onPress: onExport }}
        />
      )}
      {tab.isDraftFailing && tab.isDirty && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          message={t('editor.draftFailing')}
        />
      )}
    </>
  );
}
