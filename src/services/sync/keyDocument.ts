import { z } from 'zod';
import { AppError } from '../../utils/errors';
import {
  decodeVersionedJson,
  encodeVersionedJson,
} from '../storage/versionedJson';
import type { Cipher } from './cipher';
import { getDocumentId, type SyncDocument } from './syncDocument';

/** Holds the salt, and a value that only the right key decrypts. */
export const KEY_DOCUMENT_PATH = 'settings/encryption';

const CHECK_PLAINTEXT = 'paguro';
const BLOB_FORMAT = {
  schema: z.object({ salt: z.string(), check: z.string() }),
};

export function parseKeyDocument(document: SyncDocument) {
  const result = decodeVersionedJson(BLOB_FORMAT, document.blob);
  if (!result.success) {
    throw new AppError(
      'syncKeyDocumentUnreadable',
      `Cannot decode ${KEY_DOCUMENT_PATH}: ${result.reason}`,
    );
  }
  return result.data;
}

/** `updatedAt` counts resets, so the rules refuse the second of two devices that write concurrently. */
export async function createKeyDocument(
  cipher: Cipher,
  salt: string,
  previous: SyncDocument | undefined,
): Promise<SyncDocument> {
  const metadata = {
    updatedAt: (previous?.updatedAt ?? 0) + 1,
    deleted: false,
  };
  const check = await cipher.encryptText(CHECK_PLAINTEXT, {
    ...metadata,
    path: KEY_DOCUMENT_PATH,
  });
  return {
    ...metadata,
    id: getDocumentId(KEY_DOCUMENT_PATH),
    blob: encodeVersionedJson(BLOB_FORMAT, { salt, check }),
  };
}

export async function verifyCipher(
  cipher: Cipher,
  document: SyncDocument,
): Promise<boolean> {
  const blob = decodeVersionedJson(BLOB_FORMAT, document.blob);
  return (
    blob.success &&
    (await cipher.decryptText(blob.data.check, {
      ...document,
      path: KEY_DOCUMENT_PATH,
    })) === CHECK_PLAINTEXT
  );
}
