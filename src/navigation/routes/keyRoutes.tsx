import { useIsFocused } from '@react-navigation/native';
import { KeyImportScreen } from '../../screens/KeyImportScreen';
import { SshKeysScreen } from '../../screens/SshKeysScreen';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';

function SshKeysRoute() {
  const { goBack, openRoute } = useAppNavigation();
  return (
    <SshKeysScreen
      isFocused={useIsFocused()}
      onBack={goBack}
      onImportKey={() => openRoute('KeyImport')}
    />
  );
}

function KeyImportRoute() {
  return <KeyImportScreen {...useDiscardGuard()} />;
}

export const keyRoutes = { SshKeys: SshKeysRoute, KeyImport: KeyImportRoute };
