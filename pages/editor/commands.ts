import {
  cursorCharLeft,
  cursorCharRight,
  defaultKeymap,
  historyKeymap,
  indentLess,
  redo,
  undo,
} from '@codemirror/commands';
import {
  findNext,
  findPrevious,
  replaceAll,
  replaceNext,
} from '@codemirror/search';
import type { Extension } from '@codemirror/state';
import { keymap, type Command } from '@codemirror/view';
import type {
  EditorCommand,
  Shortcut,
} from '../../src/services/editor/pageProtocol';
import { insertIndent } from './editing';

export const COMMANDS: Record<EditorCommand, Command> = {
  undo,
  redo,
  indent: insertIndent,
  cursorLeft: cursorCharLeft,
  cursorRight: cursorCharRight,
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
};

const SHORTCUTS_BY_KEY: Record<string, Shortcut> = {
  'Mod-s': 'save',
  'Ctrl-s': 'save',
  'Mod-f': 'find',
  Escape: 'closeFind',
  'Ctrl-g': 'goToLine',
  'Mod-w': 'closeTab',
};

export function createKeymap(
  onShortcut: (shortcut: Shortcut) => void,
): Extension {
  return keymap.of([
    ...Object.entries(SHORTCUTS_BY_KEY).map(([key, shortcut]) => ({
      key,
      run() {
        onShortcut(shortcut);
        return true;
      },
    })),
    { key: 'F3', mac: 'Cmd-g', run: findNext, shift: findPrevious },
    { key: 'Tab', run: insertIndent, shift: indentLess },
    { key: 'Mod-Shift-z', run: redo },
    ...historyKeymap,
    ...defaultKeymap,
  ]);
}
