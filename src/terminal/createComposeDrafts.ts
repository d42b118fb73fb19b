import { z } from 'zod';
import type { SecretService } from '../services/secrets/createSecretService';
import { ignoreUnreadableSecret } from '../services/secrets/ignoreUnreadableSecret';
import type { StorageService } from '../services/storage/createStorageService';
import { createTaskQueue } from '../utils/createTaskQueue';

interface Dependencies {
  storage: StorageService;
  secrets: SecretService;
}

/** A tab's ID lasts for one launch, so a draft belongs to its host and tab number. */
const getDraftId = (hostId: string, tabNumber: number) =>
  `${hostId}.${tabNumber}`;

/** The compose box's unsent text. It is in secure storage, because a command can hold a token. */
export async function createComposeDrafts({ storage, secrets }: Dependencies) {
  const index = await storage.openCollection({
    name: 'composeDrafts',
    schema: z.object({ id: z.string(), hostId: z.string() }),
  });
  const enqueueTask = createTaskQueue();
  const unsavedTexts = new Map<string, string>();

  async function readDraft(id: string): Promise<string> {
    const text =
      index.getRecord(id) &&
      (await secrets
        .getSecret('composeDraft', id)
        .catch(ignoreUnreadableSecret));
    return text ?? '';
  }

  /** The index record is written first and deleted last, so that no secret is orphaned. */
  async function writeDraft(
    id: string,
    hostId: string,
    text: string,
  ): Promise<void> {
    if (text === '') {
      await secrets.deleteSecret('composeDraft', id);
      await index.deleteRecord(id);
    } else {
      await index.saveRecord({ id, hostId });
      await secrets.setSecret('composeDraft', id, text);
    }
  }

  /** Edits made during a write share the next one. */
  function saveDraft(
    hostId: string,
    tabNumber: number,
    text: string,
  ): Promise<void> {
    const id = getDraftId(hostId, tabNumber);
    unsavedTexts.set(id, text);
    return enqueueTask(async () => {
      const latestText = unsavedTexts.get(id);
      unsavedTexts.delete(id);
      if (latestText !== undefined) {
        await writeDraft(id, hostId, latestText);
      }
    });
  }

  return {
    loadDraft: (hostId: string, tabNumber: number) =>
      enqueueTask(() => readDraft(getDraftId(hostId, tabNumber))),
    saveDraft,
    deleteHostData: (hostId: string) =>
      enqueueTask(async () => {
        const records = index
          .listRecords()
          .filter(record => record.hostId === hostId);
        for (const { id } of records) {
          await writeDraft(id, hostId, '');
        }
      }),
  };
}
