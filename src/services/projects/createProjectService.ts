import { z } from 'zod';
import type { StorageService } from '../storage/createStorageService';

/** `id` is the host's ID. `path` is as the user wrote it, so it can start with `~`. */
const projectDirectorySchema = z.object({ id: z.string(), path: z.string() });

/** Remembers the directory in which each host's search and Git last ran. */
export async function createProjectService({
  storage,
}: {
  storage: StorageService;
}) {
  const collection = await storage.openCollection({
    name: 'projectDirectories',
    schema: projectDirectorySchema,
  });
  return {
    collection,
    saveDirectory: (hostId: string, path: string) =>
      collection.saveRecord({ id: hostId, path }),
    deleteHostData: collection.deleteRecord,
  };
}
