import { history } from '@codemirror/commands';
import {
  bracketMatching,
  indentUnit,
  type LanguageDescription,
} from '@codemirror/language';
import {
  Compartment,
  EditorState,
  type Extension,
  type StateEffect,
} from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  lineNumbers,
} from '@codemirror/view';
import type {
  MessageFromPage,
  MessageToPage,
  PageDocument,
  SearchRequest,
} from '../../src/services/editor/pageProtocol';
import { listenToApp, postToApp } from '../shared/bridge';
import { createAppearanceExtension } from './appearance';
import { COMMANDS, createKeymap } from './commands';
import { detectIndent, goToLine, insertText, replayEdit } from './editing';
import { findLanguage } from './findLanguage';
import { createSearchExtension, selectNearestMatch, setSearch } from './search';
import './editor.css';

interface OpenDocument {
  /** Out of date while the document is shown. */
  state: EditorState;
  scrollEffect: StateEffect<unknown>;
  language: LanguageDescription | null;
}

const postMessage = postToApp<MessageFromPage>;
const view = new EditorView({
  parent: document.body,
  extensions: EditorView.editable.of(false),
});
const appearanceCompartment = new Compartment();
const languageCompartment = new Compartment();
const documents = new Map<string, OpenDocument>();
let shownDocument: OpenDocument | undefined;
let appearance: Extension = [];
let searchRequest: SearchRequest | null = null;

const sharedExtensions = [
  lineNumbers(),
  highlightActiveLine(),
  highlightActiveLineGutter(),
  highlightSpecialChars(),
  history({ minDepth: 1_000 }),
  bracketMatching(),
  createKeymap(shortcut => postMessage({ type: 'shortcut', shortcut })),
  createSearchExtension(result =>
    postMessage({ type: 'searchResult', result }),
  ),
  appearanceCompartment.of([]),
  languageCompartment.of([]),
];

function reportUpdates(documentId: string): Extension {
  return EditorView.updateListener.of(
    ({ state, changes, docChanged, selectionSet }) => {
      if (docChanged || selectionSet) {
        const edit = docChanged
          ? { changes: changes.toJSON(), time: Date.now() }
          : undefined;
        postMessage({
          type: 'update',
          documentId,
          cursor: state.selection.main.head,
          edit,
        });
      }
    },
  );
}

function openDocument({
  documentId,
  fileName,
  initialText,
  edits,
  cursor,
}: PageDocument): void {
  const initialState = EditorState.create({
    doc: initialText,
    extensions: [
      sharedExtensions,
      indentUnit.of(detectIndent(initialText, fileName)),
      reportUpdates(documentId),
    ],
  });
  const state = edits.reduce(replayEdit, initialState);
  const anchor = Math.min(cursor, state.doc.length);
  documents.set(documentId, {
    state: state.update({ selection: { anchor } }).state,
    scrollEffect: EditorView.scrollIntoView(anchor, { y: 'center' }),
    language: findLanguage(fileName),
  });
}

async function showDocument(nextDocument: OpenDocument): Promise<void> {
  if (shownDocument) {
    shownDocument.state = view.state;
    shownDocument.scrollEffect = view.scrollSnapshot();
  }
  shownDocument = nextDocument;
  view.setState(
    nextDocument.state.update({
      effects: appearanceCompartment.reconfigure(appearance),
    }).state,
  );
  view.dispatch({ effects: nextDocument.scrollEffect });
  setSearch(view, searchRequest);

  postMessage({ type: 'language', name: nextDocument.language?.name ?? '' });
  const support = await nextDocument.language?.load();
  if (support && shownDocument === nextDocument) {
    view.dispatch({ effects: languageCompartment.reconfigure(support) });
  }
}

listenToApp<MessageToPage>(message => {
  switch (message.type) {
    case 'configure':
      appearance = createAppearanceExtension(message.appearance);
      return view.dispatch({
        effects: appearanceCompartment.reconfigure(appearance),
      });
    case 'open':
      return openDocument(message.document);
    case 'show': {
      const nextDocument = documents.get(message.documentId);
      return nextDocument && showDocument(nextDocument);
    }
    case 'close':
      return documents.delete(message.documentId);
    case 'command':
      return COMMANDS[message.command](view);
    case 'insert':
      return insertText(view, message.text);
    case 'goToLine':
      return goToLine(view, message.line);
    case 'search':
      searchRequest = message.request;
      setSearch(view, searchRequest);
      return selectNearestMatch(view);
    case 'focus':
      return view.focus();
    case 'blur':
      return view.contentDOM.blur();
  }
});

// The keyboard shrinks the page, and would cover the cursor.
window.addEventListener('resize', () => {
  if (view.hasFocus) {
    view.dispatch({ scrollIntoView: true });
  }
});

postMessage({ type: 'ready' });
