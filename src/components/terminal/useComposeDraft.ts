import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';

/** Text that is stored as it is typed. If storage fails, it stays in the field with `storageError`. */
export function useComposeDraft({ hostId, number }: TerminalTab) {
  const { composeDrafts } = useServices();
  const [text, setText] = useState<string>();
  const [storageError, setStorageError] = useState<unknown>(null);

  useEffect(() => {
    composeDrafts
      .loadDraft(hostId, number)
      .then(
        savedText => setText(typedText => typedText ?? savedText),
        setStorageError,
      );
  }, [composeDrafts, hostId, number]);

  function changeText(newText: string): void {
    setText(newText);
    composeDrafts
      .saveDraft(hostId, number, newText)
      .then(() => setStorageError(null), setStorageError);
  }

  return { text: text ?? '', storageError, changeText };
}
