import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setHiddenInAppSwitcher(isHidden: boolean): void;
  clearFocus(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PaguroScreenPrivacy');
