import '@xterm/xterm/css/xterm.css';
import './terminal.css';
import { Unicode11Addon } from '@xterm/addon-unicode11';
import { Terminal } from '@xterm/xterm';
import {
  SCROLLBACK_LINE_COUNT,
  type PageCommand,
} from '../../src/terminal/pageProtocol';
import { listenToApp } from '../shared/bridge';
import { appendElement } from './appendElement';
import { createFinder } from './createFinder';
import { createGrid, type Point } from './createGrid';
import { createLayout } from './createLayout';
import { createLinks } from './createLinks';
import { createSession } from './createSession';
import { attachInputField } from './input/attachInputField';
import { createKeyboard } from './input/createKeyboard';
import { limitFrameRate } from './limitFrameRate';
import { postEvent } from './pageEvents';
import { createLocalEcho } from './prediction/createLocalEcho';
import { attachGestures } from './touch/attachGestures';
import { createScroller } from './touch/createScroller';
import { createSelection } from './touch/createSelection';

const terminal = new Terminal({
  // Unicode 11 widths and search decorations are proposed API.
  allowProposedApi: true,
  scrollback: SCROLLBACK_LINE_COUNT,
});
terminal.loadAddon(new Unicode11Addon());
terminal.unicode.activeVersion = '11';

const container = appendElement(document.body, 'terminal-container');
terminal.open(container);
const screenElement = container.querySelector<HTMLElement>('.xterm-screen');
if (!screenElement || !terminal.textarea) {
  throw new Error('Terminal.open() created no screen element or textarea.');
}

const grid = createGrid(terminal, screenElement);
const layout = createLayout(terminal, container);
const localEcho = createLocalEcho(terminal, grid);
const session = createSession(terminal, localEcho);
const scroller = createScroller(terminal, grid);
const keyboard = createKeyboard(terminal, session, scroller.stopMomentum);
const finder = createFinder(terminal);
const links = createLinks(terminal, grid);
const selection = createSelection(terminal, grid, finder.isActive);
const inputField = attachInputField({
  terminal,
  field: terminal.textarea,
  keyboard,
  showPreedit: localEcho.showPreedit,
  copySelection: selection.copySelection,
});

function handleTap(point: Point): void {
  if (terminal.hasSelection() && !finder.isActive()) {
    terminal.clearSelection();
  } else if (!links.activateLinkAt(point)) {
    // xterm.js takes focus, and reports the click if the program tracks the mouse.
    for (const type of ['mousedown', 'mouseup']) {
      terminal.element?.dispatchEvent(
        new MouseEvent(type, { ...point, bubbles: true }),
      );
    }
  }
}

function handleCommand(command: PageCommand): void {
  switch (command.type) {
    case 'appearance':
      finder.applyAppearance(command.appearance);
      return layout.applyAppearance(command.appearance);
    case 'setVisible':
      return layout.setVisible(command.isVisible);
    case 'holdSize':
      return layout.holdSize(command.columns, command.rows);
    case 'focus':
      return terminal.focus();
    case 'blur':
      return terminal.blur();
    case 'pressKey':
      inputField.commitText();
      return keyboard.pressKey(command);
    case 'setModifier':
      inputField.commitText();
      return keyboard.setModifier(command.name, command.state);
    case 'pasteText':
      inputField.commitText();
      return keyboard.pasteText(command.text, command.isConfirmed);
    case 'submitText':
      return keyboard.submitText(command.text, command.shouldRun);
    case 'copySelection':
      return selection.copySelection();
    case 'selectAll':
      return terminal.selectAll();
    case 'clearSelection':
      return terminal.clearSelection();
    case 'find':
      return finder.findText(command.query, command.direction);
    case 'scrollToEnd':
      scroller.stopMomentum();
      return terminal.scrollToBottom();
    default:
      return session.handleCommand(command);
  }
}

attachGestures({
  scroller,
  selection,
  onTap: handleTap,
  onLongPress: finder.endSearch,
});
limitFrameRate(session.isFlooded);
listenToApp(handleCommand);
postEvent({ type: 'loaded' });
