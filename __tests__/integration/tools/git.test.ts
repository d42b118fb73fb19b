import http from 'node:http';
import { listenOnLoopback } from '../../../dev/servers/support/ports';
import {
  fetchGitDiff,
  fetchGitStatus,
} from '../../../src/services/git/gitQueries';
import { waitUntil } from '../../support/waitUntil';
import {
  launchWithBusyBox,
  launchWithServer,
  ODD_NAMES,
  runAfterTest,
} from './support';

let app;
let repository;

beforeEach(async () => {
  app = await launchWithServer();
  repository = { hostId: app.hostId, subject: app.server.projectDirectory };
});

const runInProject = (script: string) =>
  app.server.runCommand(`set -e; cd project; ${script}`);
const writeFile = (path: string, text: string, mode?: number) =>
  app.server.writeFile(`project/${path}`, text, mode);
const fetchStatus = (directory = '~/project') =>
  fetchGitStatus(app.lease, directory);
const fetchDiff = change => fetchGitDiff(app.lease, repository.subject, change);
const listChanges = async () =>
  (await fetchStatus()).changes.map(
    ({ area, kind, path }) => `${area} ${kind} ${path}`,
  );

/** Resolves to the error's code, or else the state. */
async function runOperation(operation) {
  await app.git.runOperation(repository, operation);
  const { state, error } = app.git.getActivity(repository);
  return error?.code ?? state;
}

/** Gives the branch and its upstream one new commit each. */
const divergeBranches = (remotePath: string, localPath: string) =>
  runInProject(`echo theirs > ${remotePath}; git add .; git commit -qm theirs; git push -q
git reset -q --hard HEAD~; echo ours > ${localPath}; git add .; git commit -qm ours`);

describe('status', () => {
  test('lists each kind of change, from a subdirectory too', async () => {
    await runInProject(`git mv README.md 'read me.md'; echo more >> 'read me.md'
rm package.json; mkdir docs; echo new > docs/new.txt`);
    expect(await fetchStatus('project/src')).toMatchObject({
      rootDirectory: repository.subject,
      changes: [
        { area: 'unstaged', kind: 'deleted', path: 'package.json' },
        { area: 'staged', path: 'read me.md', originalPath: 'README.md' },
        { area: 'unstaged', kind: 'modified', path: 'read me.md' },
        { kind: 'untracked', path: 'docs/new.txt' },
      ],
    });
  });

  test('does not lock and rewrite the index', async () => {
    const readChecksum = () => runInProject('cksum .git/index');
    await runInProject('touch -t 200101010000 README.md');
    const checksum = await readChecksum();
    await fetchStatus();
    expect(await readChecksum()).toBe(checksum);
  });

  test('counts commits ahead and behind', async () => {
    await divergeBranches('a', 'b');
    await runInProject('git commit -q --allow-empty -m more');
    expect((await fetchStatus()).divergence).toEqual({ ahead: 2, behind: 1 });
  });

  test('a detached HEAD has no branch', async () => {
    await runInProject('git checkout -q HEAD~');
    expect(await fetchStatus()).toMatchObject({
      branch: null,
      lastCommit: expect.stringContaining('Compute the next high tide'),
    });
  });

  test('a directory that is no repository is named as such', async () => {
    await expect(fetchStatus('~')).rejects.toMatchObject({
      code: 'gitNotRepository',
    });
  });

  test('a server without Git says so', async () => {
    app = await launchWithBusyBox();
    await expect(fetchStatus()).rejects.toMatchObject({ code: 'gitMissing' });
  });
});

describe('files', () => {
  test('any name is diffed, staged and unstaged alone', async () => {
    ODD_NAMES.forEach(name => writeFile(name, `${JSON.stringify(name)}\n`));
    const { changes } = await fetchStatus();
    expect(changes.map(change => change.path).sort()).toEqual(
      [...ODD_NAMES].sort(),
    );
    for (const target of changes) {
      expect((await fetchDiff(target)).lines[1].text).toBe(
        JSON.stringify(target.path),
      );
      await runOperation({ type: 'stage', target });
      expect(await runInProject('git diff --cached --name-only -z')).toBe(
        `${target.path}\0`,
      );
      await runOperation({ type: 'unstage', target });
    }
  });

  test('a name that is not UTF-8 can be staged', async () => {
    await runInProject(`touch "$(printf 'a\\361o')"`);
    await runOperation({
      type: 'stage',
      target: (await fetchStatus()).changes[0],
    });
    expect(await listChanges()).toEqual(['staged added a\ufffdo']);
  });

  test('unstaging a rename unstages both of its paths', async () => {
    await runInProject('git mv README.md NEW.md');
    await runOperation({
      type: 'unstage',
      target: (await fetchStatus()).changes[0],
    });
    expect(await listChanges()).toEqual([
      'unstaged deleted README.md',
      'unstaged untracked NEW.md',
    ]);
  });

  test('a large diff is truncated and flagged', async () => {
    writeFile('README.md', 'a line of text\n'.repeat(500_000));
    const diff = await fetchDiff((await fetchStatus()).changes[0]);
    expect(diff.isTruncated).toBe(true);
    expect(diff.lines.length).toBeLessThan(100_000);
  });
});

describe('commit', () => {
  test('makes the first commit, with the message as typed', async () => {
    const message = `--amend it's "$(touch x)" 100% \\n año\n\n#12 body`;
    await runInProject('rm -rf .git; git init -q');
    expect(await fetchStatus()).toMatchObject({
      branch: 'main',
      lastCommit: null,
    });
    await runOperation({ type: 'stage', target: 'all' });
    expect(await runOperation({ type: 'commit', message })).toBe('succeeded');
    expect((await runInProject('git log --format=%B')).trim()).toBe(message);
  });

  test('unstages before the first commit', async () => {
    await runInProject('rm -rf .git; git init -q; git add .');
    await runOperation({ type: 'unstage', target: 'all' });
    expect(await runInProject('git ls-files')).toBe('');
  });

  test('says when nothing is staged', async () => {
    expect(await runOperation({ type: 'commit', message: 'x' })).toBe(
      'gitNothingStaged',
    );
  });

  test('a hook’s refusal is shown and the draft is kept', async () => {
    writeFile(
      '.git/hooks/pre-commit',
      '#!/bin/sh\necho lint failed; exit 1',
      0o755,
    );
    await app.git.drafts.updateDraft(repository, { text: 'Fix' });
    await runOperation({ type: 'commit', message: 'Fix' });
    expect(app.git.getActivity(repository).error.params.detail).toBe(
      'lint failed',
    );
    expect(app.git.drafts.getDraft(repository).text).toBe('Fix');
  });

  test('after a cut, the outcome is unknown and the commit is made once', async () => {
    writeFile(
      '.git/hooks/pre-commit',
      '#!/bin/sh\necho run >> ~/runs; until [ -e ~/resume ]; do sleep 0.05; done; echo passed',
      0o755,
    );
    await runInProject('touch a ~/runs; git add a');
    await app.git.drafts.updateDraft(repository, { text: 'Fix' });
    const outcome = runOperation({ type: 'commit', message: 'Fix' });
    await waitUntil(() => app.server.readFile('runs'));
    app.proxy.cut();
    expect(await outcome).toBe('unknown');

    await app.restoreLink();
    app = await app.restart();
    app.server.writeFile('resume', '');
    await waitUntil(async () =>
      (await fetchStatus()).lastCommit?.endsWith('Fix'),
    );
    expect(app.git.drafts.getDraft(repository)).toMatchObject({
      text: 'Fix',
      unconfirmedOperation: 'commit',
    });
    expect(app.server.readFile('runs')).toBe('run\n');
  });
});

describe('pull and push', () => {
  test('push publishes a new branch', async () => {
    await runInProject('git checkout -qb topic');
    expect(await runOperation({ type: 'push' })).toBe('succeeded');
    expect((await fetchStatus()).upstream).toBe('origin/topic');
  });

  test('push without a remote says so', async () => {
    await runInProject('git remote remove origin');
    expect(await runOperation({ type: 'push' })).toBe('gitNoRemote');
  });

  test('pull without an upstream says so', async () => {
    await runInProject('git checkout -qb topic');
    expect(await runOperation({ type: 'pull' })).toBe('gitNoUpstream');
  });

  test('diverged branches merge on request, without the configured editor', async () => {
    await divergeBranches('a', 'b');
    await runInProject(
      "git config pull.ff only; git config core.editor 'sleep 600;'",
    );
    expect(await runOperation({ type: 'push' })).toBe('gitPushBehind');
    expect(await runOperation({ type: 'pull' })).toBe('gitBranchesDiverged');
    expect(await runOperation({ type: 'pull', strategy: 'merge' })).toBe(
      'succeeded',
    );
    expect(await runOperation({ type: 'push' })).toBe('succeeded');
  });

  test('a conflict is listed with its markers', async () => {
    await divergeBranches('a', 'a');
    expect(await runOperation({ type: 'pull', strategy: 'merge' })).toBe(
      'gitMergeConflict',
    );
    expect(await listChanges()).toEqual(['conflicted conflicted a']);
    const { lines } = await fetchDiff((await fetchStatus()).changes[0]);
    expect(lines[1].text).toBe('<<<<<<< HEAD');
  });

  test('a remote that asks for a password fails without a prompt', async () => {
    const remote = http.createServer((_request, response) =>
      response
        .writeHead(401, { 'WWW-Authenticate': 'Basic realm="git"' })
        .end(),
    );
    await listenOnLoopback(remote, 0);
    runAfterTest(() => remote.close());
    writeFile('askpass', '#!/bin/sh\nsleep 600', 0o755);
    await runInProject(`git config core.askPass "$PWD/askpass"
git remote set-url origin http://127.0.0.1:${remote.address().port}/project.git`);
    expect(await runOperation({ type: 'push' })).toBe('gitCredentialsNeeded');
  });
});
