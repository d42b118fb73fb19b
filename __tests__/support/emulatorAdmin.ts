import {
  EMULATOR_PROJECT,
  type EmulatorPorts,
} from '../../dev/firebase/emulatorProject';

const { projectId } = EMULATOR_PROJECT;
const DOCUMENTS_PATH = `/v1/projects/${projectId}/databases/(default)/documents`;

/** Server-side access to a Firestore emulator that the test started. */
export function createEmulatorAdmin(ports: EmulatorPorts) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await fetch(`http://127.0.0.1:${ports.firestore}${path}`, {
      method,
      // The emulator's documented credential for the Admin SDK.
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}`);
    }
    return response.json();
  }

  return {
    /** Every document of the account, in the REST format. */
    async listDocuments(accountId?: string) {
      const parentPath = accountId ? `/users/${accountId}` : '';
      const results = await sendRequest(
        'POST',
        `${DOCUMENTS_PATH}${parentPath}:runQuery`,
        { structuredQuery: { from: [{ allDescendants: true }] } },
      );
      return results.flatMap(result => result.document ?? []);
    },
    readFields: async (path: string) =>
      (await sendRequest('GET', `${DOCUMENTS_PATH}/${path}`)).fields,
    writeFields: (path: string, fields: unknown) =>
      sendRequest('PATCH', `${DOCUMENTS_PATH}/${path}`, { fields }),
    setRules: (content: string) =>
      sendRequest('PUT', `/emulator/v1/projects/${projectId}:securityRules`, {
        rules: { files: [{ content }] },
      }),
  };
}
