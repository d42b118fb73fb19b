import type { ConnectionService } from '../services/connections/createConnectionService';
import type { ConnectionLease } from '../services/connections/types';
import type { HostService } from '../services/hosts/createHostService';
import { createId } from '../utils/createId';
import { createEmitter, type Unsubscribe } from '../utils/emitter';
import { AppError, hasErrorCode } from '../utils/errors';
import { buildLoginShellCommand } from './shells/loginShellCommand';
import { openPlainShell } from './shells/openPlainShell';
import type { Shell, ShellEnd, ShellListener } from './shells/types';
import type { TabView } from './TabView';
import type { ShellRecord, ShellRegistry } from './tmux/createShellRegistry';
import { HistoryCache } from './tmux/HistoryCache';
import { TmuxShell } from './tmux/TmuxShell';
import type { TabStatus, TerminalTab } from './types';

export type TabDefinition = Omit<ShellRecord, 'id' | 'state'> & {
  keepRunning?: boolean;
};

interface Dependencies {
  hosts: HostService;
  connections: ConnectionService;
  registry: ShellRegistry;
  updateTab(changes: Partial<TerminalTab>): void;
  /** The shell has printed something that the tab did not have. */
  onNewOutput(): void;
  /** A dropped connection has ended a login shell that was not persistent. */
  onShellDropped(): void;
  /** The user cancelled the login before the tab had a shell. */
  onLoginCancelled(): void;
}

/** The lifecycle of one tab: it holds a lease, and starts or resumes a shell on each connection. */
export class TabSession {
  readonly outputEmitter = createEmitter<Uint8Array>();
  private readonly historyCache = new HistoryCache();
  private lease: ConnectionLease | null = null;
  private unsubscribeFromLease: Unsubscribe | null = null;
  private shell: Shell | null = null;
  private isShellStarted = false;
  private hasHadShell = false;
  private outputReceivedAt = 0;

  constructor(
    private readonly definition: TabDefinition,
    /** The persistent shell that the tab resumes. */
    private record: ShellRecord | null,
    readonly view: TabView,
    private readonly dependencies: Dependencies,
  ) {
    view.sizeSettled.subscribe(() => this.handleConnectionChange());
  }

  /** Connects a new, detached, failed or ended tab, or skips the wait before a retry. */
  connect(): void {
    const { connections } = this.dependencies;
    const { hostId } = this.definition;
    if (!this.lease) {
      this.lease = connections.acquireLease(hostId);
      this.unsubscribeFromLease = this.lease.subscribe(() =>
        this.handleConnectionChange(),
      );
    }
    connections.retryConnection(hostId);
    this.handleConnectionChange();
  }

  /** Ends the current shell and starts one with the host's current settings. */
  replaceShell(): void {
    void this.terminateShell();
    this.connect();
  }

  close(): Promise<void> {
    this.view.detachPage();
    return this.endSession();
  }

  private handleConnectionChange(): void {
    if (!this.lease) {
      return;
    }
    const status = this.lease.getStatus();
    if (status.state === 'connected') {
      if (!this.shell && !this.view.isAwaitingSize()) {
        this.startShell(this.lease, this.shouldUseTmux());
      }
    } else if (status.state === 'closed') {
      const error = new AppError('connectionClosed', 'The lease is closed');
      this.handleDisconnect({ state: 'failed', error });
    } else if (
      status.state === 'failed' &&
      hasErrorCode(status.error, 'loginCancelled') &&
      !this.hasHadShell &&
      !this.record
    ) {
      this.dependencies.onLoginCancelled();
    } else {
      this.handleDisconnect(status);
    }
  }

  private handleDisconnect(status: TabStatus): void {
    const wasPlainShell = this.shell !== null && !this.shell.isTmux;
    const { isShellStarted } = this;
    void this.closeShell();
    if (wasPlainShell && this.definition.command) {
      this.handleExit(null);
      return;
    }
    this.dependencies.updateTab({ status });
    if (wasPlainShell && isShellStarted && status.state === 'reconnecting') {
      this.dependencies.onShellDropped();
    }
  }

  private getHost() {
    return this.dependencies.hosts.getHost(this.definition.hostId);
  }

  private shouldUseTmux(): boolean {
    return (
      this.record !== null ||
      (this.definition.keepRunning ?? !!this.getHost()?.keepShellRunning)
    );
  }

  private startShell(lease: ConnectionLease, useTmux: boolean): void {
    const { output } = this.view;
    const size = this.view.getSize();
    const directory = this.getHost()?.defaultPath ?? '';
    const isLoginShell = this.definition.command === null;
    const command =
      this.definition.command ?? buildLoginShellCommand(directory);
    const listener: ShellListener = {
      onStart: ({ isResumed }) => this.handleShellStart(isResumed),
      onOutput: chunk => {
        output.writeOutput(chunk);
        this.outputEmitter.emit(chunk);
        this.dependencies.onNewOutput();
        this.outputReceivedAt = Date.now();
      },
      onRestore: (screen, lastOutputAt) => {
        output.replaceShellOutput(screen);
        this.outputEmitter.emit(screen);
        if (lastOutputAt > this.outputReceivedAt) {
          this.dependencies.onNewOutput();
        }
        this.outputReceivedAt = Date.now();
      },
      onEnd: end => this.handleShellEnd(lease, end),
    };

    if (useTmux) {
      const { record, recordSaved } = this.ensureRecord();
      this.shell = new TmuxShell({
        lease,
        listener,
        size,
        command,
        isLoginShell,
        recordSaved,
        historyCache: this.historyCache,
        shellId: record.id,
        mayCreate: isLoginShell || record.state === 'starting',
        wasRunning: record.state === 'running',
      });
    } else {
      // A shell request shows the MOTD and also works on servers that have no /bin/sh.
      const isShellRequest = isLoginShell && directory === '';
      this.shell = openPlainShell({
        lease,
        listener,
        size,
        command: isShellRequest ? null : command,
      });
    }
    this.dependencies.updateTab({
      status: { state: 'connecting' },
      isPersistent: useTmux,
    });
  }

  private ensureRecord() {
    if (this.record?.state === 'running') {
      return { record: this.record };
    }
    this.record ??= { ...this.definition, id: createId(), state: 'starting' };
    const recordSaved = this.dependencies.registry.addShell(this.record);
    return { record: this.record, recordSaved };
  }

  private handleShellStart(isResumed: boolean): void {
    const { registry, updateTab } = this.dependencies;
    this.isShellStarted = true;
    if (!isResumed || this.record?.state === 'starting') {
      this.view.output.writeDivider();
    }
    if (!isResumed && !this.hasHadShell && this.definition.number === 1) {
      this.view.output.writeBanner(this.lease?.getLoginBanner() ?? '');
    }
    this.hasHadShell = true;
    if (this.record?.state === 'starting') {
      this.record = { ...this.record, state: 'running' };
      registry.markRunning(this.record);
      updateTab({ notice: null });
    } else if (this.record && !isResumed) {
      updateTab({ notice: 'shellLost' });
    }
    this.view.setShell(this.shell);
    updateTab({ status: { state: 'connected' } });
  }

  private handleShellEnd(lease: ConnectionLease, end: ShellEnd): void {
    switch (end.reason) {
      case 'exited':
        this.handleExit(end.exitCode);
        break;
      case 'tmuxUnavailable':
        void this.terminateShell();
        this.dependencies.updateTab({ notice: end.failure });
        this.startShell(lease, false);
        break;
      case 'connectionLost':
        // The lease stays connected if only an additional connection of its pool has dropped.
        this.handleDisconnect({ state: 'reconnecting', attempt: 1 });
        this.handleConnectionChange();
        break;
      case 'failed':
        void this.closeShell();
        this.dependencies.updateTab({
          status: { state: 'failed', error: end.error },
        });
        break;
    }
  }

  private handleExit(exitCode: number | null): void {
    void this.endSession();
    this.dependencies.updateTab({ status: { state: 'ended', exitCode } });
  }

  private endSession(): Promise<void> {
    const termination = this.terminateShell();
    this.unsubscribeFromLease?.();
    this.lease?.release();
    this.lease = null;
    return termination;
  }

  /** Also ends a persistent shell, which `closeShell` leaves running. */
  private terminateShell(): Promise<void> {
    const { record } = this;
    const channelClosed = this.closeShell();
    this.record = null;
    return record
      ? this.dependencies.registry.terminateShell(record, channelClosed)
      : channelClosed;
  }

  private async closeShell(): Promise<void> {
    const { shell } = this;
    this.shell = null;
    this.isShellStarted = false;
    this.view.setShell(null);
    await shell?.close();
  }
}
