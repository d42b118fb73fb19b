import './src/platform/native/installGlobals';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { firebase as firebaseOptions, name as appName } from './app.json';
import { RedactingBoundary } from './src/components/errors/RedactingBoundary';
import { redactUncaughtErrors } from './src/platform/native/crashReporter';
import { createFirebaseConnector } from './src/platform/native/createFirebaseConnector';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createRemote } from './src/remote/createRemote';

redactUncaughtErrors();

const platform = {
  ...createNativePlatform(createRemote()),
  connectFirebase: firebaseOptions
    ? createFirebaseConnector(firebaseOptions)
    : undefined,
};

function Root() {
  return (
    <RedactingBoundary>
      <App platform={platform} />
    </RedactingBoundary>
  );
}

AppRegistry.registerComponent(appName, () => Root);
