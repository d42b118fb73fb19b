import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { findFreePort, LOOPBACK_ADDRESS } from '../servers/support/ports';
import { findProgram } from '../servers/support/programs';
import { startProcess } from '../servers/support/startProcess';
import { EMULATOR_PROJECT, type EmulatorPorts } from './emulatorProject';

const RULES_PATH = path.resolve(__dirname, '../../firestore.rules');
const START_TIMEOUT_MS = 180_000;

export interface Emulators {
  ports: EmulatorPorts;
  stop(): Promise<void>;
}

export async function findEmulatorPorts(): Promise<EmulatorPorts> {
  return { auth: await findFreePort(), firestore: await findFreePort() };
}

async function findFreeAddress() {
  return { host: LOOPBACK_ADDRESS, port: await findFreePort() };
}

function writeJson(filePath: string, value: unknown): void {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, JSON.stringify(value));
}

/** Starts empty Auth and Firestore emulators on free ports, with the project's rules. */
export async function startEmulators(
  options: { ports?: EmulatorPorts; signal?: AbortSignal } = {},
): Promise<Emulators> {
  const { ports = await findEmulatorPorts(), signal } = options;
  const program = findProgram('firebase', 'firebase-tools, from npm');
  findProgram('java', 'default-jre-headless');
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'paguro-firebase-'));
  const emulators = {
    auth: { host: LOOPBACK_ADDRESS, port: ports.auth },
    firestore: {
      host: LOOPBACK_ADDRESS,
      port: ports.firestore,
      websocketPort: await findFreePort(),
    },
    hub: await findFreeAddress(),
    logging: await findFreeAddress(),
    ui: { enabled: false },
  };
  fs.copyFileSync(RULES_PATH, path.join(directory, 'firestore.rules'));
  writeJson(path.join(directory, 'firebase.json'), {
    firestore: { rules: 'firestore.rules' },
    emulators,
  });
  // A recent fetch time stops the CLI from downloading its message of the day.
  writeJson(path.join(directory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });

  const removeDirectory = () =>
    fs.rmSync(directory, { recursive: true, force: true });
  const server = await startProcess({
    program,
    args: [
      'emulators:start',
      '--only',
      'auth,firestore',
      '--project',
      EMULATOR_PROJECT.projectId,
    ],
    cwd: directory,
    environment: {
      PATH: process.env.PATH,
      // The CLI keeps the Firestore emulator's jar under HOME.
      HOME: process.env.HOME,
      XDG_CONFIG_HOME: directory,
      TMPDIR: directory,
      NO_UPDATE_NOTIFIER: '1',
      // Stops Google's auth library from probing for a cloud metadata server.
      METADATA_SERVER_DETECTION: 'none',
    },
    runAsCurrentUser: true,
    isReady: output => output.includes('All emulators ready'),
    startTimeoutMs: START_TIMEOUT_MS,
    signal,
    stopSignal: 'SIGINT',
  }).catch(error => {
    removeDirectory();
    throw error;
  });

  return {
    ports,
    async stop() {
      await server.stop();
      removeDirectory();
    },
  };
}
