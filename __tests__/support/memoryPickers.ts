import { randomUUID } from 'node:crypto';
import type { DeviceFiles } from '../../src/platform/DeviceFiles';
import type { PickedFile, Pickers } from '../../src/platform/Pickers';

interface UserFile {
  name: string;
  content: string | Uint8Array;
}

export function createMemoryPickers(deviceFiles: DeviceFiles) {
  const selections: UserFile[][] = [];
  const exportedFiles: { name: string; content: Buffer }[] = [];
  let areExportsCancelled = false;

  async function copyToSandbox(file: UserFile): Promise<PickedFile> {
    const path = `${deviceFiles.cacheDirectory}/picked/${randomUUID()}`;
    const content = Buffer.from(file.content);
    await deviceFiles.appendBytes(path, content);
    return { name: file.name, path, size: content.length };
  }

  function takeSelection(maxCount: number): Promise<PickedFile[]> {
    const files = selections.shift() ?? [];
    return Promise.all(files.slice(0, maxCount).map(copyToSandbox));
  }

  const pickers: Pickers = {
    pickFiles: ({ allowMultiple }) =>
      takeSelection(allowMultiple ? Infinity : 1),
    pickImages: ({ maxCount }) => takeSelection(maxCount),
    async exportFile(path, name) {
      if (areExportsCancelled) {
        return false;
      }
      const bytes = await deviceFiles.readBytes(path, 0, Infinity);
      exportedFiles.push({ name, content: Buffer.from(bytes) });
      return true;
    },
  };

  const controls = {
    /** What the user selects in the next picker. With nothing queued, the user cancels. */
    queuePickedFiles(files: UserFile[]): void {
      selections.push(files);
    },
    setExportsCancelled(areCancelled: boolean): void {
      areExportsCancelled = areCancelled;
    },
    getExportedFiles: () => [...exportedFiles],
  };

  return { pickers, controls };
}
