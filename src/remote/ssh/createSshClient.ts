import { Buffer } from 'buffer';
import { Client, type ClientCallback, type PseudoTtyOptions } from 'ssh2';
import type {
  Channel,
  ChannelListener,
  SshClient,
  TerminalSize,
} from '../../platform/remote/ssh';
import { AppError, getErrorMessage } from '../../utils/errors';
import { openForward } from '../forward/openForward';
import { openSftp } from '../sftp/openSftp';
import { connectDatabase } from '../sql/connectDatabase';
import type { OpenStream } from '../tcp';
import { createChannelWriter } from './createChannelWriter';
import {
  establishConnection,
  type ConnectionConfig,
} from './establishConnection';
import { Lifetime } from './Lifetime';
import { monitorLink, sendKeepalive, type Link } from './monitorLink';
import { openTunnelStream } from './openTunnelStream';
import { createSessionChannel } from './sessionChannel';

/** A request must fit in the 32,768-byte payload that RFC 4253 requires servers to accept. */
const MAX_COMMAND_BYTES = 30_000;
/** Dropbear's MAX_CMD_LEN. It drops the whole connection for a longer command. */
const MAX_DROPBEAR_COMMAND_BYTES = 9_000;

function toPtyOptions({ columns, rows }: TerminalSize): PseudoTtyOptions {
  return { term: 'xterm-256color', cols: columns, rows, width: 0, height: 0 };
}

function classifySessionError(error: unknown): AppError {
  const detail = getErrorMessage(error);
  if (detail.includes('Channel open failure')) {
    return new AppError('channelRefused', detail);
  }
  return error instanceof AppError
    ? error
    : new AppError('sessionRequestRefused', detail, { detail });
}

export function createSshClient(config: ConnectionConfig): SshClient {
  const client = new Client();
  const lifetime = new Lifetime();
  const writeData = createChannelWriter(() => {
    // It rejects only after a disconnection, which `dropConnection` reports.
    sendKeepalive(client).catch(() => {});
  });
  let isAuthenticated = false;
  let maxCommandBytes = MAX_COMMAND_BYTES;
  let link: Link | undefined;

  function dropConnection(reason: string): void {
    if (isAuthenticated && !lifetime.hasEnded) {
      const error = new AppError('connectionLost', reason);
      // Reported first, so that the owner of a closed channel already sees the new status.
      config.listener.onDisconnect(error);
      lifetime.end(error);
    }
  }

  client
    .on('ready', () => {
      isAuthenticated = true;
    })
    .on('error', error => dropConnection(error.message))
    .on('end', () => dropConnection('The server ended the connection'))
    .on('close', () => dropConnection('The socket closed'));

  async function openSession<Session>(
    request: () => Promise<Session>,
  ): Promise<Session> {
    try {
      return await lifetime.runRequest(request);
    } catch (error) {
      throw classifySessionError(error);
    }
  }

  function openChannel(
    listener: ChannelListener,
    sendRequest: (callback: ClientCallback) => void,
  ): Promise<Channel> {
    return openSession(
      () =>
        new Promise((resolve, reject) => {
          // Adapted inside the callback, because `exit` can be emitted in the same tick.
          sendRequest((error, stream) =>
            error
              ? reject(error)
              : resolve(
                  createSessionChannel(stream, listener, lifetime, writeData),
                ),
          );
        }),
    );
  }

  const openStream: OpenStream = (hostname, port) =>
    lifetime.runRequest(() =>
      openTunnelStream(client, writeData, hostname, port),
    );

  return {
    async connect() {
      const { socket, greeting } = await establishConnection(
        client,
        lifetime,
        config,
      );
      if (greeting.startsWith('SSH-2.0-dropbear')) {
        maxCommandBytes = MAX_DROPBEAR_COMMAND_BYTES;
      }
      link = monitorLink({
        outerLink: config.outerLink,
        client,
        socket,
        lifetime,
        timeouts: config.timeouts,
        onTimeout: () => dropConnection('Keepalive timed out'),
      });
    },
    async ping(timeoutMs) {
      if (!link) {
        throw new AppError(
          'connectionClosed',
          'ping was called before connect resolved',
        );
      }
      return link.ping(timeoutMs);
    },
    openShell: (size, listener) =>
      openChannel(listener, callback =>
        client.shell(toPtyOptions(size), callback),
      ),
    async openExec(commandLine, listener, ptySize) {
      const byteCount = Buffer.byteLength(commandLine);
      if (byteCount > maxCommandBytes) {
        throw new AppError(
          'commandTooLong',
          `commandLine has ${byteCount} bytes; the limit is ${maxCommandBytes}`,
        );
      }
      return openChannel(listener, callback =>
        client.exec(
          commandLine,
          { pty: ptySize && toPtyOptions(ptySize) },
          callback,
        ),
      );
    },
    openSftp: () => openSession(() => openSftp(client)),
    openForward: async (options, listener) =>
      lifetime.adoptResource(await openForward(openStream, options, listener)),
    openDatabase: options =>
      lifetime.runRequest(async () =>
        lifetime.adoptResource(await connectDatabase(openStream, options)),
      ),
    async createJumpClient(options, listener) {
      return createSshClient({
        openStream,
        timeouts: config.timeouts,
        options,
        listener,
        outerLink: link,
      });
    },
    async close() {
      if (isAuthenticated) {
        client.end();
      }
      lifetime.end(
        new AppError('connectionLost', 'The client closed the connection'),
      );
    },
  };
}
