import { DEFAULT_HOST_FIELDS } from '../../../dev/preview/seedHosts';
import { startDelayProxy } from '../../../dev/servers/delayProxy';
import { startSshServer } from '../../../dev/servers/sshServer';
import { createServices } from '../../../src/createServices';
import { createTestPlatform } from '../../support/createTestPlatform';
import { waitUntil } from '../../support/waitUntil';

const cleanups: (() => unknown)[] = [];

export function stopAfterTest(resource) {
  cleanups.push(() => resource.stop());
  return resource;
}

// The app's timers fire only when a test advances them, so a slow machine causes no timeout.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'setImmediate',
      'clearImmediate',
      'queueMicrotask',
      'performance',
      'hrtime',
      'Date',
    ],
  });
});

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) {
    await runCleanup();
  }
  jest.useRealTimers();
  jest.restoreAllMocks();
});

export const startServer = async (options?) =>
  stopAfterTest(await startSshServer(options));

export const startProxy = async (server, options = {}) =>
  stopAfterTest(await startDelayProxy({ targetPort: server.port, ...options }));

export const countLogins = server =>
  server.readLog().match(/^Accepted \S+ for/gm)?.length ?? 0;

export async function launchApp(existingPlatform?) {
  const platform = existingPlatform ?? createTestPlatform();
  cleanups.push(platform.terminate);
  await platform.controls.setEntitlement();
  const services = await createServices(platform);
  const { connections, hosts, keys } = services;
  const listPrompts = () => connections.promptStore.getState().prompts;

  function addHost(server, { password = server.password, ...fields } = {}) {
    const { hostname, port, username } = server;
    return hosts.createHost(
      {
        ...DEFAULT_HOST_FIELDS,
        name: 'practice',
        hostname,
        port,
        username,
        ...fields,
      },
      password,
    );
  }

  async function addKeyHost(server, fields = {}) {
    const key = await keys.importKey({
      label: 'practice',
      keyText: server.privateKey,
    });
    return addHost(server, {
      authMethod: 'key',
      keyId: key.id,
      password: '',
      ...fields,
    });
  }

  async function waitForPrompt(kind) {
    const prompt = await waitUntil(() => listPrompts()[0]);
    expect(prompt.kind).toBe(kind);
    return prompt;
  }

  /** Takes a lease on a new host and trusts its key. */
  async function startLogin(host) {
    const lease = connections.acquireLease(host.id);
    (await waitForPrompt('unknownHostKey')).submit(true);
    return lease;
  }

  async function logIn(host) {
    const lease = await startLogin(host);
    await lease.waitUntilConnected();
    return lease;
  }

  function restartLogin({ hostId }) {
    connections.disconnectHost(hostId);
    connections.retryConnection(hostId);
  }

  return {
    ...services,
    platform,
    listPrompts,
    addHost,
    addKeyHost,
    waitForPrompt,
    startLogin,
    logIn,
    restartLogin,
  };
}

export const waitForState = (lease, state) =>
  waitUntil(() => lease.getStatus().state === state, {
    description: `state "${state}"`,
  });

/** Resolves to the code of the error that ends the lease's login. */
export const getFailureCode = lease =>
  lease.waitUntilConnected().then(
    () => 'connected',
    error => error.code,
  );

export async function runEcho(lease, text = 'hello') {
  const { stdout } = await lease.runCommand({
    script: 'printf %s "$1"',
    args: [text],
  });
  return stdout;
}

export function createRecorder() {
  const recorder = {
    stdout: '',
    stderr: '',
    exit: undefined,
    listener: {
      onStdout: chunk => {
        recorder.stdout += Buffer.from(chunk).toString();
      },
      onStderr: chunk => {
        recorder.stderr += Buffer.from(chunk).toString();
      },
      onClose: exit => {
        recorder.exit = exit;
      },
    },
  };
  return recorder;
}

export const TERMINAL_SIZE = { columns: 80, rows: 24 };
