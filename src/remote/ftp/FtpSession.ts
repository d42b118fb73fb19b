import { Client, FTPError } from 'basic-ftp';
import type { FtpOptions } from '../../platform/remote/fileSystem';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { AppError } from '../../utils/errors';
import { formatAddress } from '../../utils/formatAddress';
import { classifyConnectError } from '../tcp';
import { deferDataErrors } from './deferDataErrors';
import {
  classifyCommandError,
  classifyLoginError,
  ignoreNegativeReply,
} from './ftpErrors';

export const DEFAULT_FTP_TIMEOUTS = {
  /** For a connection, a reply, or the next bytes of a transfer. */
  replyMs: 20_000,
  /** After this long unused, a router may have dropped the connection silently, so it is probed. */
  probeAfterIdleMs: 10_000,
  probeReplyMs: 3_000,
};

export type FtpTimeouts = typeof DEFAULT_FTP_TIMEOUTS;

/** One control connection. It runs one operation at a time, and logs in again when it has closed. */
export class FtpSession {
  private readonly enqueueTask = createTaskQueue();
  private client: Client | null = null;
  private lastUsedAt = 0;
  private isClosed = false;

  constructor(
    private readonly options: FtpOptions,
    private readonly timeouts: FtpTimeouts,
  ) {}

  /** Errors name `path`. An operation is never repeated, since it may have taken effect. */
  runOperation<Result>(
    path: string,
    operation: (client: Client) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueueTask(async () => {
      const client = await this.getLiveClient();
      try {
        return await operation(client);
      } catch (error) {
        if (!(error instanceof FTPError)) {
          // An aborted transfer's reply is still to come, and would answer the next command.
          client.close();
        }
        throw classifyCommandError(error, path);
      } finally {
        this.lastUsedAt = Date.now();
      }
    });
  }

  close(): void {
    this.isClosed = true;
    this.client?.close();
  }

  private async getLiveClient(): Promise<Client> {
    const { client, timeouts } = this;
    if (client && Date.now() - this.lastUsedAt >= timeouts.probeAfterIdleMs) {
      const closeClient = () => client.close();
      const timer = setTimeout(closeClient, timeouts.probeReplyMs);
      await client.send('NOOP').catch(ignoreNegativeReply).catch(closeClient);
      clearTimeout(timer);
    }
    if (this.isClosed) {
      throw new AppError('connectionClosed', 'The FTP session is closed');
    }
    return client && !client.closed ? client : this.openClient();
  }

  private async openClient(): Promise<Client> {
    const client = new Client(this.timeouts.replyMs);
    deferDataErrors(client);
    this.client = client;
    try {
      await this.waitForGreeting(client);
      await client.login(this.options.username, this.options.password);
      await client.send('TYPE I');
      await client.sendIgnoringError('OPTS UTF8 ON');
      return client;
    } catch (error) {
      client.close();
      throw error instanceof AppError
        ? error
        : classifyLoginError(error, this.options);
    }
  }

  private async waitForGreeting(client: Client): Promise<void> {
    const address = formatAddress(this.options);
    const greeting = client.connect(this.options.hostname, this.options.port);
    let isConnected = false;
    client.ftp.socket.once('connect', () => {
      isConnected = true;
    });
    // An SSH server's greeting is no reply to basic-ftp, which would wait for its timeout.
    client.ftp.socket.once(
      'data',
      text => String(text).startsWith('SSH-') && client.close(),
    );
    try {
      await greeting;
    } catch (error) {
      if (!isConnected) {
        throw classifyConnectError(error as Error, address);
      }
      throw error instanceof FTPError && error.code > 0
        ? error
        : new AppError('notAnFtpServer', 'No FTP greeting', { address });
    }
  }
}
