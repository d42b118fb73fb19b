import { createAgentService } from './agents/createAgentService';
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
import { createSyncService } from './services/sync/createSyncService';
import { createSyncSource } from './services/sync/syncSource';
import { createTunnelService } from './services/tunnels/createTunnelService';
import { createComposeDrafts } from './terminal/createComposeDrafts';
import { createTerminalService } from './terminal/createTerminalService';

export type Services = Awaited<ReturnType<typeof createServices>>;
type CoreServices = Awaited<ReturnType<typeof createCoreServices>>;

/** The services that every feature builds on. */
async function createCoreServices(platform: Platform) {
  const storage = await createStorageService(platform.storage);
  const [lock, settings, plan, groups] = await Promise.all([
    createLockService({ platform }),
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

/** The features that keep data per host. */
async function createHostFeatures(core: CoreServices) {
  const [
    terminal,
    composeDrafts,
    agents,
    files,
    projects,
    git,
    databases,
    tunnels,
  ] = await Promise.all([
    createTerminalService(core),
    createComposeDrafts(core),
    createAgentService(core),
    createFileService(core),
    createProjectService(core),
    createGitService(core),
    createDatabaseService(core),
    createTunnelService(core),
  ]);
  const editor = await createEditorService({ ...core, files });
  return {
    terminal,
    composeDrafts,
    agents,
    editor,
    files,
    projects,
    git,
    databases,
    tunnels,
  };
}

export async function createServices(platform: Platform) {
  const core = await createCoreServices(platform);
  const [features, snippets] = await Promise.all([
    createHostFeatures(core),
    createSnippetService(core),
  ]);
  const { hosts, groups, settings, connections } = core;
  const { terminal, agents, editor, files, tunnels } = features;

  // Connections are last, because the others clean up on the server.
  for (const service of [...Object.values(features), connections]) {
    hosts.registerCleanup(service.deleteHostData);
  }
  const sessions = createSessionService(
    [terminal, agents, editor, files, tunnels].map(
      feature => feature.sessionSource,
    ),
  );
  const sync = await createSyncService(core, [
    createSyncSource('groups', groups.collection),
    createSyncSource('hosts', hosts.collection, {
      deleteRecord: hosts.deleteHost,
    }),
    createSyncSource('hosts', agents.chats, { idPrefix: 'chat' }),
    createSyncSource('hosts', agents.memories, { idPrefix: 'agent' }),
    createSyncSource('settings', settings.syncedCollection),
    createSyncSource('snippets', snippets.collection),
  ]);

  return { ...core, ...features, snippets, sessions, sync };
}
