import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { generatePassword } from '../servers/practiceAccount';
import { findFreePort, isPortFree } from '../servers/support/ports';
import {
  createScratchDirectory,
  removeScratchDirectory,
  unprivilegedUser,
} from '../servers/support/unprivileged';

const STATE_DIRECTORY =
  process.env.DEV_STATE_DIRECTORY ??
  path.resolve(__dirname, '../../.cache/dev');

const stateSchema = z.object({
  /** A temporary directory, because the spare uid may be unable to enter the checkout. */
  persistentDirectory: z.string(),
  port: z.number(),
  password: z.string(),
});

type ServerState = z.infer<typeof stateSchema>;

interface PersistentServerOptions<Server> {
  name: string;
  /** If this subdirectory is empty, the system has cleared its temporary files. */
  contentDirectoryName: string;
  startServer(state: ServerState): Promise<Server>;
}

function loadState(statePath: string, contentDirectoryName: string) {
  try {
    const state = stateSchema.parse(
      JSON.parse(fs.readFileSync(statePath, 'utf8')),
    );
    const directory = state.persistentDirectory;
    const isOwned = fs.lstatSync(directory).uid === unprivilegedUser.uid;
    const content = fs.readdirSync(path.join(directory, contentDirectoryName));
    return isOwned && content.length > 0 ? state : undefined;
  } catch {
    return undefined;
  }
}

/** Keeps a server's port, password and files between runs, so that a saved host keeps working. */
export async function startPersistentServer<Server>({
  name,
  contentDirectoryName,
  startServer,
}: PersistentServerOptions<Server>): Promise<Server> {
  const statePath = path.join(STATE_DIRECTORY, `${name}.v1.json`);
  const savedState = loadState(statePath, contentDirectoryName);
  if (savedState) {
    const isFree = await isPortFree(savedState.port);
    const port = isFree ? savedState.port : await findFreePort();
    return startServer({ ...savedState, port });
  }
  // New host keys come with a new port, so the app sees an unknown server and not a changed key.
  const state = {
    persistentDirectory: createScratchDirectory(`dev-${name}`),
    port: await findFreePort(),
    password: generatePassword(),
  };
  try {
    fs.mkdirSync(STATE_DIRECTORY, { recursive: true });
    fs.writeFileSync(statePath, JSON.stringify(state), { mode: 0o600 });
    return await startServer(state);
  } catch (error) {
    await removeScratchDirectory(state.persistentDirectory);
    throw error;
  }
}
