import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { basename } from 'path-browserify';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { createId } from '../../utils/createId';
import { AppError } from '../../utils/errors';
import type { PickedFile, Pickers } from '../Pickers';
import { deviceFiles } from './deviceFiles';

const EXPORT_DIRECTORY = `${fs.CachesDirectoryPath}/export`;
/** Below 1, the picker re-encodes every photo, which turns HEIC into JPEG and drops its location. */
const JPEG_QUALITY = 0.9;

function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}

function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

/** Android's picker returns a content URI that is readable only for a short time. */
async function copyToSandbox({
  uri,
  size,
}: DocumentPickerResponse): Promise<string> {
  const fileName = createId();
  // On Android, keepLocalCopy reports a copy of zero bytes as a failure.
  if (size === 0 && uri.startsWith('content:')) {
    const path = `${fs.CachesDirectoryPath}/${fileName}`;
    await fs.copyFile(uri, path);
    return path;
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return toPath(copy.localUri);
}

async function toPickedFile(
  document: DocumentPickerResponse,
): Promise<PickedFile> {
  const path = await copyToSandbox(document);
  const { size } = await fs.stat(path);
  // iOS reports names in decomposed form, which a server treats as different names.
  return { name: basename(document.name ?? path).normalize('NFC'), path, size };
}

function toPickedImage({ uri = '', fileSize = 0 }: Asset): PickedFile {
  const path = toPath(uri);
  return { name: basename(path), path, size: fileSize };
}

export const pickers: Pickers = {
  async pickFiles({ allowMultiple }) {
    const documents = await pick({ allowMultiSelection: allowMultiple }).catch(
      ignoreCancellation,
    );
    return Promise.all(documents.map(toPickedFile));
  },

  async pickImages({ maxCount, maxDimension }) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: JPEG_QUALITY,
    });
    if (response.errorCode) {
      throw new Error(response.errorMessage ?? response.errorCode);
    }
    const images = (response.assets ?? []).map(toPickedImage);
    // iOS passes a GIF through at its full size.
    if (images.some(image => !/\.(jpg|png)$/.test(image.name))) {
      await Promise.all(images.map(({ path }) => deviceFiles.deletePath(path)));
      throw new AppError('pickedImageUnsupported', 'Expected JPEG or PNG');
    }
    return images;
  },

  async exportFile(path, fileName) {
    // iOS ignores `fileName` and offers the name of the source file.
    const sourcePath = `${EXPORT_DIRECTORY}/${basename(fileName)}`;
    await deviceFiles.deletePath(EXPORT_DIRECTORY);
    await fs.mkdir(EXPORT_DIRECTORY);
    await fs.moveFile(path, sourcePath);
    try {
      const [document] = await saveDocuments({
        sourceUris: [toFileUri(sourcePath)],
        fileName,
        mimeType: 'application/octet-stream',
        copy: true,
      }).catch(ignoreCancellation);
      // Android also reports an error after it has saved an empty file.
      if (document?.error && (await fs.stat(sourcePath)).size > 0) {
        throw new Error(document.error);
      }
      return document !== undefined;
    } finally {
      await fs.moveFile(sourcePath, path);
    }
  },
};
