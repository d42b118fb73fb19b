import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Terminal } from '@xterm/xterm';
import {
  SCROLLBACK_LINE_COUNT,
  type SessionCommand,
} from '../../src/terminal/pageProtocol';
import { createTaskQueue } from '../../src/utils/createTaskQueue';
import { createSnapshotSerializer } from './createSnapshotSerializer';
import { buildDivider, buildModeReset } from './divider';
import { postEvent } from './pageEvents';
import type { LocalEcho } from './prediction/createLocalEcho';

export type Session = ReturnType<typeof createSession>;

/** More than a full-screen program writes for one redraw. */
const FLOOD_BYTES = 48 * 1024;

/** RIS leaves a hidden cursor hidden in xterm.js. */
const FULL_RESET = '\x1bc\x1b[?25h';

/** xterm.js answers no window queries (CSI `t`) unless `windowOptions` enables them. */
const QUERIES_ANSWERED_BY_TMUX = [
  { final: 'c' },
  { prefix: '>', final: 'c' },
  { final: 'n' },
  { prefix: '>', final: 'q' },
];

/** The page's end of the byte stream to and from the server. */
export function createSession(terminal: Terminal, localEcho: LocalEcho) {
  const enqueueTask = createTaskQueue();
  const serializeSnapshot = createSnapshotSerializer(terminal);
  /** One entry per unparsed batch. The first belongs to the batch being parsed. */
  const replayFlags: boolean[] = [];
  let unparsedByteCount = 0;
  let isConnected = false;
  let isTmux = false;
  let isSendingKey = false;
  /** The top row of a view that was scrolled back before a reset, until the replay reaches it. */
  let rowToRestore: number | null = null;

  function writeAndWait(data: string): Promise<void> {
    return new Promise(resolve => terminal.write(data, resolve));
  }

  function saveScrollPosition(): void {
    const { viewportY, baseY } = terminal.buffer.active;
    // A full scrollback has discarded rows, so its row numbers differ from the replay's.
    if (viewportY < baseY && baseY < SCROLLBACK_LINE_COUNT) {
      rowToRestore = viewportY;
    }
  }

  function restoreScrollPosition(isReplay: boolean): void {
    if (!isReplay) {
      rowToRestore = null;
    }
    if (rowToRestore !== null && rowToRestore < terminal.buffer.active.baseY) {
      terminal.scrollToLine(rowToRestore);
      rowToRestore = null;
    }
  }

  function writeOutput(bytes: Uint8Array, isReplay: boolean): void {
    replayFlags.push(isReplay);
    unparsedByteCount += bytes.length;
    terminal.write(bytes, () => {
      replayFlags.shift();
      unparsedByteCount -= bytes.length;
      postEvent({ type: 'acknowledge', byteCount: bytes.length });
      restoreScrollPosition(isReplay);
      localEcho.handleOutput();
    });
  }

  async function applyCommand(command: SessionCommand): Promise<void> {
    if (command.type === 'output') {
      writeOutput(fromBase64(command.base64), command.isReplay ?? false);
      return;
    }
    if (replayFlags.length > 0) {
      await writeAndWait('');
    }
    switch (command.type) {
      case 'reset':
        localEcho.reset();
        saveScrollPosition();
        await writeAndWait(FULL_RESET);
        break;
      case 'divider':
        await writeAndWait(buildModeReset(terminal));
        await writeAndWait(buildDivider(terminal, command.label));
        break;
      case 'sessionState':
        ({ isConnected, isTmux } = command);
        localEcho.reset();
        break;
      case 'requestSnapshot':
        postEvent({ type: 'snapshot', data: serializeSnapshot() });
        break;
    }
  }

  function postInput(data: string, encoding: 'utf8' | 'latin1'): void {
    if (isConnected && (isSendingKey || !replayFlags[0])) {
      postEvent({ type: 'input', data, encoding });
      localEcho.handleInput(data);
    }
  }

  terminal.onData(data => postInput(data, 'utf8'));
  terminal.onBinary(data => postInput(data, 'latin1'));
  for (const query of QUERIES_ANSWERED_BY_TMUX) {
    terminal.parser.registerCsiHandler(query, () => isTmux);
  }

  return {
    isFlooded: () => unparsedByteCount > FLOOD_BYTES,

    handleCommand(command: SessionCommand): void {
      void enqueueTask(() => applyCommand(command));
    },

    /** Through xterm.js, which scrolls to the end, clears the selection and parses the echo without a timer. */
    sendKey(data: string): void {
      isSendingKey = true;
      terminal.input(data);
      isSendingKey = false;
    },

    sendPaste(text: string): void {
      if (!isConnected) {
        return;
      }
      const isBracketed = terminal.modes.bracketedPasteMode;
      postEvent({ type: 'paste', text, isBracketed });
      localEcho.handlePaste();
      terminal.clearSelection();
      terminal.scrollToBottom();
    },
  };
}
