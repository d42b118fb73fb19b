import { setLogLevel } from 'firebase/firestore';
import { startEmulators } from '../../dev/firebase/startEmulators';
import { createEmulatorAdmin } from './emulatorAdmin';
import { SyncDevice } from './SyncDevice';

/** Registers Jest hooks that run the emulators for a file and stop each test's devices. */
export function setUpSyncSuite() {
  let emulators;
  const devices: SyncDevice[] = [];

  async function terminateDevices(): Promise<void> {
    await Promise.all(devices.splice(0).map(device => device.terminateApp()));
  }

  beforeAll(async () => {
    setLogLevel('silent');
    emulators = await startEmulators();
  }, 200_000);
  afterEach(terminateDevices);
  afterAll(() => emulators?.stop());

  return {
    terminateDevices,
    getAdmin: () => createEmulatorAdmin(emulators.ports),
    async launchDevice(): Promise<SyncDevice> {
      const device = new SyncDevice(emulators.ports);
      devices.push(device);
      await device.launchApp();
      return device;
    },
  };
}
