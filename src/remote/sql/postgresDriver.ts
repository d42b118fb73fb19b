import { Buffer } from 'buffer';
import { Client, DatabaseError } from 'pg';
import type { Duplex } from 'stream';
import { AppError } from '../../utils/errors';
import { CappedQuery } from './CappedQuery';
import type { Driver } from './Driver';

interface BackendKey {
  processID: number;
  secretKey: number;
}

/** Identifies the protocol's CancelRequest message. */
const CANCEL_REQUEST_CODE = 80877102;
const TLS_REQUIRED = /no encryption|SSL off|(SSL|TLS)\b.* required|sslmode/i;

function encodeCancelRequest({ processID, secretKey }: BackendKey): Buffer {
  const message = Buffer.alloc(16);
  [message.length, CANCEL_REQUEST_CODE, processID, secretKey].forEach(
    (value, index) => message.writeInt32BE(value, index * 4),
  );
  return message;
}

/** pg connects its socket itself, and `stream` is already connected. */
function toPgSocket(stream: Duplex): Duplex {
  return Object.assign(stream, {
    setNoDelay: () => stream,
    connect: () => process.nextTick(() => stream.emit('connect')),
  });
}

function requirePassword(password: string): string {
  if (password === '') {
    throw new AppError('databasePasswordRequired', 'password is empty');
  }
  return password;
}

export const postgresDriver: Driver = {
  async openSession(stream, options, openSecondStream) {
    const client = new Client({
      stream: () => toPgSocket(stream),
      user: options.username,
      // Called only if the server asks for one.
      password: () => requirePassword(options.password),
      database: options.database || options.username,
      application_name: 'Paguro',
      ssl: false,
    });
    let backendKey: BackendKey;
    client.connection.once('backendKeyData', (key: BackendKey) => {
      backendKey = key;
    });
    client.on('error', () => stream.destroy());
    await client.connect();

    return {
      runStatement: async statement => [
        await client.query(new CappedQuery(statement)).completion.promise,
      ],
      async requestCancellation() {
        const secondStream = await openSecondStream();
        // The server's only answer is to close the connection.
        await new Promise(resolve => {
          secondStream.on('end', resolve).on('error', resolve).resume();
          secondStream.write(encodeCancelRequest(backendKey));
        });
        secondStream.destroy();
      },
      isInTransaction: () => client.getTransactionStatus() !== 'I',
    };
  },

  formatServerError: error =>
    error instanceof DatabaseError
      ? [
          `${error.severity}: ${error.message}`,
          error.detail && `DETAIL: ${error.detail}`,
          error.hint && `HINT: ${error.hint}`,
        ]
          .filter(Boolean)
          .join('\n')
      : null,

  classifyLoginRefusal: serverText =>
    TLS_REQUIRED.test(serverText)
      ? 'databaseRequiresTls'
      : 'databaseLoginRefused',
};
