import { SyncScreen } from '../../screens/SyncScreen';
import type { RouteProps } from '../routeParams';
import { withProGate } from '../withProGate';

function SyncRoute({ navigation }: RouteProps<'Sync'>) {
  return <SyncScreen onBack={navigation.goBack} />;
}

export const syncRoutes = { Sync: withProGate(SyncRoute) };
