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

test("a run can be approved, caught up with and stopped with BusyBox's sh and tools", async () => {
  const server = await fixture.startServer({
    installed: ['agentA'],
    pathDirectories: ['busybox'],
  });
  await server.runCommand('mkdir busybox && "$1" --install -s busybox', [
    findSystemProgram('busybox'),
  ]);
  const device = await fixture.openChat('agentA', server);
  const isCommandRunning = async () =>
    (await fixture.listCommandLines(server)).some(line =>
      line.startsWith('node -e'),
    );
  await device.runTurn('Hello');
  await device.startCommand("node -e 'setTimeout(() => {}, 600e3)'");
  await waitUntil(isCommandRunning);

  const second = await fixture.openSecondDevice(device, server);
  await waitUntil(() => second.listItems('request').length);
  await second.chat.stopRun();

  expect((await second.waitForRunEnd()).outcome).toBe('stopped');
  await device.waitForRunEnd();
  expect(second.state.items).toEqual(device.state.items);
  await waitUntil(async () => !(await isCommandRunning()));
});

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
