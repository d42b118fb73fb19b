import {
  LOCAL_TOOLS_DIRECTORY,
  setUpAgents,
} from '../../../dev/agents/startAgentServer';
import { startDropbearServer } from '../../../dev/servers/dropbearServer';
import { findSystemProgram } from '../../../dev/servers/practiceAccount';
import { waitUntil } from '../../support/waitUntil';
import { AGENT_CASES, setUpAgentFixture } from './fixture';

const fixture = setUpAgentFixture();

// As nvm does, each rc file extends PATH for interactive shells only. Each also prints text.
test.each([
  [
    'bash',
    '.bashrc',
    'echo Welcome; case $- in *i*) PATH=~/versions/22/bin:$PATH ;; esac',
  ],
  ['zsh', '.zshrc', 'printf Welcome; PATH=~/versions/22/bin:$PATH'],
  [
    'fish',
    '.config/fish/config.fish',
    'echo Welcome; status is-interactive; and set -p PATH ~/versions/22/bin',
  ],
  ['tcsh', '.login', 'echo Welcome; set path = (~/versions/22/bin $path)'],
])(
  'a CLI that only the rc file of %s puts on PATH is found and run',
  async (shell, rcPath, rcText) => {
    const server = await fixture.startServer({
      shell,
      installed: [],
      signedIn: ['agentA'],
    });
    await server.installAgent('agentA', 'versions/22/bin');
    server.writeFile(rcPath, `${rcText}\n`);
    const device = await fixture.openChat('agentA', server);

    expect((await device.runTurn('Hello')).outcome).toBe('completed');
  },
);

test('a background job started by an rc file does not hold up the check', async () => {
  const server = await fixture.startServer({ installed: ['agentA'] });
  server.writeFile('.bashrc', 'case $- in *i*) sleep 600 & ;; esac\n');

  const device = await fixture.openChat('agentA', server);

  expect((await waitUntil(() => device.setup.clis)).agentA.isReady).toBe(true);
});

/** Runs the app's scripts in the `sh` on PATH instead of /bin/sh, after `editScript`. */
function replaceShell(device, editScript: (script: string) => string): void {
  const { connections } = device.services;
  const { acquireLease } = connections;
  const wrapCommand = ({ script, args = [] }) => ({
    script: 'exec sh -c "$@"',
    args: [script, 'sh', ...args].map(editScript),
  });
  connections.acquireLease = (...leaseArgs) => {
    const lease = acquireLease(...leaseArgs);
    return {
      ...lease,
      runCommand: (command, options) =>
        lease.runCommand(wrapCommand(command), options),
      startCommand: (command, listener) =>
        lease.startCommand(wrapCommand(command), listener),
    };
  };
}

test.each([
  {
    name: "BusyBox's sh and tools",
    installScript: () => `${findSystemProgram('busybox')} --install -s tools`,
    editScript: (script: string) => script,
  },
  {
    name: 'bash as sh, and neither /proc nor setsid, as on macOS',
    installScript: () => `ln -s ${findSystemProgram('bash')} tools/sh`,
    editScript: (script: string) =>
      script.replace(/\/proc|setsid/g, '/missing'),
  },
])(
  'a run can be approved, caught up with and stopped with $name',
  async ({ installScript, editScript }) => {
    const server = await fixture.startServer({
      installed: ['agentA'],
      pathDirectories: ['tools'],
    });
    await server.runCommand(`mkdir tools && ${installScript()}`);
    const device = await fixture.installApp(server);
    const isCommandRunning = async () =>
      (await fixture.listCommandLines(server)).some(line =>
        line.startsWith('node -e'),
      );
    replaceShell(device, editScript);
    await device.openChat('agentA');
    await device.runTurn('Hello');
    await device.startCommand("node -e 'setTimeout(() => {}, 600e3)'");
    await waitUntil(isCommandRunning);

    const second = await fixture.installSyncedApp(device, server);
    replaceShell(second, editScript);
    await second.openChat();
    await waitUntil(() => second.listItems('request').length);
    await second.chat.stopRun();

    expect((await second.waitForRunEnd()).outcome).toBe('stopped');
    await device.waitForRunEnd();
    expect(second.state.items).toEqual(device.state.items);
    await waitUntil(async () => !(await isCommandRunning()));
  },
);

test("both agents run within Dropbear's limit on command length, with a PATH of 1,500 characters", async () => {
  const longPath = Array.from({ length: 50 }, (_, index) =>
    `/opt/tool-${index}/bin`.padEnd(30, 'x'),
  );
  const server = fixture.stopAfterTest(
    await startDropbearServer({
      pathDirectories: [LOCAL_TOOLS_DIRECTORY, ...longPath],
    }),
  );
  await setUpAgents(server, fixture.model);

  for (const { agent } of AGENT_CASES) {
    const device = await fixture.openChat(agent, server);
    expect((await device.runTurn('Hello')).outcome).toBe('completed');
  }
});
