import { z } from 'zod';
import { AppError } from '../../utils/errors';
import type { StorageService } from '../storage/createStorageService';

/** In characters. Drafts are rewritten on every key press and loaded at every start. */
const MAX_DRAFT_LENGTH = 100_000;

export type DraftStore = Awaited<ReturnType<typeof createDraftStore>>;

/** What a draft is for: a repository's root or a database connection's ID, on one host. */
export interface DraftKey {
  hostId: string;
  subject: string;
}

const draftSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  text: z.string(),
  /** An operation that was sent and has no known outcome. Stored, because the app can be killed. */
  unconfirmedOperation: z.enum(['query', 'commit', 'pull', 'push']).nullable(),
});

export type Draft = z.infer<typeof draftSchema>;

export const getDraftId = ({ hostId, subject }: DraftKey) =>
  `${hostId}:${subject}`;

export async function createDraftStore(storage: StorageService, name: string) {
  const collection = await storage.openCollection({
    name,
    schema: draftSchema,
  });

  function getDraft(key: DraftKey): Draft {
    const id = getDraftId(key);
    return (
      collection.getRecord(id) ?? {
        id,
        hostId: key.hostId,
        text: '',
        unconfirmedOperation: null,
      }
    );
  }

  async function updateDraft(
    key: DraftKey,
    changes: Partial<Pick<Draft, 'text' | 'unconfirmedOperation'>>,
  ): Promise<void> {
    const draft = { ...getDraft(key), ...changes };
    if (draft.text.length > MAX_DRAFT_LENGTH) {
      throw new AppError(
        'draftTextTooLong',
        `text has ${draft.text.length} characters; the limit is ${MAX_DRAFT_LENGTH}`,
        { limit: MAX_DRAFT_LENGTH },
      );
    }
    await (draft.text || draft.unconfirmedOperation
      ? collection.saveRecord(draft)
      : collection.deleteRecord(draft.id));
  }

  return {
    store: collection.store,
    getDraft,
    updateDraft,
    deleteDraft: (key: DraftKey) => collection.deleteRecord(getDraftId(key)),
    deleteHostDrafts: (hostId: string) =>
      collection.deleteRecords(
        collection
          .listRecords()
          .filter(draft => draft.hostId === hostId)
          .map(draft => draft.id),
      ),
  };
}
