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
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createId } from '../../utils/createId';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { AppError } from '../../utils/errors';
import type { PickedFile, Pickers } from '../Pickers';
import { deviceFiles } from './deviceFiles';

const EXPORT_DIRECTORY = `${fs.CachesDirectoryPath}/export`;
/** Below 1, the picker re-encodes every photo, which turns HEIC into JPEG and drops its location. */
const JPEG_QUALITY = 0.9;
const JPEG_FIRST_BYTE = 0xff;
const PNG_FIRST_BYTE = 0x89;

/** The system shows one picker at a time. */
const enqueueExport = createTaskQueue();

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

/** Checks the content, because Android keeps `.heic` or `.webp` on the JPEG that it writes. */
async function toPickedImage(path: string): Promise<PickedFile> {
  const [firstByte] = await deviceFiles.readBytes(path, 0, 1);
  // iOS passes a GIF through at its full size.
  if (firstByte !== JPEG_FIRST_BYTE && firstByte !== PNG_FIRST_BYTE) {
    throw new AppError('pickedImageUnsupported', 'Expected JPEG or PNG');
  }
  const { size } = await fs.stat(path);
  return { name: basename(path), path, size };
}

async function saveFile(path: string, fileName: string): Promise<boolean> {
  const [document] = await saveDocuments({
    sourceUris: [toFileUri(path)],
    fileName,
    mimeType: 'application/octet-stream',
    copy: true,
  }).catch(ignoreCancellation);
  // Android also reports an error after it has saved an empty file.
  if (document?.error && (await fs.stat(path)).size > 0) {
    throw new Error(document.error);
  }
  return document !== undefined;
}

/** iOS ignores `fileName` and offers the source's name. The copy is a clone, which takes no space. */
async function saveNamedCopy(path: string, fileName: string): Promise<boolean> {
  const copyPath = `${EXPORT_DIRECTORY}/${basename(fileName)}`;
  await deviceFiles.deletePath(EXPORT_DIRECTORY);
  await fs.mkdir(EXPORT_DIRECTORY);
  await fs.copyFile(path, copyPath);
  try {
    return await saveFile(copyPath, fileName);
  } finally {
    await deviceFiles.deletePath(copyPath);
  }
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
    const paths = (response.assets ?? []).map(({ uri = '' }) => toPath(uri));
    try {
      return await Promise.all(paths.map(toPickedImage));
    } catch (error) {
      await Promise.all(paths.map(deviceFiles.deletePath));
      throw error;
    }
  },

  exportFile: (path, fileName) =>
    enqueueExport(() =>
      Platform.OS === 'ios'
        ? saveNamedCopy(path, fileName)
        : saveFile(path, fileName),
    ),
};
