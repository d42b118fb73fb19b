// The entry point of debug builds.
import '../../src/platform/native/installGlobals';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { emulators } from '../../firebase.json';
import type { FirebaseClients } from '../../src/platform/cloud';
import { createFirebaseConnector } from '../../src/platform/native/createFirebaseConnector';
import { createNativePlatform } from '../../src/platform/native/createNativePlatform';
import type { Platform } from '../../src/platform/Platform';
import { createRemote } from '../../src/remote/createRemote';
import { createLocalBilling } from '../billing/createLocalBilling';
import { EMULATOR_PROJECT } from '../firebase/emulatorProject';

/** The emulators run on the machine that Metro runs on. */
function connectEmulators({ auth, firestore }: FirebaseClients): void {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const hostname = new URL(scriptURL).hostname || 'localhost';
  connectAuthEmulator(auth, `http://${hostname}:${emulators.auth.port}`);
  connectFirestoreEmulator(firestore, hostname, emulators.firestore.port);
}

const nativePlatform = createNativePlatform(createRemote());
const platform: Platform = {
  ...nativePlatform,
  billing: createLocalBilling(nativePlatform),
  connectFirebase: createFirebaseConnector(EMULATOR_PROJECT, connectEmulators),
};

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
