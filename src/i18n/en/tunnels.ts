export const tunnels = {
  add: 'Add tunnel',
  edit: 'Edit tunnel',
  delete: 'Delete tunnel',
  deleteTitle: 'Delete this tunnel?',
  emptyTitle: 'No tunnels yet',
  emptyMessage:
    'Reach a web app or another service on the server through a port on this device.',
  hint: 'Only this device can use a tunnel, and only while Paguro is running.',
  localPort: 'Local port',
  localPortHint: 'On this device, from 1024 to 65535.',
  remoteHost: 'Remote host',
  remoteHostHint: 'As the server sees it. localhost is the server itself.',
  remotePort: 'Remote port',
  toggle: 'Tunnel on port {{port}}',
  openInBrowser: 'Open in browser',
  states: {
    closed: 'Stopped',
    connecting: 'Starting…',
    connected: 'Running',
    reconnecting: 'Reconnecting…',
    failed: 'Waiting for the connection',
  },
};

export const tunnelsErrors = {
  tunnelPortInvalid: 'Enter a port from 1024 to 65535.',
  tunnelPortTaken:
    'Another running tunnel uses this local port. Stop it, or choose another port.',
  tunnelPortBusy:
    'Port {{port}} is in use by another app on this device. Choose another local port.',
  tunnelListenFailed: 'Could not open port {{port}} on this device: {{detail}}',
};
