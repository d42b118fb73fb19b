import type { ConnectionLease } from '../../services/connections/types';
import type { AgentId } from '../agentIds';
import { AGENTS } from '../agents';
import { createScriptError } from '../runs/runServerScript';

/** An rc file can wait for input or start a multiplexer. */
const LOGIN_SHELL_TIMEOUT_SECONDS = 8;
const CLI_TIMEOUT_SECONDS = 20;

/** Where the installers, npm, Bun, Volta, Homebrew and nvm put programs, for when no rc file says so. */
const FALLBACK_DIRECTORIES =
  '~/.local/bin ~/.claude/local ~/.npm-global/bin ~/.bun/bin ~/.volta/bin /opt/homebrew/bin /usr/local/bin ~/.nvm/versions/node/*/bin';

/**
 * Only an interactive login shell loads nvm and its like. csh accepts -l only as its sole option.
 * `sed` quits at the first PATH, because a daemon started by an rc file can hold the pipe open.
 */
const DISCOVERY_SCRIPT = `run_with_timeout() {
  seconds=$1; shift
  "$@" & pid=$!
  { sleep $seconds; kill -KILL $pid; } >/dev/null 2>&1 &
  wait $pid; exit_code=$?
  kill $! 2>/dev/null
  return $exit_code
}
login_path=$({
  case $SHELL in
    *csh) run_with_timeout ${LOGIN_SHELL_TIMEOUT_SECONDS} sh -c 'echo "echo; env" | "$SHELL" -l' ;;
    *) run_with_timeout ${LOGIN_SHELL_TIMEOUT_SECONDS} "$SHELL" -i -l -c 'echo; env' ;;
  esac
  printf '\\nPATH=\\n'
} 2>/dev/null | sed -n '/^PATH=/{s///p;q;}')
PATH=\${login_path:+$login_path:}$PATH
for directory in ${FALLBACK_DIRECTORIES}; do
  [ -d "$directory" ] && PATH=$PATH:$directory
done
printf 'home %s\\npath %s\\n' "$HOME" "$PATH"

check_version() {
  command -v $1 >/dev/null || return
  output=$(run_with_timeout ${CLI_TIMEOUT_SECONDS} $1 --version 2>&1) && key=version || key=error
  echo "$1.$key $(echo "$output" | tail -n 5 | tr '\\n' ' ' | cut -c -900)"
}
for status_command do
  program=\${status_command%% *}
  check_version $program &
  run_with_timeout ${CLI_TIMEOUT_SECONDS} $status_command >/dev/null 2>&1 && echo "$program.signedIn true" &
done
wait`;

const VERSION_PATTERN = /(?:^| )(\d+\.\d+\.\d+\S*)/;

export interface DiscoveredCli {
  version: string | null;
  startupError: string | null;
  isSignedIn: boolean;
}

export interface Discovery {
  homeDirectory: string;
  /** The PATH under which the CLIs and their commands run. */
  searchPath: string;
  clis: Record<AgentId, DiscoveredCli>;
}

export async function discoverClis(lease: ConnectionLease): Promise<Discovery> {
  const { stdout, stderr } = await lease.runCommand({
    script: DISCOVERY_SCRIPT,
    args: Object.values(AGENTS).map(agent => agent.signInStatusCommandLine),
  });
  const findValue = (key: string) =>
    stdout
      .split('\n')
      .find(line => line.startsWith(`${key} `))
      ?.slice(key.length + 1);

  function parseCli(agent: AgentId): DiscoveredCli {
    const { program } = AGENTS[agent];
    const versionText = findValue(`${program}.version`)?.trim();
    return {
      version:
        VERSION_PATTERN.exec(versionText ?? '')?.[1] ?? versionText ?? null,
      startupError: findValue(`${program}.error`)?.trim() ?? null,
      isSignedIn: findValue(`${program}.signedIn`) !== undefined,
    };
  }

  const homeDirectory = findValue('home');
  const directories = findValue('path')?.split(':');
  if (!homeDirectory || !directories) {
    throw createScriptError(stderr);
  }
  // A relative entry would let a project's own file run in place of the CLI.
  const absoluteDirectories = directories.filter(directory =>
    directory.startsWith('/'),
  );
  return {
    homeDirectory,
    searchPath: [...new Set(absoluteDirectories)].join(':'),
    clis: { agentA: parseCli('agentA'), agentB: parseCli('agentB') },
  };
}
