import { Terminal } from '@xterm/headless';
import {
  SCROLLBACK_LINE_COUNT,
  type SessionCommand,
} from '../../src/terminal/pageProtocol';
import type { PageAttachment, TerminalPage } from '../../src/terminal/types';

/** The text of the active buffer, with wrapped rows joined and trailing blank lines removed. */
export function readLines(terminal: Terminal): string[] {
  const buffer = terminal.buffer.active;
  let text = '';
  for (let row = 0; row < buffer.length; row++) {
    const line = buffer.getLine(row)!;
    text +=
      (line.isWrapped || row === 0 ? '' : '\n') + line.translateToString();
  }
  return text
    .trimEnd()
    .split('\n')
    .map(line => line.trimEnd());
}

export type HeadlessPage = ReturnType<typeof attachHeadlessPage>;

/**
 * The terminal page's side of the protocol, on xterm.js without a DOM. Unlike the real page, it
 * also sends input while disconnected, so that tests observe the service's own guard.
 */
export function attachHeadlessPage(
  attachPage: (page: TerminalPage) => PageAttachment,
  { columns = 80, rows = 24 } = {},
) {
  const terminal = new Terminal({
    cols: columns,
    rows,
    scrollback: SCROLLBACK_LINE_COUNT,
    allowProposedApi: true,
  });
  const replayFlags: boolean[] = [];
  const counts = { receivedBytes: 0, queryReplies: 0 };
  let suspendedCommands: SessionCommand[] | null = null;
  let isTmux = false;

  function applyCommand(command: SessionCommand): void {
    if (suspendedCommands) {
      suspendedCommands.push(command);
    } else if (command.type === 'output') {
      const bytes = Buffer.from(command.base64, 'base64');
      counts.receivedBytes += bytes.length;
      replayFlags.push(command.isReplay ?? false);
      terminal.write(bytes, () => {
        replayFlags.shift();
        attachment.handleEvent({
          type: 'acknowledge',
          byteCount: bytes.length,
        });
      });
    } else if (command.type === 'reset') {
      terminal.write('\x1bc');
    } else if (command.type === 'divider') {
      terminal.write(`\r\n${command.label}\r\n`);
    } else if (command.type === 'sessionState') {
      isTmux = command.isTmux;
    }
  }

  const attachment = attachPage({
    postCommand: applyCommand,
    formatDividerLabel: () => '--- new shell ---',
  });
  const typeText = (data: string) =>
    attachment.handleEvent({ type: 'input', data, encoding: 'utf8' });

  terminal.onData(reply => {
    if (!replayFlags[0] && !isTmux) {
      counts.queryReplies++;
      typeText(reply);
    }
  });
  attachment.handleEvent({ type: 'ready', columns, rows });

  return {
    terminal,
    counts,
    typeText,
    detach: attachment.detach,
    isIdle: () => replayFlags.length === 0,
    readLines: () => readLines(terminal),
    pasteText(text: string): void {
      const isBracketed = terminal.modes.bracketedPasteMode;
      attachment.handleEvent({ type: 'paste', text, isBracketed });
    },
    setSize(size: { columns: number; rows: number }): void {
      terminal.resize(size.columns, size.rows);
      attachment.handleEvent({ type: 'resize', ...size });
    },
    /** Stops processing commands, as a throttled WebView does. Returns the function that resumes. */
    suspendPage(): () => void {
      const commands: SessionCommand[] = [];
      suspendedCommands = commands;
      return () => {
        suspendedCommands = null;
        commands.forEach(applyCommand);
      };
    },
  };
}
