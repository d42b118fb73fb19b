import os from 'node:os';
import { fetchGitStatus } from '../../../src/services/git/gitQueries';
import { fetchServerSnapshot } from '../../../src/services/panel/fetchServerSnapshot';
import { searchProject } from '../../../src/services/search/searchProject';
import { launchWithBusyBox, launchWithServer } from './support';

describe('panel', () => {
  test('reads every figure from GNU programs', async () => {
    const snapshot = await fetchServerSnapshot(
      (await launchWithServer()).lease,
    );
    expect(Math.abs(snapshot.uptimeSeconds - os.uptime())).toBeLessThan(60);
    expect(snapshot.loadAverages).toHaveLength(3);
    expect(snapshot.memory.totalBytes).toBe(os.totalmem());
    expect(snapshot.disks.length).toBeGreaterThan(0);
    expect(snapshot.processes[0]).toMatchObject({
      cpuPercent: expect.any(Number),
      memoryBytes: expect.any(Number),
    });
  });

  test('with BusyBox, only the CPU use of processes is unavailable', async () => {
    const snapshot = await fetchServerSnapshot(
      (await launchWithBusyBox()).lease,
    );
    expect(snapshot.memory.totalBytes).toBe(os.totalmem());
    expect(snapshot.disks.length).toBeGreaterThan(0);
    expect(snapshot.processes[0].cpuPercent).toBeNull();
    expect(snapshot.processes[0].memoryBytes).toBeGreaterThan(0);
  });

  test('when the programs that read /proc fail, only disks are shown', async () => {
    const app = await launchWithServer({ pathDirectories: ['bin'] });
    for (const name of ['cat', 'uptime', 'top', 'ps']) {
      app.server.writeFile(
        `bin/${name}`,
        '#!/bin/sh\necho "Error: /proc must be mounted" >&2; exit 1',
        0o755,
      );
    }
    const snapshot = await fetchServerSnapshot(app.lease);
    expect(snapshot).toMatchObject({
      uptimeSeconds: null,
      loadAverages: [],
      memory: null,
      processes: [],
    });
    expect(snapshot.disks.length).toBeGreaterThan(0);
  });
});

describe.each([
  ['bash', '.bashrc'],
  ['fish', '.config/fish/config.fish'],
  ['tcsh', '.tcshrc'],
])('%s with an rc file that prints text', (shell, rcPath) => {
  let app;
  beforeEach(async () => {
    app = await launchWithServer({ shell });
    app.server.writeFile(rcPath, 'echo ./welcome:1:noise\ncd /\n');
  });

  test('search works', async () => {
    const { matches } = await searchProject(
      app.lease,
      {
        directory: '~/project',
        query: "from 'node:assert'",
        isCaseSensitive: true,
        isRegex: false,
      },
      { signal: new AbortController().signal, onProgress() {} },
    );
    expect(matches).toMatchObject([{ path: 'test/tides.test.js', line: 1 }]);
  });

  test('Git works', async () => {
    const repository = {
      hostId: app.hostId,
      subject: app.server.projectDirectory,
    };
    app.server.writeFile('project/a.txt', 'text\n');
    await app.git.runOperation(repository, { type: 'stage', target: 'all' });
    await app.git.runOperation(repository, {
      type: 'commit',
      message: "It's $done!",
    });
    const { lastCommit } = await fetchGitStatus(app.lease, 'project');
    expect(lastCommit).toMatch(/ It's \$done!$/);
  });

  test('the panel works', async () => {
    const { uptimeSeconds } = await fetchServerSnapshot(app.lease);
    expect(Math.abs(uptimeSeconds - os.uptime())).toBeLessThan(60);
  });
});
