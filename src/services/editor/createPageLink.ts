import { getBaseName } from '../../utils/remotePath';
import type { EditorService } from './createEditorService';
import type { MessageFromPage, MessageToPage } from './pageProtocol';

export type PageLink = ReturnType<typeof createPageLink>;

/** Keeps one loaded page showing the active tab. Each document is sent once, when first shown. */
export function createPageLink(
  editor: EditorService,
  postMessage: (message: MessageToPage) => void,
) {
  const sentDocumentIds = new Set<string>();
  let shownDocumentId: string | null = null;

  const findTab = (documentId: string) =>
    editor.store.getState().tabs.find(tab => tab.documentId === documentId);

  function updatePage(): void {
    for (const documentId of sentDocumentIds) {
      if (!findTab(documentId)) {
        sentDocumentIds.delete(documentId);
        postMessage({ type: 'close', documentId });
      }
    }

    const { tabs, activeTabId } = editor.store.getState();
    const tab = tabs.find(({ id }) => id === activeTabId);
    if (!tab?.documentId) {
      // The keyboard would otherwise go on typing into the previous tab, which is covered.
      postMessage({ type: 'blur' });
      return;
    }
    const { documentId, requestedLine } = tab;
    const file = editor.getFile(tab.id);
    if (!sentDocumentIds.has(documentId)) {
      const fileName = getBaseName(tab.path);
      sentDocumentIds.add(documentId);
      postMessage({
        type: 'open',
        document: {
          ...file.history,
          documentId,
          fileName,
          cursor: file.cursor,
        },
      });
    }
    if (shownDocumentId !== documentId) {
      shownDocumentId = documentId;
      postMessage({ type: 'show', documentId });
    }
    if (requestedLine !== null) {
      postMessage({ type: 'goToLine', line: requestedLine });
      file.updateTab({ requestedLine: null });
    }
  }

  updatePage();
  return {
    applyUpdate({
      documentId,
      cursor,
      edit,
    }: Extract<MessageFromPage, { type: 'update' }>): void {
      const tab = findTab(documentId);
      if (tab) {
        const file = editor.getFile(tab.id);
        file.cursor = cursor;
        if (edit) {
          file.applyEdit(edit);
        }
      }
    },
    dispose: editor.store.subscribe(updatePage),
  };
}
