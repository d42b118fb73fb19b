import { createStandbyShell } from '../../../src/services/search/createStandbyShell';
import { searchProject } from '../../../src/services/search/searchProject';
import { waitUntil } from '../../support/waitUntil';
import { launchWithBusyBox, launchWithServer, ODD_NAMES } from './support';

function searchProjectFiles(app, query: string, request = {}, options = {}) {
  return searchProject(
    app.lease,
    {
      directory: '~/work',
      query,
      isCaseSensitive: false,
      isRegex: false,
      ...request,
    },
    { signal: new AbortController().signal, onProgress() {}, ...options },
  );
}

async function launchWithGnuGrep() {
  const app = await launchWithBusyBox();
  await app.server.runCommand('ln -sf "$(command -v grep)" bin/grep');
  return app;
}

describe.each([
  ['ripgrep', () => launchWithServer()],
  ['GNU grep', launchWithGnuGrep],
  ['BusyBox grep', launchWithBusyBox],
])('%s', (_name, launchApp) => {
  let app;
  beforeEach(async () => {
    app = await launchApp();
  });

  test('finds the file, line and text under any file name', async () => {
    ODD_NAMES.forEach(name =>
      app.server.writeFile(`work/${name}`, 'one\r\n  a Needle:3: x\r\n'),
    );
    const { directory, matches } = await searchProjectFiles(app, 'needle');
    expect(directory).toBe(app.server.resolvePath('work'));
    expect(new Set(matches)).toEqual(
      new Set(
        ODD_NAMES.map(path => ({ path, line: 2, text: 'a Needle:3: x' })),
      ),
    );
  });

  test('a query stays text', async () => {
    const queries = ['--help', `it's "$(echo x)" \`id\``, 'a.*[b\\', 'año %s'];
    app.server.writeFile('work/a.txt', queries.join('\n'));
    for (const query of queries) {
      expect((await searchProjectFiles(app, query)).matches).toMatchObject([
        { text: query },
      ]);
    }
  });

  test('applies the case and regex options', async () => {
    app.server.writeFile('work/a.txt', 'Tide\ntide\ntiide\n');
    const { matches } = await searchProjectFiles(app, '^ti+de$', {
      isCaseSensitive: true,
      isRegex: true,
    });
    expect(matches.map(match => match.line)).toEqual([2, 3]);
  });

  test('an invalid regular expression has the program’s message', async () => {
    app.server.writeFile('work/a.txt', 'text\n');
    await expect(
      searchProjectFiles(app, '[a', { isRegex: true }),
    ).rejects.toMatchObject({
      code: 'searchFailed',
      params: {
        detail: expect.stringMatching(/unclosed|unmatched|bad regex/i),
      },
    });
  });

  test.each([
    [1000, 'complete'],
    [200_000, 'limit'],
  ])('%d matching lines end as "%s"', async (lineCount, ending) => {
    app.server.writeFile('work/a.txt', 'needle\n'.repeat(lineCount));
    const result = await searchProjectFiles(app, 'needle');
    expect([result.matches.length, result.ending]).toEqual([1000, ending]);
  });

  test('skips .git', async () => {
    app.server.writeFile('work/.git/config', 'needle\n');
    app.server.writeFile('work/a.txt', 'other\n');
    expect((await searchProjectFiles(app, 'needle')).matches).toEqual([]);
  });

  test('names an unreadable file beside the matches', async () => {
    app.server.writeFile('work/secret.txt', 'needle\n', 0o000);
    app.server.writeFile('work/a.txt', 'needle\n');
    const { matches, warning } = await searchProjectFiles(app, 'needle');
    expect(matches).toHaveLength(1);
    expect(warning).toContain('secret.txt: Permission denied');
  });
});

test('a directory name stays text', async () => {
  const app = await launchWithServer();
  for (const directory of ODD_NAMES) {
    app.server.writeFile(`${directory}/a.txt`, 'needle\n');
    expect(
      await searchProjectFiles(app, 'needle', { directory }),
    ).toMatchObject({
      directory: app.server.resolvePath(directory),
      matches: [{ path: 'a.txt' }],
    });
  }
});

describe('a channel opened ahead of the search', () => {
  const query = `it's "$(año)" \\n`;
  let app;
  let shell;
  const countSessions = () =>
    app.server.readLog().split('Starting session').length - 1;

  beforeEach(async () => {
    app = await launchWithServer();
    app.server.writeFile('work/a.txt', query);
    await app.lease.waitUntilConnected();
    shell = createStandbyShell(app.lease);
    shell.prepareChannel();
    await waitUntil(countSessions);
  });

  test('carries the search', async () => {
    expect(
      (await searchProjectFiles({ lease: shell }, query)).matches,
    ).toHaveLength(1);
    expect(countSessions()).toBe(1);
  });

  test('is replaced after a cut', async () => {
    app.proxy.cut();
    await waitUntil(() => app.lease.getStatus().state === 'reconnecting');
    await app.restoreLink();
    expect(
      (await searchProjectFiles({ lease: shell }, query)).matches,
    ).toHaveLength(1);
  });
});

test('a missing directory is named', async () => {
  await expect(
    searchProjectFiles(await launchWithServer(), 'x'),
  ).rejects.toMatchObject({
    code: 'projectDirectoryUnavailable',
    params: { path: '~/work' },
  });
});

test('a query of several lines is refused', async () => {
  await expect(searchProjectFiles({}, 'one\ntwo')).rejects.toMatchObject({
    code: 'searchQueryInvalid',
  });
});

test('a server with neither program says so', async () => {
  const app = await launchWithBusyBox();
  await app.server.runCommand('mkdir work && rm bin/grep');
  await expect(searchProjectFiles(app, 'x')).rejects.toMatchObject({
    params: { detail: expect.stringMatching(/grep.*not found/) },
  });
});

test('matches stream in, and cancelling ends the server’s process', async () => {
  const app = await launchWithServer({ pathDirectories: ['bin'] });
  app.server.writeFile('work/a.txt', 'needle\n');
  // Stands for a large tree: the real search, and then no exit.
  app.server.writeFile(
    'bin/rg',
    '#!/bin/sh\necho $$ > ~/pid\nPATH=${PATH#*:} rg "$@"\nexec sleep 600\n',
    0o755,
  );
  const controller = new AbortController();
  const result = await searchProjectFiles(
    app,
    'needle',
    {},
    {
      signal: controller.signal,
      onProgress: ({ matches }) => matches.length > 0 && controller.abort(),
    },
  );
  expect(result).toMatchObject({ ending: 'cancelled', matches: [{ line: 1 }] });
  await waitUntil(() =>
    app.server.runCommand('kill -0 "$(cat pid)" || echo ended'),
  );
});
