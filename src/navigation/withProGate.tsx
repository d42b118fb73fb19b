import { useNavigation } from '@react-navigation/native';
import { useEffect, useSyncExternalStore, type ComponentType } from 'react';
import { useServices } from '../hooks/useServices';
import { PaywallScreen } from '../screens/PaywallScreen';

/** Shows the Paywall in place of a Pro route. A purchase continues to the route, and a lapse closes it. */
export function withProGate<Props extends object>(Route: ComponentType<Props>) {
  return function ProGate(props: Props) {
    const navigation = useNavigation();
    const { plan } = useServices();
    const isPro = useSyncExternalStore(plan.store.subscribe, plan.isPro);
    useEffect(() => plan.refreshEntitlement(), [plan]);
    return isPro ? (
      <Route {...props} />
    ) : (
      <PaywallScreen onBack={navigation.goBack} />
    );
  };
}
