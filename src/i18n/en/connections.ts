export const connections = {
  connecting: 'Connecting…',
  reconnecting: 'Connection lost. Reconnecting, try {{attempt}} of {{total}}…',
  connect: 'Connect',
  serverMessage: 'Message from the server',
  unknownKey: {
    title: 'Trust this server?',
    message:
      'This is the first connection from this device. Check that the fingerprint matches the server’s.',
    key: 'Host key',
    hint: 'To compare, run this on the server',
    trust: 'Trust',
  },
  changedKey: {
    title: 'Host key changed',
    warning:
      'This is not the key you trusted. Someone may be intercepting the connection. Replace it only if you know that the server’s key was changed.',
    trustedKey: 'Trusted key',
    newKey: 'New key',
    confirmationWord: 'replace',
    confirmationLabel: 'Type “{{word}}” to confirm',
    replace: 'Replace key',
  },
  password: {
    title: 'Enter your password',
    label: 'Password',
    rejected: 'Wrong password or username. Try again.',
    unencrypted:
      'FTP is not encrypted. Anyone on the network can read this password.',
    save: 'Save on this device',
  },
  changedEndpoint: {
    title: 'Send the saved password?',
    message:
      'The address or protocol of this host was changed outside this device. Send the password only if you expected that.',
    savedFor: 'Saved for',
    current: 'Now connecting to',
    send: 'Send password',
    enterAnother: 'Enter another password',
  },
  missingKey: {
    title: 'Choose a key',
    message: 'This host’s key is not on this device. Keys are never synced.',
    lost: 'That key is no longer in secure storage. Import it again or choose another.',
    remember: 'Remember for this host',
  },
  challenge: {
    title: 'Verify your login',
    answer: 'Answer',
    rejected: 'The server did not accept that. Try again.',
    submit: 'Continue',
  },
  webApproval: {
    title: 'Waiting for the server',
    waiting:
      'If the server asks you to open a link, the login continues once you approve it there.',
  },
};

export const connectionsErrors = {
  unknownHostname:
    'Could not find {{address}}. Check the spelling of the name, or your VPN if the name is private.',
  connectionRefused:
    '{{address}} refused the connection. Check the port and that the service is running.',
  connectionTimedOut:
    'The connection to {{address}} timed out. Check the address, your network and the server’s firewall.',
  hostUnreachable:
    '{{address}} cannot be reached from this network. Check the address, your Wi-Fi or your VPN.',
  deviceOffline:
    'This device is offline. Paguro will connect when the network is back.',
  connectionFailed:
    'Could not connect to {{address}}. Check your network and try again. ({{detail}})',
  connectionLost: 'The connection was lost. Try again once it is back.',
  connectionClosed: 'The connection is closed. Connect again to continue.',
  notAnSshServer:
    '{{address}} answered, but it is not an SSH server. Check the port and the protocol.',
  noCommonAlgorithm:
    '{{address}} offers no encryption that Paguro supports. Update its SSH settings. ({{detail}})',
  sshProtocolError: 'The SSH login to {{address}} failed: {{detail}}',
  loginInterrupted:
    'The connection to {{address}} ended before the login finished. Try again.',
  loginCancelled: 'The login was cancelled.',
  loginNeedsInput: 'This host needs an answer from you to log in.',
  loginRejected:
    '{{address}} refused the login for {{username}}. Check the username, password and code.',
  wrongPassword:
    'Wrong password for {{username}} on {{address}}. Check the username and password.',
  passwordExpired:
    'The password for {{username}} has expired. Change it on the server, then try again.',
  keyRejected:
    '{{address}} did not accept the key for {{username}}. Add its public key to ~/.ssh/authorized_keys there.',
  keyMissing:
    'The key for {{address}} is not on this device. Import it in Settings, under SSH keys, or retry and choose another.',
  serverRequiresKey:
    '{{address}} requires an SSH key. Edit the host and choose one.',
  hostKeyNotTrusted:
    'The key of {{address}} was not trusted, so no login was attempted.',
  hostKeyChanged:
    'The key of {{address}} has changed. The connection is blocked until you replace it.',
  jumpHostMissing:
    'The jump host of {{name}} was deleted or no longer uses SSH. Edit {{name}} and choose another.',
  jumpHostCycle:
    'The jump hosts lead back to each other. Edit {{name}} and change its jump host.',
  forwardingProhibited:
    'The SSH server does not allow forwarding to {{address}}. Check AllowTcpForwarding and PermitOpen in its settings.',
  hostNeedsSsh: 'This needs SSH, and the host uses FTP.',
  channelRefused:
    'The server allows no more sessions. Close one and try again.',
  sessionRequestRefused:
    'The server does not allow this kind of session for your account. ({{detail}})',
  commandNotStarted:
    'This account cannot run commands on the server. {{detail}}',
  commandTooLong:
    'That is too long to send to the server. Shorten it and try again.',
  commandHasNullByte:
    'The text contains a null character. Remove it and try again.',
  commandOutputTooLarge:
    'The server’s reply is over {{limit}} MB. Use the terminal for this.',
  commandCancelled: 'The command was cancelled.',
};
