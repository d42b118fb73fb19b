import type { AgentAdapter, TurnLaunch, TurnOptions } from '../AgentAdapter';
import type { AgentMode } from '../agentIds';
import type { RunFailure } from '../transcript/items';
import { parseCodexEvents } from './parseCodexEvents';

const SANDBOX_ERROR_PATTERN =
  'bwrap:|bubblewrap|landlock|seccomp|sandbox-exec:';
const SANDBOX_ERROR_PREFIX = 'sandbox unavailable: ';

/**
 * Where the sandbox cannot start, Codex runs the turn anyway and each patch fails with no cause, so
 * it is tried first. Other errors are ignored: older versions have another `sandbox` syntax.
 */
const CHECK_SANDBOX = `if ! cause=$(codex sandbox -c sandbox_mode=read-only -- true 2>&1 </dev/null) &&
  echo "$cause" | grep -Eiq '${SANDBOX_ERROR_PATTERN}'; then
  echo "${SANDBOX_ERROR_PREFIX}$cause" >&2
  exit 1
fi`;

/**
 * MCP servers run outside the sandbox, and can only be disabled by name. A JSON string is also a
 * TOML key. A list that cannot be read fails the turn.
 */
const BUILD_MCP_OVERRIDES = `servers=$(codex mcp list --json -c features.plugins=false </dev/null) || exit
overrides=$(printf '%s\\n' "$servers" | sed -n 's/^    "name": \\(".*"\\),*$/\\1={enabled=false}/p' | tr '\\n' ,)
[ "$servers" = [] ] || [ -n "$overrides" ] || { echo cannot parse codex mcp list >&2; exit 1; }`;

const LAUNCH_SCRIPT = `${CHECK_SANDBOX} &
${BUILD_MCP_OVERRIDES}
wait $! || exit
[ -z "$api_key" ] || export CODEX_API_KEY="$api_key"
exec codex exec -c "mcp_servers={\${overrides%,}}" "$@"`;

/** By default, workspace-write also covers /tmp, $TMPDIR and the roots in the server's config. */
const SANDBOX_SETTINGS = [
  'sandbox_workspace_write.exclude_slash_tmp=true',
  'sandbox_workspace_write.exclude_tmpdir_env_var=true',
  'sandbox_workspace_write.writable_roots=[]',
  // With the network, a command could write anywhere through Docker or SSH to localhost.
  'sandbox_workspace_write.network_access=false',
];

const TURN_SETTINGS = [
  'approval_policy=never',
  // These run programs or tools outside the sandbox.
  'notify=[]',
  'features.hooks=false',
  'features.plugins=false',
  'features.apps=false',
  'tools.update_plan.enabled=true',
  'features.unbounded_connection_retries=false',
  // The snapshot is a world-readable file that holds the environment, API key included.
  'features.shell_snapshot=false',
  // Unlike `exclude`, this adds to the server's own policy instead of replacing it.
  'shell_environment_policy.set.CODEX_API_KEY=""',
];

/** Codex would repeat a refused request five times. */
const REFUSAL_PATTERN =
  '^[{]"type":"error","message":"Reconnecting[^"]*status:? (40[0-4]|429)';

/** Codex refuses an empty prompt. */
const IMAGES_ONLY_PROMPT = 'See the attached images.';

/** The timestamped lines of Codex's own log. */
const TRACE_LINE_PATTERN = /^\d{4}-\d\d-\d\dT\S+ +[A-Z]+ .*\n?/gm;

const toConfigArgs = (settings: string[]) =>
  settings.flatMap(setting => ['-c', setting]);

function buildSandboxArgs(mode: AgentMode): string[] {
  const sandbox = mode === 'readOnly' ? 'read-only' : 'workspace-write';
  return ['--sandbox', sandbox, ...toConfigArgs(SANDBOX_SETTINGS)];
}

function buildTurn({
  text,
  imagePaths,
  sessionId,
  mode,
}: TurnOptions): TurnLaunch {
  const args = [
    '--json',
    '--skip-git-repo-check',
    // A command that a rule allows would run outside the sandbox.
    '--ignore-rules',
    // A session does not keep its sandbox, and `resume` takes these only before it.
    ...buildSandboxArgs(mode),
    ...toConfigArgs(TURN_SETTINGS),
    ...(sessionId ? ['resume', sessionId] : []),
    ...imagePaths.flatMap(path => ['--image', path]),
    ...['--', '-'],
  ];
  return {
    command: { script: LAUNCH_SCRIPT, args },
    stdin: text || IMAGES_ONLY_PROMPT,
    trigger: { pattern: REFUSAL_PATTERN, action: 'interrupt' },
  };
}

function explainExit(stderr: string): RunFailure {
  const detail = stderr.replace(TRACE_LINE_PATTERN, '').trim() || stderr;
  const [, sandboxError] = detail.split(SANDBOX_ERROR_PREFIX);
  if (sandboxError) {
    return { reason: 'sandboxUnavailable', detail: sandboxError };
  }
  if (detail.includes('no rollout found')) {
    return { reason: 'sessionGone', detail };
  }
  if (detail.includes('already has an active writer')) {
    return { reason: 'sessionBusy', detail };
  }
  const isOutdated = detail.includes('unexpected argument');
  return { reason: isOutdated ? 'cliOutdated' : 'cliFailed', detail };
}

export const codexAdapter: AgentAdapter = {
  name: 'Codex',
  providerName: 'OpenAI',
  program: 'codex',
  hasModes: true,
  apiKeyUrl: 'https://platform.openai.com/api-keys',
  installCommandLine:
    'curl -fsSL https://chatgpt.com/codex/install.sh | CODEX_NON_INTERACTIVE=1 sh',
  signInCommandLine: 'codex login --device-auth',
  signInStatusCommandLine: 'codex login status',
  buildTurn,
  buildResumeArgs: (sessionId, mode) => [
    'resume',
    ...buildSandboxArgs(mode),
    sessionId,
  ],
  parseEvents: parseCodexEvents,
  explainExit,
};
