import { existsSync } from 'node:fs';
import path from 'node:path';
import { findSystemProgram, type PracticeAccount } from './practiceAccount';

const GIT_CONFIG = `[user]
\tname = Practice User
\temail = practice@example.com
[init]
\tdefaultBranch = main
`;

const PROJECT_FILES = {
  '.gitignore': 'node_modules/\n*.log\n',
  'README.md': `# Tide tables

A small HTTP service that reports the next high tide of a harbour.

    npm start
    curl localhost:8080/vigo
`,
  'package.json': `{
  "name": "tide-tables",
  "version": "0.3.0",
  "type": "module",
  "scripts": {
    "start": "node src/server.js",
    "test": "node --test"
  }
}
`,
  'data/harbours.json': `{
  "brest": { "name": "Brest", "highTide": "2024-01-01T07:12:00Z" },
  "vigo": { "name": "Vigo", "highTide": "2024-01-01T06:04:00Z" }
}
`,
  'src/tides.js': `// The principal lunar tide repeats every 12 h 25 min.
export const PERIOD_MS = (12 * 60 + 25) * 60 * 1000;

export function getNextHighTide(referenceTime, now) {
  const cycleCount = Math.ceil((now - referenceTime) / PERIOD_MS);
  return new Date(referenceTime + cycleCount * PERIOD_MS);
}
`,
  'src/server.js': `import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { getNextHighTide } from './tides.js';

const harbours = JSON.parse(readFileSync('data/harbours.json', 'utf8'));

createServer((request, response) => {
  const harbour = harbours[request.url.slice(1)];
  if (!harbour) {
    // TODO: list the known harbours.
    response.writeHead(404).end('Unknown harbour');
    return;
  }
  const next = getNextHighTide(Date.parse(harbour.highTide), Date.now());
  response.end(JSON.stringify({ harbour: harbour.name, next }));
}).listen(process.env.PORT ?? 8080, '127.0.0.1');
`,
  'test/tides.test.js': `import assert from 'node:assert';
import test from 'node:test';
import { getNextHighTide, PERIOD_MS } from '../src/tides.js';

test('the next high tide is one period after the last', () => {
  assert.equal(getNextHighTide(0, 1).getTime(), PERIOD_MS);
});
`,
};

const HISTORY_SCRIPT = `set -e
cd "$1"
git init -q
git add .gitignore package.json src/tides.js test
git commit -qm 'Compute the next high tide'
git add .
git commit -qm 'Serve tide times over HTTP'
git init -q --bare "$2"
git remote add origin "$2"
git push -qu origin main`;

/** Creates ~/project, a clean Git work tree on `main` with a local `origin`. Returns its path. */
export async function createPracticeProject(
  account: PracticeAccount,
): Promise<string> {
  const projectDirectory = account.resolvePath('project');
  const originDirectory = path.join(account.directory, 'origin.git');
  if (!existsSync(originDirectory)) {
    findSystemProgram('git');
    account.writeFile('.gitconfig', GIT_CONFIG);
    for (const [filePath, content] of Object.entries(PROJECT_FILES)) {
      account.writeFile(path.join(projectDirectory, filePath), content);
    }
    await account.runCommand(HISTORY_SCRIPT, [
      projectDirectory,
      originDirectory,
    ]);
  }
  return projectDirectory;
}
