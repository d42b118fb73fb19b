export const panel = {
  failed: 'Could not read the server’s status',
  unavailable: 'Unavailable',
  stale: 'These figures are from {{time}}.',
  system: 'System',
  uptime: 'Uptime',
  duration: '{{hours}} h {{minutes}} min',
  durationWithDays: '{{days}} d {{hours}} h {{minutes}} min',
  load: 'Load',
  loadPeriods: '1, 5 and 15 minutes',
  cpuCount_one: '{{count}} CPU',
  cpuCount_other: '{{count}} CPUs',
  memory: 'Memory',
  swap: 'Swap',
  usage: '{{used}} of {{total}}',
  percent: '{{value}}%',
  disks: 'Disks',
  processes: 'Top processes',
  cpuUnavailable:
    'CPU use is unavailable, because this server does not report it.',
  cpu: '{{value}}% CPU',
  pid: 'PID {{pid}}',
};

export const panelErrors = {};
