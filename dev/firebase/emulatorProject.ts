/** The `demo-` prefix keeps the SDK and the CLI away from any real project. */
export const EMULATOR_PROJECT = {
  projectId: 'demo-paguro',
  apiKey: 'demo-key',
};

export interface EmulatorPorts {
  auth: number;
  firestore: number;
}
