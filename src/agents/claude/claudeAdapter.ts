import type { AgentAdapter, TurnLaunch, TurnOptions } from '../AgentAdapter';
import { listQuestions } from './claudeTools';
import { parseClaudeEvents } from './parseClaudeEvents';

/**
 * By default, a refusal is retried for three minutes. Background tasks outlive the turn's result:
 * they would hold the run open, and could no longer ask for approval. Each tool command starts by
 * reading CLAUDE_ENV_FILE, which keeps the key out of its environment and so out of the transcript.
 */
const LAUNCH_SCRIPT = `export CLAUDE_CODE_MAX_RETRIES=0 CLAUDE_CODE_DISABLE_BACKGROUND_TASKS=1 CLAUDE_CODE_DISABLE_CRON=1
if [ -n "$api_key" ]; then
  export ANTHROPIC_API_KEY="$api_key" CLAUDE_ENV_FILE="$run/env"
  echo unset ANTHROPIC_API_KEY >"$run/env"
fi
exec claude "$@"`;

const TURN_ARGS = [
  '--print',
  '--verbose',
  '--include-partial-messages',
  // Echoes each answer into the log, where other devices see it too.
  '--replay-user-messages',
  ...['--input-format', 'stream-json'],
  ...['--output-format', 'stream-json'],
  ...['--permission-prompt-tool', 'stdio'],
  ...['--allowedTools', 'TaskCreate,TaskUpdate'],
  // These work in the background even when background tasks are disabled.
  ...['--disallowedTools', 'Monitor,ScheduleWakeup,Workflow'],
];

/** Other events have `type` first and can nest `"type":"result"`. A result has it anywhere. */
const RESULT_PATTERN = '^[{]("([^t]|t[^y]).*)?"type":"result"';

function buildTurn({
  text,
  imagePaths,
  sessionId,
  containsHome,
}: TurnOptions): TurnLaunch {
  // Without the space, "/run is full" would be taken for a slash command.
  const content = [
    text.replace(/^\//, ' /'),
    ...imagePaths.map(path => `@"${path}"`),
  ].join('\n');
  return {
    command: {
      script: LAUNCH_SCRIPT,
      args: [
        ...TURN_ARGS,
        // `default` asks before each edit. Newer versions also call it `manual`.
        ...['--permission-mode', containsHome ? 'default' : 'acceptEdits'],
        ...(sessionId ? ['--resume', sessionId] : []),
      ],
    },
    stdin: `${JSON.stringify({ type: 'user', message: { role: 'user', content } })}\n`,
    trigger: { pattern: RESULT_PATTERN, action: 'closeStdin' },
  };
}

export const claudeAdapter: AgentAdapter = {
  name: 'Claude Code',
  providerName: 'Anthropic',
  program: 'claude',
  hasModes: false,
  apiKeyUrl: 'https://console.anthropic.com/settings/keys',
  installCommandLine: 'curl -fsSL https://claude.ai/install.sh | bash',
  signInCommandLine: 'claude auth login',
  signInStatusCommandLine: 'claude auth status',
  buildTurn,
  buildResumeArgs: sessionId => ['--resume', sessionId],
  parseEvents: parseClaudeEvents,

  explainExit(detail) {
    if (detail.includes('No conversation found')) {
      return { reason: 'sessionGone', detail };
    }
    const isOutdated = detail.includes('unknown option');
    return { reason: isOutdated ? 'cliOutdated' : 'cliFailed', detail };
  },

  encodeAnswer({ requestId, input }, { isAllowed, answers = [] }) {
    const entries = listQuestions(input).map(({ question }, index) => [
      question,
      answers[index],
    ]);
    const updatedInput =
      answers.length > 0
        ? { ...input, answers: Object.fromEntries(entries) }
        : input;
    return JSON.stringify({
      type: 'control_response',
      response: {
        subtype: 'success',
        request_id: requestId,
        response: isAllowed
          ? { behavior: 'allow', updatedInput }
          : { behavior: 'deny', message: 'The user declined.' },
      },
    });
  },
};
