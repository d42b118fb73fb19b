import { Buffer } from 'buffer';
import type { TerminalSize } from '../platform/remote/ssh';
import { TabOutput } from './output/TabOutput';
import type { SessionEvent } from './pageProtocol';
import { isSameSize } from './shells/terminalSize';
import type { Shell } from './shells/types';
import type { PageAttachment, TerminalPage } from './types';

const CTRL_C = '\x03';

/** Connects a tab's current page to its current shell. Either can be missing or replaced at any time. */
export class TabView {
  readonly output = new TabOutput(isPaused => this.shell?.setPaused(isPaused));
  private page: TerminalPage | null = null;
  private shell: Shell | null = null;
  private hasLoadedPage = false;
  /** Whether the current shell has received any input. */
  hasSentInput = false;

  constructor(
    public size: TerminalSize,
    private readonly onResize: (size: TerminalSize) => void,
  ) {}

  /** Without a shell, input is dropped. It is never queued for a later one. */
  setShell(shell: Shell | null): void {
    this.shell = shell;
    this.hasSentInput = false;
    shell?.setSize(this.size);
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
    if (!isSameSize(this.size, { columns, rows })) {
      this.size = { columns, rows };
      this.shell?.setSize(this.size);
      this.onResize(this.size);
    }
  }
}
