import { findEmulatorPorts, startEmulators } from '../firebase/startEmulators';
import type { PracticeService } from './PracticeService';

export const syncService: PracticeService = {
  name: 'Sync',
  async start({ previewConfig, continueInBackground, signal, stopOnExit }) {
    const ports = await findEmulatorPorts();
    previewConfig.emulatorPorts = ports;
    continueInBackground();
    try {
      stopOnExit(await startEmulators({ ports, signal }));
    } catch (error) {
      previewConfig.emulatorPorts = undefined;
      throw error;
    }
    return [
      `Firebase emulators: Auth on port ${ports.auth}, Firestore on port ${ports.firestore}`,
    ];
  },
};
