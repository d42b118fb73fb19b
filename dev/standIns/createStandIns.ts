import { createLocalBilling } from '../billing/createLocalBilling';
import {
  createDeviceStandIns,
  type DeviceOptions,
} from './createDeviceStandIns';
import { createStorageControls, type Stores } from './createStorageControls';

/** The stand-ins and controls that the browser preview and the Node test platform share. */
export function createStandIns(stores: Stores, options: DeviceOptions) {
  const device = createDeviceStandIns(options);
  const storage = createStorageControls(stores);
  const { setEntitlement, setPurchasesFailing, ...billing } =
    createLocalBilling({
      storage: stores.storage,
      network: device.platform.network,
    });
  return {
    platform: { ...device.platform, ...storage.platform, billing },
    controls: {
      ...device.controls,
      ...storage.controls,
      setEntitlement,
      setPurchasesFailing,
    },
  };
}
