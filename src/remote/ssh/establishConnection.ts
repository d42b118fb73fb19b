import type { Buffer } from 'buffer';
import type { Duplex } from 'stream';
import type { Client, VerifyCallback, AuthHandlerMiddleware } from 'ssh2';
import type {
  HostKey,
  SshListener,
  SshOptions,
} from '../../platform/remote/ssh';
import { AppError, toAppError, type ErrorCode } from '../../utils/errors';
import { formatAddress } from '../../utils/formatAddress';
import { containsLink } from '../../utils/splitLinks';
import { computeFingerprint } from '../keys/fingerprint';
import type { OpenStream } from '../tcp';
import { selectAlgorithms } from './algorithms';
import { Authenticator } from './Authenticator';
import type { Lifetime } from './Lifetime';
import type { Link } from './monitorLink';
import type { SshTimeouts } from './timeouts';

export interface ConnectionConfig {
  openStream: OpenStream;
  timeouts: SshTimeouts;
  options: SshOptions;
  listener: SshListener;
  outerLink?: Link;
}

interface EstablishedConnection {
  socket: Duplex;
  /** The start of the server's first packet, such as `SSH-2.0-OpenSSH_9.2`. */
  greeting: string;
}

/** RFC 4253, section 4.2. */
const MAX_IDENTIFICATION_BYTES = 255;

function describeHostKey(blob: Buffer): HostKey {
  return {
    algorithm: blob.toString('latin1', 4, 4 + blob.readUInt32BE(0)),
    fingerprintSha256: computeFingerprint(blob),
  };
}

function classifyLoginError({
  message,
  level,
}: Error & { level?: string }): ErrorCode {
  if (/no matching/i.test(message)) {
    return 'noCommonAlgorithm';
  }
  if (/authentication failures/i.test(message)) {
    return 'loginRejected';
  }
  const isTransportError =
    level === 'client-socket' || /connection lost/i.test(message);
  return isTransportError ? 'loginInterrupted' : 'sshProtocolError';
}

/** Connects `client`, verifies the host key and authenticates. Any failure ends `lifetime`. */
export async function establishConnection(
  client: Client,
  lifetime: Lifetime,
  { openStream, timeouts, options, listener }: ConnectionConfig,
): Promise<EstablishedConnection> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let replyTimeoutMs = timeouts.authenticationMs;
  let trustedBlob: Buffer | null = null;
  let greeting = '';

  const onError = (error: unknown) => lifetime.end(toAppError(error));

  function failLogin(code: ErrorCode, detail = ''): void {
    const isOtherProtocol =
      greeting !== '' && !greeting.includes('SSH-') && !trustedBlob;
    // OpenSSH sends one of these lines before it drops a connection under load.
    const isThrottled = /MaxStartups|Not allowed at this time/.test(greeting);
    lifetime.end(
      new AppError(
        isOtherProtocol && !isThrottled ? 'notAnSshServer' : code,
        `SSH login failed: ${code}`,
        {
          address: formatAddress(options),
          username: options.username,
          detail,
        },
      ),
    );
  }

  function restartTimer(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => failLogin('connectionTimedOut'), timeoutMs);
  }

  async function waitForAnswer<Answer>(
    pendingAnswer: Promise<Answer | null>,
  ): Promise<Answer> {
    clearTimeout(timer);
    const answer = await lifetime.runRequest(async () => pendingAnswer);
    if (answer === null) {
      throw new AppError('loginCancelled', 'The listener cancelled the login');
    }
    restartTimer(replyTimeoutMs);
    return answer;
  }

  /** Must return `undefined`: ssh2 treats a returned promise as approval. */
  function verifyHostKey(blob: Buffer, verify: VerifyCallback): void {
    if (trustedBlob) {
      // A re-key. The answer has to be synchronous, because packets under the new keys follow at once.
      verify(trustedBlob.equals(blob));
      return;
    }
    waitForAnswer(listener.verifyHostKey(describeHostKey(blob)))
      .then(isTrusted => {
        if (isTrusted === true) {
          trustedBlob = blob;
          verify(true);
        } else {
          failLogin('hostKeyNotTrusted');
        }
      })
      .catch(onError);
  }

  const authenticator = new Authenticator({
    options,
    listener,
    waitForAnswer,
    onError,
  });
  const authHandler: AuthHandlerMiddleware = (
    allowedMethods,
    isPartialSuccess,
    tryMethod,
  ) => {
    authenticator
      .getNextMethod(allowedMethods, isPartialSuccess)
      .then(tryMethod)
      .catch(onError);
  };
  const handleClientError = (error: Error) =>
    failLogin(classifyLoginError(error), error.message);
  const handleClientEnd = () => failLogin('loginInterrupted');

  async function logIn(): Promise<EstablishedConnection> {
    const socket = await openStream(options.hostname, options.port);
    lifetime.onEnd(() => socket.destroy());
    await lifetime.runRequest(
      () =>
        new Promise<void>(resolve => {
          client.once('ready', resolve).connect({
            sock: socket,
            username: options.username,
            algorithms: selectAlgorithms(options.trustedKeyAlgorithm),
            // ssh2's own timeout would keep running while the user answers a prompt.
            readyTimeout: 0,
            hostVerifier: verifyHostKey,
            authHandler,
          });
          socket.once('data', (chunk: Buffer) => {
            greeting = chunk.toString('latin1', 0, MAX_IDENTIFICATION_BYTES);
            // FTP and SMTP servers would keep the connection open until the timeout.
            if (/^220[ -]/.test(greeting)) {
              failLogin('notAnSshServer');
            }
          });
        }),
    );
    return { socket, greeting };
  }

  client
    .on('error', handleClientError)
    .on('end', handleClientEnd)
    .on('close', handleClientEnd);
  client.on('change password', () => failLogin('passwordExpired'));
  client.on('banner', text => {
    if (containsLink(text) && !lifetime.hasEnded) {
      replyTimeoutMs = timeouts.webApprovalMs;
      restartTimer(replyTimeoutMs);
    }
    listener.onBanner(text);
  });
  restartTimer(timeouts.handshakeMs);
  try {
    return await lifetime.runRequest(logIn);
  } catch (error) {
    onError(error);
    throw toAppError(error);
  } finally {
    clearTimeout(timer);
  }
}
