import { Buffer } from 'buffer';
import type { TerminalSize } from '../platform/remote/ssh';
import { createEmitter } from '../utils/emitter';
import { TabOutput } from './output/TabOutput';
import type { SessionEvent } from './pageProtocol';
import { DEFAULT_SIZE } from './shells/terminalSize';
import type { Shell } from './shells/types';
import type { PageAttachment, TerminalPage } from './types';

const CTRL_C = '\x03';

/** Connects a tab's current page to its current shell. Either can be missing or replaced at any time. */
export class TabView {
  readonly output = new TabOutput(isPaused => this.shell?.setPaused(isPaused));
  /** Fires when `isAwaitingSize` becomes false. */
  readonly sizeSettled = createEmitter();
  private page: TerminalPage | null = null;
  private shell: Shell | null = null;
  private hasLoadedPage = false;
  /** Whether the current shell has received any input. */
  hasSentInput = false;

  constructor(
    /** The size of this tab's page, or until it has loaded, of the last page of any tab. */
    private pageSize: TerminalSize | null,
    private readonly onResize: (size: TerminalSize) => void,
  ) {}

  getSize(): TerminalSize {
    return this.pageSize ?? DEFAULT_SIZE;
  }

  /** A prompt drawn for the wrong width leaves stray rows, so a shell waits for a page that is about to load. */
  isAwaitingSize(): boolean {
    return this.pageSize === null && this.output.isVisible;
  }

  setVisible(isVisible: boolean): void {
    const wasAwaitingSize = this.isAwaitingSize();
    this.output.setVisible(isVisible);
    if (wasAwaitingSize && !isVisible) {
      this.sizeSettled.emit();
    }
  }

  /** Without a shell, input is dropped. It is never queued for a later one. */
  setShell(shell: Shell | null): void {
    this.shell = shell;
    this.hasSentInput = false;
    shell?.setSize(this.getSize());
    shell?.setPaused(this.output.isPaused);
    this.output.setSessionState(
      shell
        ? { isConnected: true, isTmux: shell.isTmux }
        : { isConnected: false },
    );
  }

  attachPage(page: TerminalPage): PageAttachment {
    this.detachPage();
    this.page = page;
    return {
      handleEvent: event => {
        if (this.page === page) {
          this.handleEvent(event);
        }
      },
      detach: () => {
        if (this.page === page) {
          this.detachPage();
        }
      },
    };
  }

  detachPage(): void {
    this.page = null;
    this.output.setPage(null);
  }

  sendText(text: string, encoding: 'utf8' | 'latin1' = 'utf8'): void {
    this.hasSentInput = true;
    this.shell?.sendInput(new Uint8Array(Buffer.from(text, encoding)));
    if (text === CTRL_C) {
      this.output.handleInterrupt();
    }
  }

  private handleEvent(event: SessionEvent): void {
    switch (event.type) {
      case 'ready':
        this.setSize(event);
        this.output.setPage(this.page);
        if (this.hasLoadedPage) {
          this.shell?.restoreScreen?.();
        }
        this.hasLoadedPage = true;
        break;
      case 'resize':
        this.setSize(event);
        this.output.handleResize();
        break;
      case 'acknowledge':
        this.output.handleAcknowledgement();
        break;
      case 'snapshot':
        this.output.handleSnapshot(event.data);
        break;
      case 'input':
        this.sendText(event.data, event.encoding);
        break;
      case 'paste':
        this.hasSentInput = true;
        this.shell?.pasteText(event.text, event.isBracketed);
        break;
    }
  }

  private setSize({ columns, rows }: TerminalSize): void {
    const wasAwaitingSize = this.isAwaitingSize();
    this.pageSize = { columns, rows };
    this.shell?.setSize(this.pageSize);
    this.onResize(this.pageSize);
    if (wasAwaitingSize) {
      this.sizeSettled.emit();
    }
  }
}
