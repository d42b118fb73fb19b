import type { Platform } from './platform/Platform';
import { createConnectionService } from './services/connections/createConnectionService';
import { createDatabaseService } from './services/databases/createDatabaseService';
import { createEditorService } from './services/editor/createEditorService';
import { createFileService } from './services/files/createFileService';
import { createGitService } from './services/git/createGitService';
import { createGroupService } from './services/hosts/createGroupService';
import { createHostService } from './services/hosts/createHostService';
import { createKeyService } from './services/keys/createKeyService';
import { createLockService } from './services/lock/createLockService';
import { createPlanService } from './services/plan/createPlanService';
import { createProjectService } from './services/projects/createProjectService';
import { createSessionService } from './services/sessions/createSessionService';
import { createSettingsService } from './services/settings/createSettingsService';
import { createSnippetService } from './services/snippets/createSnippetService';
import { createStorageService } from './services/storage/createStorageService';
import { createTunnelService } from './services/tunnels/createTunnelService';
import { createTerminalService } from './terminal/createTerminalService';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** The services that every feature builds on. */
async function createCoreServices(platform: Platform) {
  const storage = await createStorageService(platform.storage);
  const [lock, settings, plan, groups] = await Promise.all([
    createLockService({ platform, storage }),
    createSettingsService({ platform, storage }),
    createPlanService({ platform, storage }),
    createGroupService({ storage }),
  ]);
  const { secrets } = lock;
  const [hosts, keys] = await Promise.all([
    createHostService({ storage, secrets, plan }),
    createKeyService({ platform, storage, secrets }),
  ]);
  const connections = await createConnectionService({
    platform,
    storage,
    secrets,
    hosts,
    keys,
  });
  return {
    platform,
    storage,
    lock,
    secrets,
    settings,
    plan,
    groups,
    hosts,
    keys,
    connections,
  };
}

export async function createServices(platform: Platform) {
  const core = await createCoreServices(platform);
  const [terminal, projects, git, databases, tunnels, files, snippets] =
    await Promise.all([
      createTerminalService(core),
      createProjectService(core),
      createGitService(core),
      createDatabaseService(core),
      createTunnelService(core),
      createFileService(core),
      createSnippetService(core),
    ]);
  const editor = await createEditorService({ ...core, files });

  // Connections are last, because the others clean up on the server.
  for (const service of [
    terminal,
    projects,
    git,
    databases,
    tunnels,
    editor,
    files,
    core.connections,
  ]) {
    core.hosts.registerCleanup(service.deleteHostData);
  }
  const sessions = createSessionService([
    terminal.sessionSource,
    files.sessionSource,
    editor.sessionSource,
    tunnels.sessionSource,
  ]);

  return {
    ...core,
    terminal,
    projects,
    git,
    databases,
    tunnels,
    files,
    snippets,
    editor,
    sessions,
  };
}
