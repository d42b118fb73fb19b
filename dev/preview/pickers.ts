import type { DeviceFiles } from '../../src/platform/DeviceFiles';
import type { PickedFile, Pickers } from '../../src/platform/Pickers';
import { CHUNK_BYTES } from './deviceFiles';

function chooseFiles(options: { multiple: boolean; accept?: string }) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...options });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

async function scaleImage(file: File, maxDimension: number): Promise<File> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  const type = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
  if (scale === 1 && type === file.type) {
    return file;
  }
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')!.drawImage(image, 0, 0, width, height);
  const name = type === file.type ? file.name : `${file.name}.jpg`;
  return new File([await canvas.convertToBlob({ type })], name);
}

export function createPickers(deviceFiles: DeviceFiles): Pickers {
  async function copyToSandbox(file: File): Promise<PickedFile> {
    const path = `${deviceFiles.cacheDirectory}/picked/${crypto.randomUUID()}`;
    for (let offset = 0; offset <= file.size; offset += CHUNK_BYTES) {
      const chunk = await file
        .slice(offset, offset + CHUNK_BYTES)
        .arrayBuffer();
      await deviceFiles.appendBytes(path, new Uint8Array(chunk));
    }
    return { name: file.name, path, size: file.size };
  }

  /** Each chunk becomes a Blob at once, which moves it out of the page's memory. */
  async function readAsBlob(path: string): Promise<Blob> {
    const size = (await deviceFiles.getFileSize(path)) ?? 0;
    const parts: Blob[] = [];
    for (let offset = 0; offset <= size; offset += CHUNK_BYTES) {
      const chunk = await deviceFiles.readBytes(path, offset, CHUNK_BYTES);
      parts.push(new Blob([chunk as BlobPart]));
    }
    return new Blob(parts, { type: 'application/octet-stream' });
  }

  return {
    async pickFiles({ allowMultiple }) {
      const files = await chooseFiles({ multiple: allowMultiple });
      return Promise.all(files.map(copyToSandbox));
    },
    async pickImages({ maxCount, maxDimension }) {
      const files = await chooseFiles({
        multiple: maxCount > 1,
        accept: 'image/*',
      });
      const images = await Promise.all(
        files.slice(0, maxCount).map(file => scaleImage(file, maxDimension)),
      );
      return Promise.all(images.map(copyToSandbox));
    },
    async exportFile(path, fileName) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await readAsBlob(path));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
      return true;
    },
  };
}
