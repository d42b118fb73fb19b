import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Row, useDialogs } from '../ui';

export function SignOutRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { confirmAction, showError } = useDialogs();

  async function confirmSignOut() {
    if (
      await confirmAction({
        title: t('sync.signOutTitle'),
        message: t('sync.signOutMessage'),
        confirmLabel: t('sync.signOut'),
        isDestructive: true,
      })
    ) {
      await sync.signOut();
    }
  }

  return (
    <Row
      icon={LogOut}
      tone="danger"
      label={t('sync.signOut')}
      description={email}
      onPress={() => confirmSignOut().catch(showError)}
    />
  );
}
