import { existsSync, readFileSync } from 'node:fs';
import { startDropbearServer } from '../../../dev/servers/dropbearServer';
import { startSshServer } from '../../../dev/servers/sshServer';
import { waitUntil } from '../../support/waitUntil';
import { logIn, openShell, runOverSsh } from './sshClient';

const DETACHED_SLEEP = `env -i setsid sh -c 'cd /; sleep 600 >/dev/null 2>&1 & echo $!'`;

const servers = [];

async function startServer(options = {}, start: any = startSshServer) {
  const server = await start(options);
  servers.push(server);
  return server;
}

function isRunning(pid: string) {
  try {
    return !/^State:\s+Z/m.test(readFileSync(`/proc/${pid}/status`, 'utf8'));
  } catch {
    return false;
  }
}

afterEach(() => Promise.all(servers.splice(0).map(server => server.stop())));

describe.each([
  ['OpenSSH', startSshServer],
  ['Dropbear', startDropbearServer],
])('%s', (_name, start) => {
  test('accepts the generated password', async () => {
    const server = await startServer({}, start);
    const { password } = server;
    expect(await runOverSsh(server, 'whoami', { password })).toBe('crab');
  });

  test('refuses a wrong password', async () => {
    const server = await startServer({}, start);
    await expect(logIn(server, { password: 'wrong' })).rejects.toThrow(
      'authentication methods failed',
    );
  });

  test('opens a shell for the generated key', async () => {
    const server = await startServer({}, start);
    const shell = await openShell(server);
    await waitUntil(() => shell.getOutput().includes('$ '));
    expect(shell.getOutput()).toContain(server.prompt);
  });
});

test.each(['zsh', 'fish', 'tcsh', 'dash'])(
  'the login shell %s shows the prompt',
  async name => {
    const server = await startServer({ shell: name });
    const shell = await openShell(server);
    await waitUntil(() => shell.getOutput().includes(server.prompt));
    expect(await runOverSsh(server, 'echo $SHELL')).toContain(name);
  },
);

test('the project is a clean work tree that tracks origin', async () => {
  const server = await startServer();
  expect(await runOverSsh(server, 'git -C project status -sb')).toBe(
    '## main...origin/main',
  );
});

test("sessions get the given environment and none of this process's", async () => {
  const server = await startServer({ environment: { GREETING: 'a "b" c' } });
  const output = await runOverSsh(server, 'echo "$GREETING/$JEST_WORKER_ID"');
  expect(output).toBe('a "b" c/');
});

test('pathDirectories are searched in a login shell', async () => {
  const server = await startServer({ pathDirectories: ['tools'] });
  server.writeFile('tools/greet', '#!/bin/sh\necho hello\n', 0o755);
  expect(await runOverSsh(server, 'bash -lc greet')).toBe('hello');
});

test('the log records a failed login', async () => {
  const server = await startServer();
  await logIn(server, { password: 'wrong' }).catch(() => undefined);
  await waitUntil(() => server.readLog().includes('[preauth]'));
  expect(server.readLog()).toContain('Failed password for crab');
});

test.each([
  ['keyboardInteractive', ['Password: ']],
  ['passwordAndCode', ['Password: ', 'Verification code: ']],
])('%s asks for %j', async (authentication, expectedPrompts) => {
  const server = await startServer({ authentication });
  const prompts = [];
  const answerPrompt = prompt => {
    prompts.push(prompt);
    return /code/.test(prompt) ? server.issueOneTimeCode() : server.password;
  };
  expect(await runOverSsh(server, 'whoami', { answerPrompt })).toBe('crab');
  expect(prompts).toEqual(expectedPrompts);
});

test('a restart that adds a host key type keeps the existing key', async () => {
  const server = await startServer({ hostKeyTypes: ['rsa'] });
  const rsaKey = await server.getHostKey();
  await server.restart({ hostKeyTypes: ['ed25519', 'rsa'] });
  expect(await server.getHostKey('rsa')).toEqual(rsaKey);
});

test('a restart with replaceHostKeys presents another key on the same port', async () => {
  const server = await startServer();
  const hostKeys = new Set();
  const hostVerifier = key => Boolean(hostKeys.add(key.toString('hex')));
  await logIn(server, { hostVerifier });
  await server.restart({ replaceHostKeys: true });
  await logIn(server, { hostVerifier });
  expect(hostKeys.size).toBe(2);
});

test.each([
  ['a detached process with an empty environment', DETACHED_SLEEP],
  ['a tmux server', `tmux new -d -P -F '#{pid}'`],
])('stop ends %s that outlived a restart', async (_name, command) => {
  const server = await startServer();
  const pid = await runOverSsh(server, command);
  await server.restart();
  expect(isRunning(pid)).toBe(true);
  await server.stop();
  expect(isRunning(pid)).toBe(false);
});

test("stop leaves another server's processes running", async () => {
  const [stopped, running] = await Promise.all([startServer(), startServer()]);
  const pid = await runOverSsh(running, DETACHED_SLEEP);
  await stopped.stop();
  expect(isRunning(pid)).toBe(true);
});

test('stop removes the scratch directory, unreadable parts included', async () => {
  const server = await startServer();
  await server.runCommand('chmod 0 project/src');
  await server.stop();
  expect(existsSync(server.directory)).toBe(false);
});
