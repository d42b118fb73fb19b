import { z } from 'zod';
import {
  decodeVersionedJson,
  encodeVersionedJson,
  type DecodeResult,
} from '../storage/versionedJson';
import type { Cipher } from './cipher';
import {
  getDocumentId,
  type DocumentPath,
  type Revision,
  type SyncDocument,
} from './syncDocument';

const BLOB_FORMAT = { schema: z.string() };
const REVISION_FORMAT = {
  schema: z.object({ editedAt: z.number(), content: z.string().nullable() }),
};

/**
 * `updatedAt` equals `editedAt`, unless it must be higher to replace a document that cannot be
 * decrypted. The rules accept only an `updatedAt` above the stored one.
 */
export async function encodeRevision(
  cipher: Cipher,
  path: DocumentPath,
  { editedAt, content }: Revision,
  replacedDocument: SyncDocument | undefined,
): Promise<SyncDocument> {
  const updatedAt = Math.max(editedAt, (replacedDocument?.updatedAt ?? 0) + 1);
  const deleted = content === null;
  const ciphertext = await cipher.encryptText(
    encodeVersionedJson(REVISION_FORMAT, { editedAt, content }),
    { path, updatedAt, deleted },
  );
  return {
    id: getDocumentId(path),
    updatedAt,
    deleted,
    blob: encodeVersionedJson(BLOB_FORMAT, ciphertext),
  };
}

export async function decodeRevision(
  cipher: Cipher,
  path: DocumentPath,
  document: SyncDocument,
): Promise<DecodeResult<Revision>> {
  const blob = decodeVersionedJson(BLOB_FORMAT, document.blob);
  if (!blob.success) {
    return blob;
  }
  const json = await cipher.decryptText(blob.data, { ...document, path });
  return json === null
    ? { success: false, reason: 'invalid' }
    : decodeVersionedJson(REVISION_FORMAT, json);
}
