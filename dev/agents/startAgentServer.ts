import path from 'node:path';
import { AGENT_IDS, type AgentId } from '../../src/agents/agentIds';
import type { PracticeAccount } from '../servers/practiceAccount';
import { startSshServer, type SshServerOptions } from '../servers/sshServer';
import { SYSTEM_PATH } from '../servers/support/unprivileged';
import {
  buildClaudeLauncher,
  buildCodexConfig,
  buildCodexLauncher,
  buildLocalCurl,
  PRACTICE_ACCOUNT_KEY,
  PRACTICE_PASTED_CODE,
} from './practiceScripts';
import { stagePinnedClis } from './stagePinnedClis';
import type { ScriptedModel } from './startScriptedModel';

/** Holds the local `curl`. An account for `setUpAgents` has it in `pathDirectories`. */
export const LOCAL_TOOLS_DIRECTORY = '../agents/bin';

const PROGRAM_NAMES = { agentA: 'claude', agentB: 'codex' };
const SIGN_IN_SCRIPTS = {
  agentA: `echo ${PRACTICE_PASTED_CODE} | "$1" auth login`,
  agentB: `echo ${PRACTICE_ACCOUNT_KEY} | "$1" login --with-api-key`,
};
const CREDENTIAL_PATHS = { agentA: '.claude.json', agentB: '.codex/auth.json' };

export interface AgentOptions {
  /** Defaults to both agents. */
  installed?: readonly AgentId[];
  /** Defaults to the installed agents. */
  signedIn?: readonly AgentId[];
}

export type AgentServer = Awaited<ReturnType<typeof startAgentServer>>;

/** Gives `account` the pinned CLIs, pointed at `model` and with all their other traffic off. */
export async function setUpAgents(
  account: PracticeAccount,
  model: Pick<ScriptedModel, 'url'>,
  { installed = AGENT_IDS, signedIn = installed }: AgentOptions = {},
) {
  const toolsDirectory = account.resolvePath(LOCAL_TOOLS_DIRECTORY);
  if (!account.sessionEnvironment.PATH.includes(toolsDirectory)) {
    throw new Error('pathDirectories must include LOCAL_TOOLS_DIRECTORY');
  }
  const launcherDirectory = path.resolve(toolsDirectory, '../launchers');
  const getLauncherPath = (agent: AgentId) =>
    path.join(launcherDirectory, PROGRAM_NAMES[agent]);
  const commands = await stagePinnedClis(
    path.resolve(toolsDirectory, '../packages'),
  );
  const modelUrl = model.url;
  const scriptsByPath = {
    [getLauncherPath('agentA')]: buildClaudeLauncher({
      modelUrl,
      command: commands.claude,
    }),
    [getLauncherPath('agentB')]: buildCodexLauncher({
      modelUrl,
      command: commands.codex,
    }),
    [path.join(toolsDirectory, 'curl')]: buildLocalCurl(
      launcherDirectory,
      SYSTEM_PATH,
    ),
  };
  for (const [scriptPath, script] of Object.entries(scriptsByPath)) {
    account.writeFile(scriptPath, script, 0o755);
  }
  account.writeFile('.codex/config.toml', buildCodexConfig(modelUrl));

  const agents = {
    /** `directory` starts at the home directory. The default is not on the account's PATH. */
    installAgent: (agent: AgentId, directory = '.local/bin') =>
      account.runCommand('mkdir -p "$2" && ln -sf "$1" "$2"', [
        getLauncherPath(agent),
        directory,
      ]),
    uninstallAgent: (agent: AgentId) =>
      account.runCommand('rm -f ".local/bin/$1"', [PROGRAM_NAMES[agent]]),
    signInAgent: (agent: AgentId) =>
      account.runCommand(SIGN_IN_SCRIPTS[agent], [getLauncherPath(agent)]),
    signOutAgent: (agent: AgentId) =>
      account.runCommand('rm -f "$1"', [CREDENTIAL_PATHS[agent]]),
  };
  await Promise.all([
    ...installed.map(agent => agents.installAgent(agent)),
    ...signedIn.map(agents.signInAgent),
  ]);
  return agents;
}

/** Starts OpenSSH for an account on which both agents work against `model`. */
export async function startAgentServer(
  model: Pick<ScriptedModel, 'url'>,
  options: SshServerOptions & AgentOptions = {},
) {
  const server = await startSshServer({
    ...options,
    pathDirectories: [
      LOCAL_TOOLS_DIRECTORY,
      ...(options.pathDirectories ?? []),
    ],
  });
  try {
    return { ...server, ...(await setUpAgents(server, model, options)) };
  } catch (error) {
    await server.stop();
    throw error;
  }
}
