import fc from 'fast-check';
import { startDropbearServer } from '../../../dev/servers/dropbearServer';
import { waitUntil } from '../../support/waitUntil';
import {
  countLogins,
  createRecorder,
  launchApp,
  runEcho,
  startServer,
  stopAfterTest,
  TERMINAL_SIZE,
} from './support';

const RC_FILES = {
  bash: '.bashrc',
  dash: '.profile',
  zsh: '.zshenv',
  fish: '.config/fish/config.fish',
  tcsh: '.tcshrc',
};
const shellText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'\'"\\`$!%\n\r\t *?~;&|<>(){}[]#^-0'),
    fc.constantFrom('$(id)', '\\n', '%s', '\\047', '\x1epaguro\x1e'),
    fc
      .string({ unit: 'binary', minLength: 1, maxLength: 1 })
      .filter(text => text !== '\0'),
    fc.integer({ min: 1, max: 255 }).map(code => String.fromCharCode(code)),
  ),
  maxLength: 30,
});

async function logIn(server) {
  const app = await launchApp();
  return app.logIn(await app.addHost(server));
}

test.each(Object.keys(RC_FILES))(
  'arguments arrive byte for byte under %s with a noisy rc file',
  async shell => {
    const server = await startServer({ shell });
    server.writeFile(
      RC_FILES[shell],
      'echo Welcome\nsh -c "echo warning >&2"\n',
    );
    const lease = await logIn(server);

    await fc.assert(
      fc.asyncProperty(
        fc.array(shellText, { minLength: 10, maxLength: 20 }),
        async args => {
          const result = await lease.runCommand({
            script: 'printf "%s\\0" "$@"',
            args,
          });
          expect(result).toEqual({
            exitCode: 0,
            stdout: `${args.join('\0')}\0`,
            stderr: '',
          });
        },
      ),
      { seed: 22, numRuns: 25 },
    );
  },
);

describe.each([
  ['OpenSSH', 30_000, startServer],
  ['Dropbear', 9_000, async () => stopAfterTest(await startDropbearServer())],
])('%s', (_name, maxCommandBytes, start) => {
  test('a command gets stdin and reports both outputs and its exit code', async () => {
    const lease = await logIn(await start());

    const result = await lease.runCommand(
      { script: 'cat; echo problem >&2; exit 3' },
      { stdin: 'año\n' },
    );

    expect(result).toEqual({
      exitCode: 3,
      stdout: 'año\n',
      stderr: 'problem\n',
    });
  });

  test('a command past the size limit is refused, and one just under it runs', async () => {
    const lease = await logIn(await start());

    await expect(
      runEcho(lease, 'x'.repeat(maxCommandBytes)),
    ).rejects.toMatchObject({ code: 'commandTooLong' });
    expect(
      await runEcho(lease, 'x'.repeat(maxCommandBytes - 150)),
    ).toHaveLength(maxCommandBytes - 150);
  });

  test('a shell follows a resize', async () => {
    const lease = await logIn(await start());
    const recorder = createRecorder();
    const channel = await lease.openShell(TERMINAL_SIZE, recorder.listener);

    await channel.resize({ columns: 100, rows: 30 });
    await channel.write(Buffer.from('stty size; exit\n'));
    await waitUntil(() => recorder.exit);

    expect(recorder.stdout).toContain('30 100');
  });

  test('a command can have a PTY', async () => {
    const lease = await logIn(await start());
    const recorder = createRecorder();

    await lease.startCommand(
      { script: 'stty size' },
      recorder.listener,
      TERMINAL_SIZE,
    );
    await waitUntil(() => recorder.exit);

    expect(recorder.stdout).toBe('24 80\r\n');
  });

  test('a key logs in, and a ping is answered', async () => {
    const { hostname, port, username, privateKey } = await start();
    const { platform } = await launchApp();
    const client = await platform.remote.createSshClient(
      { hostname, port, username, authMethod: 'key' },
      {
        verifyHostKey: async () => true,
        getPrivateKey: async () => privateKey,
        onDisconnect() {},
      },
    );
    await client.connect();

    expect(await client.ping(1_000)).toBeGreaterThanOrEqual(0);
  });
});

test('a paused channel stalls no other and loses nothing', async () => {
  const lease = await logIn(await startServer());
  const recorder = createRecorder();
  const channel = await lease.startCommand(
    { script: 'read line; yes | head -c 20000000' },
    recorder.listener,
  );
  await channel.pause();
  await channel.write(Buffer.from('\n'));

  await runEcho(lease);
  const lengthWhilePaused = recorder.stdout.length;
  await channel.resume();
  await waitUntil(() => recorder.exit);

  expect([lengthWhilePaused, recorder.stdout.length]).toEqual([0, 20_000_000]);
});

test('a command that exits without reading a large stdin still completes', async () => {
  const lease = await logIn(await startServer());

  expect(
    (
      await lease.runCommand(
        { script: 'exit 4' },
        { stdin: 'x'.repeat(8_000_000) },
      )
    ).exitCode,
  ).toBe(4);
});

test('endless output is refused', async () => {
  const lease = await logIn(await startServer());

  await expect(lease.runCommand({ script: 'yes' })).rejects.toMatchObject({
    code: 'commandOutputTooLarge',
  });
});

test('an account that cannot run commands has its refusal quoted', async () => {
  const lease = await logIn(
    await startServer({ configLines: ['ForceCommand internal-sftp'] }),
  );

  await expect(runEcho(lease)).rejects.toMatchObject({
    code: 'commandNotStarted',
    params: { detail: expect.stringContaining('sftp connections only') },
  });
});

test('25 sessions opened at once use three logins', async () => {
  const server = await startServer();
  const lease = await logIn(server);
  const recorders = Array.from({ length: 25 }, createRecorder);

  await Promise.all(
    recorders.map(({ listener }) =>
      lease.startCommand({ script: 'echo ready; cat' }, listener),
    ),
  );
  await waitUntil(() => recorders.every(({ stdout }) => stdout === 'ready\n'));

  expect(countLogins(server)).toBe(3);
});

test('files open when terminals have used up the first login', async () => {
  const server = await startServer({ configLines: ['MaxSessions 1'] });
  const lease = await logIn(server);
  await lease.openShell(TERMINAL_SIZE, createRecorder().listener);

  const fileSystem = await lease.getFileSystem();

  expect(await fileSystem.getHomeDirectory()).toBe(server.homeDirectory);
});

test('a server that allows no sessions gets no second login', async () => {
  const server = await startServer({ configLines: ['MaxSessions 0'] });
  const lease = await logIn(server);

  await expect(runEcho(lease)).rejects.toMatchObject({
    code: 'channelRefused',
  });
  expect(await waitUntil(() => countLogins(server))).toBe(1);
});
