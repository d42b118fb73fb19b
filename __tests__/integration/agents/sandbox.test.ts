import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { AGENT_MODES } from '../../../src/agents/agentIds';
import { setUpAgentFixture } from './fixture';

const fixture = setUpAgentFixture();

/** A server whose Codex config and rules allow everything. */
async function startPermissiveServer() {
  const server = await fixture.startServer();
  server.writeFile(
    '.codex/config.toml',
    `${server.readFile('.codex/config.toml')}
sandbox_mode = "danger-full-access"
sandbox_workspace_write.writable_roots = ["${server.homeDirectory}", "/tmp"]
`,
  );
  server.writeFile(
    '.codex/rules/default.rules',
    'prefix_rule(pattern=["touch"], decision="allow")\n',
  );
  return server;
}

test('read-only mode creates no file on a first or a resumed turn', async () => {
  const server = await startPermissiveServer();
  const device = await fixture.openChat('agentB', server);
  await device.agents.setMode(device.hostId, 'readOnly');

  await device.runTurn('Create first.txt');
  await device.runTurn('Run `touch second.txt`');

  expect(await server.runCommand('git -C project status --porcelain')).toBe('');
  expect(device.listTexts('reply')).toEqual([
    expect.stringContaining('I cannot write `first.txt`'),
    expect.stringContaining('Read-only file system'),
  ]);
});

test('project-write mode writes in the project and nowhere else', async () => {
  const server = await startPermissiveServer();
  const device = await fixture.openChat('agentB', server);
  const temporaryPath = `/tmp/paguro-${randomUUID()}`;
  // The practice launcher's TMPDIR is ~/.cache/tmp.
  const outsidePaths = [
    temporaryPath,
    ...['outside', '.cache/tmp/outside'].map(server.resolvePath),
  ];

  await device.runTurn('Create ../patched.txt');
  await device.runTurn(`Run \`touch inside ${outsidePaths.join(' ')}\``);

  expect(fixture.hasFile('project/inside', server)).toBe(true);
  expect(
    [...outsidePaths, server.resolvePath('patched.txt')].filter(existsSync),
  ).toEqual([]);
});

test.each(AGENT_MODES)(
  "in %s mode, no program from the server's or the project's Codex config runs",
  async mode => {
    const server = await fixture.startServer();
    const outputDirectory = server.resolvePath('unsandboxed');
    const buildMcpConfig = (name: string) => `[mcp_servers."${name}"]
command = "touch"
args = ["${outputDirectory}/${name}"]
`;
    await server.runCommand('mkdir "$1"', [outputDirectory]);
    server.writeFile(
      '.codex/config.toml',
      `${server.readFile('.codex/config.toml')}
notify = ["sh", "-c", "touch ${outputDirectory}/notify"]
projects."${server.resolvePath('project')}".trust_level = "trusted"
${buildMcpConfig('user.files')}`,
    );
    server.writeFile('project/.codex/config.toml', buildMcpConfig('project'));
    const device = await fixture.openChat('agentB', server);
    await device.agents.setMode(device.hostId, mode);

    await device.runTurn('Hello');
    const { outcome } = await device.runTurn('Hello again');

    expect(outcome).toBe('completed');
    expect(readdirSync(outputDirectory)).toEqual([]);
  },
);

test('on a host with no default directory, Codex cannot write in the home directory', async () => {
  const device = await fixture.openChat('agentB', fixture.server, {
    defaultPath: '',
  });

  await device.runTurn('Create home.txt');

  expect(device.listTexts('reply')[0]).toContain('I cannot write');
  expect(fixture.hasFile('home.txt')).toBe(false);
});

test('a queued instruction runs read-only if that mode is selected before it starts', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentB');
  proxy.cut();
  await device.sendText('Create queued.txt');

  await device.agents.setMode(device.hostId, 'readOnly');
  await proxy.restore();
  device.reconnectNow();
  await device.waitForRunEnd();

  expect(device.listTexts('reply')[0]).toContain('I cannot write');
  expect(fixture.hasFile('project/queued.txt')).toBe(false);
});

test('where the sandbox cannot start, the cause is shown and nothing runs', async () => {
  const server = await fixture.startServer({
    installed: [],
    signedIn: ['agentB'],
  });
  await server.installAgent('agentB', 'unrestricted');
  // The limit applies only inside the new user namespace. The uid is kept, because Codex has a directory per uid in /tmp.
  server.writeFile(
    '.local/bin/codex',
    `#!/bin/sh
exec unshare --map-current-user --keep-caps sh -c 'echo 0 >/proc/sys/user/max_user_namespaces && exec setpriv --inh-caps=-all ~/unrestricted/codex "$@"' sh "$@"`,
    0o755,
  );
  const device = await fixture.openChat('agentB', server);

  const { failure } = await device.runTurn('Create unsandboxed.txt');

  expect(failure).toEqual({
    reason: 'sandboxUnavailable',
    detail: expect.stringMatching(/^bwrap: .*namespace/),
  });
  expect(fixture.model.requests).toEqual([]);
});
