import type { RemoteCommand } from '../../services/connections/types';
import { AppError } from '../../utils/errors';
import type { AgentId, AgentMode } from '../agentIds';
import { AGENTS } from '../agents';
import type { AgentChat } from '../memory/records';
import { toHomeRelativePath } from '../runs/remotePaths';

/** `$1` is the discovered PATH, or empty. An installer may have created ~/.local/bin since. */
const SET_PATH = 'export PATH="${1:-$PATH}:$HOME/.local/bin"';

/** Prints the command line in `$2`, as if the user had typed it. */
export const SHOW_COMMAND = `${SET_PATH}\nprintf '$ %s\\n' "$2"`;

/** The version check gives the exit code: `curl | sh` succeeds when the download fails. */
export function buildInstallCommand(
  agent: AgentId,
  searchPath: string,
): RemoteCommand {
  const { installCommandLine, program } = AGENTS[agent];
  return {
    script: `${SHOW_COMMAND}\n${installCommandLine}\n${program} --version`,
    args: [searchPath, installCommandLine],
  };
}

export function buildResumeCommand(
  chat: AgentChat,
  mode: AgentMode,
  searchPath: string,
): RemoteCommand {
  const { program, buildResumeArgs } = AGENTS[chat.agent];
  if (chat.remoteSessionId === null) {
    throw new AppError(
      'agentSessionNotStarted',
      `Chat "${chat.id}" has no remoteSessionId`,
    );
  }
  return {
    script: `${SET_PATH}\ncd && cd "$2" && shift 2 && exec "$@"`,
    args: [
      searchPath,
      toHomeRelativePath(chat.projectPath),
      program,
      ...buildResumeArgs(chat.remoteSessionId, mode),
    ],
  };
}
