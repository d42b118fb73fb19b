export const databases = {
  add: 'Add connection',
  edit: 'Edit connection',
  editNamed: 'Edit {{name}}',
  delete: 'Delete connection',
  deleteTitle: 'Delete this connection?',
  deleteMessage:
    'Its password and query are removed from this device. The database is not changed.',
  emptyTitle: 'No databases yet',
  emptyMessage: 'Query PostgreSQL, MySQL or MariaDB through this server.',
  engine: 'Engine',
  engines: { postgres: 'PostgreSQL', mysql: 'MySQL' },
  hostname: 'Host',
  tunnelHostnameHint: 'As the server sees it. 127.0.0.1 is the server itself.',
  directHostnameHint: 'As this device sees it.',
  port: 'Port',
  database: 'Database',
  username: 'Username',
  password: 'Password',
  savedPasswordHint: 'Leave it empty to keep the saved password.',
  viaTunnel: 'Connect through SSH',
  tunnelHint: 'Encrypted from this device to the SSH server.',
  directHint:
    'Not encrypted: others on the network can read your queries and results, and may get your password.',
  query: 'Query',
  run: 'Run',
  idleTitle: 'Run a query',
  idleMessage: 'Its first {{count}} rows appear here.',
  activities: {
    connecting: 'Connecting to the database…',
    running: 'Running…',
    cancelling: 'Cancelling…',
  },
  results: 'Results',
  result: 'Result {{number}} of {{total}}',
  rows: 'Rows',
  row: 'Row {{number}}',
  copyValue: 'Copy {{name}}',
  partialRun_one: '{{count}} earlier statement ran.',
  partialRun_other: '{{count}} earlier statements ran.',
  rowCount_one: '{{count}} row',
  rowCount_other: '{{count}} rows',
  affectedRowCount_one: '{{count}} row affected',
  affectedRowCount_other: '{{count}} rows affected',
  succeeded: '{{command}} succeeded',
  noTransaction: '{{command}} changed nothing: no transaction was open.',
  truncated: 'Truncated: only the first {{count}} rows are shown.',
  clipped: 'Values longer than {{limit}} characters are cut short.',
  inTransaction: 'A transaction is open. End it with COMMIT or ROLLBACK.',
  leaveTransaction: 'A transaction is open. Leaving rolls it back.',
  lostState: {
    session:
      'The database connection ended. The next query starts a new session, without your temporary tables and settings.',
    transaction:
      'The database connection ended during a transaction. Whatever was not committed is rolled back.',
  },
};

export const databasesErrors = {
  draftTextTooLong:
    'This text is over {{limit}} characters, so it cannot be kept or sent. Shorten it, or use the terminal.',
  databaseUsernameRequired: 'Enter the database username.',
  databasePasswordRequired:
    'This database asks for a password. Edit the connection and enter it.',
  databaseLoginRefused: 'The database refused the login.\n{{detail}}',
  databaseAccessDenied:
    'The database refused the login. Check the username and password. If they are right, the account may require TLS, which Paguro does not support for databases.\n{{detail}}',
  databaseRequiresTls:
    '{{address}} does not allow this login without TLS, which Paguro does not support for databases. Allow it from the SSH server, and connect through SSH.\n{{detail}}',
  databaseHandshakeFailed:
    'Could not log in to {{address}}. Check the engine and the port. ({{detail}})',
  queryRefused: '{{detail}}',
  queryCancelled: 'The query was cancelled.',
  queryOutcomeUnknown:
    'The connection ended before the database answered, so the last statement may or may not have run. Check your data before you run it again.',
};
