import { Buffer } from 'buffer';
import { Duplex } from 'stream';
import TcpSockets from 'react-native-tcp-socket';
import { createSocketError } from './socketErrors';

/** Without a timeout, a native connect to a silent address can take minutes. */
const CONNECT_TIMEOUT_MS = 30_000;
/** Pausing and resuming are native calls, so they are kept rare. */
const HIGH_WATER_MARK_BYTES = 256 * 1024;

type NativeSocket = InstanceType<typeof TcpSockets.Socket>;
type Callback = (error?: Error | null) => void;

interface ConnectOptions {
  host?: string;
  port: number;
  noDelay?: boolean;
}

interface SocketOptions {
  allowHalfOpen?: boolean;
  /** A connection that a server has accepted. */
  nativeSocket?: NativeSocket;
}

/**
 * Node's `net.Socket` over react-native-tcp-socket, whose own socket is not a stream.
 * Unlike in Node, `end()` closes both directions.
 */
export class Socket extends Duplex {
  connecting = false;
  private readonly nativeSocket: NativeSocket;
  /** Android throws a fatal exception on any call for a socket that is not open. */
  private isOpen: boolean;
  private pendingWriteCallback: Callback | undefined;

  constructor({ allowHalfOpen = false, nativeSocket }: SocketOptions = {}) {
    super({
      allowHalfOpen,
      emitClose: false,
      highWaterMark: HIGH_WATER_MARK_BYTES,
    });
    this.isOpen = nativeSocket !== undefined;
    this.nativeSocket = nativeSocket ?? new TcpSockets.Socket();
    this.nativeSocket.allowHalfOpen = true;
    this.nativeSocket
      .on('connect', () => this.handleConnect())
      .on('data', chunk => this.handleData(chunk))
      .on('end', () => this.endReadable())
      .on('close', () => this.handleClose())
      .on('timeout', () => this.emit('timeout'))
      .on('error', error => this.destroy(createSocketError(error.message)));
  }

  get bytesRead() {
    return this.nativeSocket.bytesRead;
  }

  get bytesWritten() {
    return this.nativeSocket.bytesWritten;
  }

  get localPort() {
    return this.nativeSocket.localPort;
  }

  get remoteAddress() {
    return this.nativeSocket.remoteAddress;
  }

  get remoteFamily() {
    return this.nativeSocket.remoteFamily;
  }

  get remotePort() {
    return this.nativeSocket.remotePort;
  }

  connect(
    target: ConnectOptions | number,
    hostOrListener?: string | (() => void),
    listener?: () => void,
  ): this {
    const hasHostArgument = typeof hostOrListener === 'string';
    const onConnect = hasHostArgument ? listener : hostOrListener;
    const { host, port, noDelay }: ConnectOptions =
      typeof target === 'object'
        ? target
        : { port: target, host: hasHostArgument ? hostOrListener : undefined };
    if (onConnect) {
      this.once('connect', onConnect);
    }
    this.connecting = true;
    this.nativeSocket.connect({
      host,
      port,
      connectTimeout: CONNECT_TIMEOUT_MS,
    });
    return noDelay ? this.setNoDelay() : this;
  }

  setNoDelay(noDelay = true): this {
    return this.runWhenOpen(() => this.nativeSocket.setNoDelay(noDelay));
  }

  setKeepAlive(enable = false): this {
    return this.runWhenOpen(() => this.nativeSocket.setKeepAlive(enable));
  }

  setTimeout(timeoutMs: number, onTimeout?: () => void): this {
    if (!this.destroyed) {
      this.nativeSocket.setTimeout(timeoutMs);
    }
    return onTimeout ? this.once('timeout', onTimeout) : this;
  }

  _read(): void {
    if (this.isOpen) {
      this.nativeSocket.resume();
    }
  }

  /** Chunks that queue up during one native write go out together in the next. */
  _writev(writes: { chunk: Buffer }[], callback: Callback): void {
    if (!this.isOpen && !this.connecting) {
      callback(createSocketError('Broken pipe'));
      return;
    }
    this.pendingWriteCallback = callback;
    const data = Buffer.concat(writes.map(write => write.chunk));
    this.runWhenOpen(() =>
      this.nativeSocket.write(data, undefined, error =>
        this.completeWrite(error && createSocketError(error.message)),
      ),
    );
  }

  _final(callback: Callback): void {
    this.runWhenOpen(() => {
      this.isOpen = false;
      this.nativeSocket.end();
    });
    callback();
  }

  _destroy(error: Error | null, callback: Callback): void {
    const hasNativeHandle = this.isOpen || this.connecting;
    this.isOpen = false;
    this.connecting = false;
    this.nativeSocket.setTimeout(0);
    if (hasNativeHandle) {
      this.nativeSocket.destroy();
    }
    callback(error);
    // Emitted here because a socket's `close`, unlike a stream's, carries `hadError`.
    process.nextTick(() => this.emit('close', error !== null));
  }

  private runWhenOpen(action: () => void): this {
    if (this.isOpen) {
      action();
    } else {
      this.nativeSocket.once('connect', () => this.isOpen && action());
    }
    return this;
  }

  private handleConnect(): void {
    if (!this.destroyed) {
      this.isOpen = true;
      this.connecting = false;
      this.emit('connect');
    }
  }

  private handleData(chunk: string | Uint8Array): void {
    if (!this.destroyed && !this.push(chunk) && this.isOpen) {
      this.nativeSocket.pause();
    }
  }

  /** iOS reports the peer's FIN as `close`, with no `end` before it. */
  private handleClose(): void {
    this.isOpen = false;
    this.endReadable();
    this.completeWrite(createSocketError('Broken pipe'));
  }

  private endReadable(): void {
    this.push(null);
    // Emits `end` even if nothing is reading, as Node does.
    this.read(0);
  }

  private completeWrite(error?: Error): void {
    const callback = this.pendingWriteCallback;
    this.pendingWriteCallback = undefined;
    callback?.(error);
  }
}
