import { indentMore } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { ChangeSet, Transaction, type EditorState } from '@codemirror/state';
import { EditorView, type Command } from '@codemirror/view';
import type { TextEdit } from '../../src/services/editor/pageProtocol';

const DEFAULT_INDENT = '  ';
const INDENT_PROBE_LENGTH = 20_000;

/** The indentation of the first indented line. A single space is a block comment's, not an indent. */
export function detectIndent(text: string, fileName: string): string {
  if (/^(GNU)?makefile$|\.mk$/i.test(fileName)) {
    return '\t';
  }
  return (
    /^(\t| {2,8})(?=\S)/m.exec(text.slice(0, INDENT_PROBE_LENGTH))?.[1] ??
    DEFAULT_INDENT
  );
}

/** Replaces the selection. Lines after the first get the current line's indentation. */
export function insertText(view: EditorView, text: string): void {
  const { state } = view;
  const indentation = /^[ \t]*/.exec(
    state.doc.lineAt(state.selection.main.from).text,
  )?.[0];
  view.dispatch(
    state.replaceSelection(text.replace(/\n(?=.)/g, `\n${indentation}`)),
    {
      scrollIntoView: true,
      userEvent: 'input',
    },
  );
}

/** The Tab key: indents selected lines, and otherwise inserts one indent at the cursor. */
export const insertIndent: Command = view => {
  if (!view.state.selection.main.empty) {
    return indentMore(view);
  }
  insertText(view, view.state.facet(indentUnit));
  return true;
};

/** A `line` past the end goes to the last line. */
export function goToLine(view: EditorView, line: number): void {
  const { doc } = view.state;
  const { from } = doc.line(Math.max(1, Math.min(line, doc.lines)));
  view.dispatch({
    selection: { anchor: from },
    effects: EditorView.scrollIntoView(from, { y: 'center' }),
  });
}

/** Applies an earlier edit so that it can be undone. */
export function replayEdit(state: EditorState, edit: TextEdit): EditorState {
  const changes = ChangeSet.fromJSON(edit.changes);
  let [cursorBefore, cursorAfter] = [0, 0];
  changes.iterChangedRanges((_from, to, _newFrom, newTo) => {
    [cursorBefore, cursorAfter] = [to, newTo];
  });
  // Undo scrolls to where the cursor was before the edit.
  const startState =
    state.selection.main.head === cursorBefore
      ? state
      : state.update({ selection: { anchor: cursorBefore } }).state;
  return startState.update({
    changes,
    selection: { anchor: cursorAfter },
    annotations: Transaction.time.of(edit.time),
  }).state;
}
