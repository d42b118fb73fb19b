import { useState } from 'react';
import { stripInvisibleCharacters } from '../utils/fieldSchemas';
import { useServices } from './useServices';

export type ProjectDirectory = ReturnType<typeof useProjectDirectory>;

/** A directory field's state. It starts at the host's last project directory, or its default one. */
export function useProjectDirectory(hostId: string, initialPath?: string) {
  const { projects, hosts } = useServices();
  const [path, setPath] = useState(
    () =>
      initialPath ||
      projects.collection.getRecord(hostId)?.path ||
      hosts.getHost(hostId)?.defaultPath ||
      '~',
  );
  const [text, setText] = useState(path);

  function selectPath(newPath: string): string {
    setPath(newPath);
    setText(newPath);
    // A full disk only costs the user this choice next time.
    projects.saveDirectory(hostId, newPath).catch(() => {});
    return newPath;
  }

  /** Selects and returns the typed path. */
  function submitText(): string {
    return text === path
      ? path
      : selectPath(stripInvisibleCharacters(text).trim() || '~');
  }

  return { hostId, path, text, setText, selectPath, submitText };
}
