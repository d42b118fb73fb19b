// Every sample in this file is written from the programs' documented formats. None is captured.
import fc from 'fast-check';
import { parseServerSnapshot } from '../../../src/services/panel/fetchServerSnapshot';
import { parseProcesses } from '../../../src/services/panel/parseProcesses';
import { parseUptime } from '../../../src/services/panel/parseUptime';
import {
  parseDisks,
  parseMemory,
} from '../../../src/services/panel/parseUsage';

const MACOS_SECTIONS = [
  '10:15  up 3 days,  4:05, 2 users, load averages: 1.52 1.71 1.80\n',
  '8\n',
  `hw.memsize: 17179869184
Mach Virtual Memory Statistics: (page size of 16384 bytes)
Pages free:                               20000.
Pages wired down:                        100000.
Pages purgeable:                          10000.
Anonymous pages:                         384288.
Pages occupied by compressor:             50000.
`,
  `Filesystem     1024-blocks      Used Available Capacity  Mounted on
/dev/disk3s1s1   482797652  10000000 190000000     5%    /
devfs                  203       203         0   100%    /dev
/dev/disk3s6     482797652   1048596 190000000     1%    /System/Volumes/VM
/dev/disk3s5     482797652 270000000 190000000    59%    /System/Volumes/Data
map auto_home            0         0         0   100%    /System/Volumes/Data/home
/dev/disk5s1       1000000    250000    750000    25%    /Volumes/My Backup
`,
  `PID USER              %CPU    RSS ARGS
  402 _windowserver     12.5 204800 /System/Library/WindowServer -daemon
`,
];

test('reads macOS output', () => {
  expect(parseServerSnapshot(MACOS_SECTIONS.join('\0'))).toMatchObject({
    uptimeSeconds: 3 * 86_400 + 4 * 3_600 + 5 * 60,
    loadAverages: [1.52, 1.71, 1.8],
    cpuCount: 8,
    memory: { usedFraction: 0.5 },
    disks: [
      { mountPoint: '/', usedFraction: 0.05 },
      { mountPoint: '/System/Volumes/Data' },
      { mountPoint: '/Volumes/My Backup' },
    ],
    processes: [{ pid: 402, cpuPercent: 12.5, memoryBytes: 200 * 1024 ** 2 }],
  });
});

test.each([
  ['1 day, 12 min,  0 users,', 87_120],
  [' 2:03,', 7_380],
  ['2 hrs, 1 user,', 7_200],
  ['40 secs, 1 user,', 40],
])('reads an uptime of "%s"', (duration, seconds) => {
  expect(
    parseUptime(` 09:41:07 up ${duration}  load average: 0.00, 0.01, 0.05`),
  ).toBe(seconds);
});

test('without MemAvailable, caches count as free', () => {
  const meminfo =
    'MemTotal: 100 kB\nMemFree: 10 kB\nBuffers: 5 kB\nCached: 25 kB\n';
  expect(parseMemory(meminfo)?.usedFraction).toBe(0.6);
});

test('lists a container’s root and each real device once', () => {
  const disks = parseDisks(`overlay 100 50 50 50% /
tmpfs 100 0 100 0% /run
/dev/loop0 100 100 0 100% /snap/core/1
/dev/sdb1 100 50 50 50% /data/bind
/dev/sdb1 100 50 50 50% /data`);
  expect(disks.map(disk => disk.mountPoint)).toEqual(['/', '/data']);
});

test('sorts BusyBox’s processes by their abbreviated sizes', () => {
  const processes = parseProcesses(
    'PID USER RSS COMMAND\n1 root 900 a\n2 root 1.5g b\n3 root 12m c',
  );
  expect(processes.map(usage => usage.pid)).toEqual([2, 3, 1]);
});

test('a ps without CPU and memory columns reports neither', () => {
  expect(
    parseProcesses('  PID USER VSZ STAT COMMAND\n 1 root 1600 S /sbin/init -v'),
  ).toEqual([
    {
      pid: 1,
      username: 'root',
      command: '/sbin/init -v',
      cpuPercent: null,
      memoryBytes: null,
    },
  ]);
});

test('missing lines never produce NaN', () => {
  const sections = MACOS_SECTIONS.map(section =>
    fc.subarray(section.split('\n')),
  );
  fc.assert(
    fc.property(fc.tuple(...sections), lines => {
      const snapshot = parseServerSnapshot(
        lines.map(each => each.join('\n')).join('\0'),
      );
      // JSON turns NaN into null.
      expect(JSON.parse(JSON.stringify(snapshot))).toEqual(snapshot);
    }),
    { seed: 1 },
  );
});
