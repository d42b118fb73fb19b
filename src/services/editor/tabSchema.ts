import { z } from 'zod';
import type { AppError } from '../../utils/errors';
import type { FileVersion } from './readFileVersion';
import { encodingSchema, type Encoding } from './textCodec';
import type { TextDocument } from './TextDocument';

export const tabRecordSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  path: z.string(),
  openedAt: z.number(),
  isDirty: z.boolean(),
  /** A write in place was interrupted, and the device holds the file's previous content. */
  hasRecoveryCopy: z.boolean(),
  draft: z.object({
    id: z.string(),
    size: z.number(),
    encoding: encodingSchema,
    modifiedAt: z.number().nullable(),
  }),
});

export type TabRecord = z.infer<typeof tabRecordSchema>;
export type TabFields = Omit<TabRecord, 'draft'>;

export interface EditorTab extends TabFields {
  /** `null` until the text is loaded. It changes whenever the page has to take the text anew. */
  documentId: string | null;
  encoding: Encoding;
  /** A line that the page has yet to move to. */
  requestedLine: number | null;
  isSaving: boolean;
  /** Of the last load or save. */
  error: AppError | null;
  /** Edits cannot be stored on the device. */
  isDraftFailing: boolean;
  /** `remote` is `null` if the file was deleted. */
  conflict: { remote: FileVersion | null } | null;
}

export interface TabContent {
  /** The server's version, on which the document's edits are based. */
  version: FileVersion;
  encoding: Encoding;
  document: TextDocument;
}

/** Whether closing the tab would lose text that exists only on this device. */
export function hasUnsavedText(tab: TabFields): boolean {
  return tab.isDirty || tab.hasRecoveryCopy;
}
