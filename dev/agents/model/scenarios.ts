// What the scripted model does with an instruction. The first match wins.
//
//   run `COMMAND`                  runs each command in backticks, in order
//   ... quota ...                  refuses with HTTP 429
//   ... expired key ...            refuses with HTTP 401
//   count to N                     N replies "Scripted count I of N.", each followed by a short command
//   create a file [NAME]           creates NAME, or notes.txt
//   fix [FILE]                     reads FILE, or src/server.js, and replaces its first TODO
//   ... plan ...                   makes a list of three tasks and completes them
//   ... question ...               asks two questions (Claude Code only)
//   run the tests                  runs `node --test`
//   ... slow ...                   streams for about 20 s
//   ... long ...                   streams 40 sections of Markdown at full speed
//   anything else                  says which turn it is and how many images it got
import type { Conversation, PlanTask, Reply, ToolResult } from './conversation';

/** Yields each reply that calls a tool, receives the result, and returns the final reply. */
type Script = Generator<Reply, Reply, ToolResult>;
type Scenario = (
  instruction: string,
  conversation: Conversation,
) => Script | Reply;

const MAX_QUOTED_CHARACTERS = 600;

const HELP_TEXT = `No model is behind this chat. Try one of these:

- **Create a file** named notes.txt
- **Fix** src/server.js
- **Make a plan**, or **ask me a question**
- **Run** \`git log --oneline\`
- Write a **long** or a **slow** reply`;

const SAMPLE_SECTION = `High tide returns every **12 h 25 min**, so \`getNextHighTide\` rounds up to a whole period.

\`\`\`js
const cycleCount = Math.ceil((now - referenceTime) / PERIOD_MS);
\`\`\``;

function buildReply(text: string): Reply {
  return { text: `Scripted reply: ${text}` };
}

function quoteOutput({ output }: ToolResult): string {
  const excerpt = output.trim().slice(0, MAX_QUOTED_CHARACTERS);
  return excerpt && `\n\n\`\`\`text\n${excerpt}\n\`\`\``;
}

function reportWrite(path: string, verb: string, result: ToolResult): Reply {
  return buildReply(
    result.isError
      ? `I cannot write \`${path}\`.${quoteOutput(result)}`
      : `I ${verb} \`${path}\`.`,
  );
}

function findPath(instruction: string): string | undefined {
  return /[\w./-]*\w\.[a-z]+\b/i.exec(instruction)?.[0];
}

function* runCommands(instruction: string): Script {
  let report = '';
  for (const [, command = ''] of instruction.matchAll(/`([^`]+)`/g)) {
    const result = yield { toolCall: { type: 'command', command } };
    if (result.isError) {
      return buildReply(
        `the command failed or was refused.${quoteOutput(result)}`,
      );
    }
    report += quoteOutput(result);
  }
  return buildReply(`the command succeeded.${report}`);
}

function* countSteps(instruction: string): Script {
  const total = Number(/count to (\d+)/i.exec(instruction)?.[1]);
  for (let count = 1; count <= total; count++) {
    yield {
      text: `Scripted count ${count} of ${total}.`,
      wordDelayMs: 20,
      toolCall: { type: 'command', command: `echo ${count}` },
    };
  }
  return buildReply(`I counted to ${total}.`);
}

function* createFile(instruction: string): Script {
  const path = findPath(instruction) ?? 'notes.txt';
  const content = 'Written by the scripted model.\n';
  const result = yield { toolCall: { type: 'createFile', path, content } };
  return reportWrite(path, 'created', result);
}

function* fixFile(instruction: string): Script {
  const path = findPath(instruction) ?? 'src/server.js';
  const file = yield {
    ...buildReply(`I will read \`${path}\` first.`),
    toolCall: { type: 'readFile', path },
  };
  if (file.isError) {
    return buildReply(`I cannot read \`${path}\`.${quoteOutput(file)}`);
  }
  const oldLine = /^\s*\d+\t(.*TODO.*)$/m.exec(file.output)?.[1];
  if (!oldLine) {
    return buildReply(`\`${path}\` has no TODO, so I changed nothing.`);
  }
  const newLines = [oldLine.replace('TODO', 'Seen by the scripted model')];
  const result = yield {
    toolCall: { type: 'replaceLine', path, oldLine, newLines },
  };
  return reportWrite(path, 'changed one line of', result);
}

function* makePlan(): Script {
  const commandsByTask = {
    'List the files': 'ls',
    'Read the history': 'git log --oneline',
    'Check the work tree': 'git status --short',
  };
  const tasks: (PlanTask & { command: string })[] = [];
  const updatePlan = (changedTask: PlanTask): Reply => ({
    toolCall: { type: 'plan', tasks, changedTask },
  });
  for (const [text, command] of Object.entries(commandsByTask)) {
    const task = { id: '', text, command, status: 'pending' as const };
    tasks.push(task);
    const { output } = yield updatePlan(task);
    task.id = /#(\d+)/.exec(output)?.[1] ?? '';
  }
  for (const task of tasks) {
    task.status = 'in_progress';
    yield updatePlan(task);
    yield { toolCall: { type: 'command', command: task.command } };
    task.status = 'completed';
    yield updatePlan(task);
  }
  return buildReply('all three tasks are done.');
}

function* askQuestions(
  _instruction: string,
  { provider }: Conversation,
): Script {
  if (provider === 'openai') {
    return buildReply('which harbour should be the default, Vigo or Brest?');
  }
  const questions = [
    {
      question: 'Which harbour should be the default?',
      header: 'Harbour',
      multiSelect: false,
      options: [
        { label: 'Vigo', description: 'Galicia, Spain' },
        { label: 'Brest', description: 'Brittany, France' },
      ],
    },
    {
      question: 'Which formats should the service offer?',
      header: 'Formats',
      multiSelect: true,
      options: [
        { label: 'JSON', description: 'For programs' },
        { label: 'CSV', description: 'For spreadsheets' },
      ],
    },
  ];
  const result = yield {
    toolCall: { type: 'native', name: 'AskUserQuestion', input: { questions } },
  };
  return buildReply(
    `I got ${result.isError ? 'no answer' : 'your answers'}.${quoteOutput(result)}`,
  );
}

function writeSections(sectionCount: number, wordDelayMs: number): Reply {
  const sections = Array.from(
    { length: sectionCount },
    (_, index) => `## Section ${index + 1}\n\n${SAMPLE_SECTION}`,
  );
  const text = ['notes on tides.', ...sections, 'End of the notes.'].join(
    '\n\n',
  );
  return { ...buildReply(text), wordDelayMs };
}

function refuseForQuota(
  _instruction: string,
  { provider }: Conversation,
): Reply {
  const type =
    provider === 'openai' ? 'insufficient_quota' : 'rate_limit_error';
  const message = 'Scripted refusal: you have used up your quota.';
  return { refusal: { status: 429, type, message } };
}

function refuseForKey(): Reply {
  const message = 'Scripted refusal: the API key is not valid.';
  return { refusal: { status: 401, type: 'authentication_error', message } };
}

function describeTurn(
  _instruction: string,
  { instructions, imageCount }: Conversation,
): Reply {
  const images = imageCount > 0 ? `, with ${imageCount} image(s)` : '';
  const help = instructions.length === 1 ? ` ${HELP_TEXT}` : '';
  return buildReply(`this is turn ${instructions.length}${images}.${help}`);
}

const SCENARIOS: [RegExp, Scenario][] = [
  [/\brun\b.*`.+`/is, runCommands],
  [/\bquota\b/i, refuseForQuota],
  [/\bexpired key\b/i, refuseForKey],
  [/\bcount to \d+/i, countSteps],
  [/\b(create|write|add|make)\b.*(\bfile\b|\w\.[a-z]+\b)/i, createFile],
  [/\b(fix|edit)\b/i, fixFile],
  [/\bplan\b/i, makePlan],
  [/\bquestions?\b/i, askQuestions],
  [/\brun\b.*\btests?\b/i, () => runCommands('`node --test`')],
  [/\bslow(ly)?\b/i, () => writeSections(8, 90)],
  [/\blong\b/i, () => writeSections(40, 0)],
];

/** Keeps no state: the script is replayed against the tool results in the request. */
export function chooseReply(conversation: Conversation): Reply {
  const instruction = conversation.instructions.at(-1) ?? '';
  const sessionId = conversation.toolResults.at(-1)?.runningSessionId;
  if (sessionId) {
    const input = { session_id: Number(sessionId), yield_time_ms: 30_000 };
    return { toolCall: { type: 'native', name: 'write_stdin', input } };
  }
  const scenario =
    SCENARIOS.find(([pattern]) => pattern.test(instruction))?.[1] ??
    describeTurn;
  const script = scenario(instruction, conversation);
  if (!('next' in script)) {
    return script;
  }
  let step = script.next();
  for (const result of conversation.toolResults) {
    if (!step.done && !result.runningSessionId) {
      step = script.next(result);
    }
  }
  return step.value;
}
