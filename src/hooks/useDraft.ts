import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DraftKey, DraftStore } from '../services/drafts/createDraftStore';

interface UnsavedEdit {
  text: string;
  error?: unknown;
}

/** Text that is stored as it is typed. If that fails, it stays in the field with `saveError`. */
export function useDraft(drafts: DraftStore, key: DraftKey) {
  const draft = useStore(
    drafts.store,
    useShallow(() => drafts.getDraft(key)),
  );
  const [unsavedEdit, setUnsavedEdit] = useState<UnsavedEdit | null>(null);

  function setText(text: string): void {
    const edit = { text };
    const settleEdit = (result: UnsavedEdit | null) =>
      setUnsavedEdit(latest => (latest === edit ? result : latest));
    setUnsavedEdit(edit);
    drafts.updateDraft(key, { text }).then(
      () => settleEdit(null),
      error => settleEdit({ text, error }),
    );
  }

  return {
    text: unsavedEdit?.text ?? draft.text,
    saveError: unsavedEdit?.error,
    setText,
  };
}

/** The operation that was sent for this draft and has no known outcome. */
export function useUnconfirmedOperation(drafts: DraftStore, key: DraftKey) {
  return {
    operation: useStore(
      drafts.store,
      () => drafts.getDraft(key).unconfirmedOperation,
    ),
    acknowledge: () => drafts.updateDraft(key, { unconfirmedOperation: null }),
  };
}
