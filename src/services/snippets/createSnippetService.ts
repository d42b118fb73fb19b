import { z } from 'zod';
import { createId } from '../../utils/createId';
import { toFieldError } from '../../utils/fieldSchemas';
import type { StorageService } from '../storage/createStorageService';

const MAX_NAME_LENGTH = 100;
/** Keeps an encrypted snippet well inside Firestore's 1 MB per document. */
const MAX_BODY_LENGTH = 100_000;
const SUMMARY_LENGTH = 60;

const snippetSchema = z.object({
  id: z.string(),
  name: z.string(),
  body: z.string(),
  language: z.string().nullable(),
  updatedAt: z.number(),
});

export const snippetFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, toFieldError('snippetNameRequired'))
    .max(MAX_NAME_LENGTH, toFieldError('snippetNameTooLong')),
  body: z
    .string()
    .min(1, toFieldError('snippetBodyRequired'))
    .max(MAX_BODY_LENGTH, toFieldError('snippetBodyTooLong')),
  language: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, toFieldError('snippetNameTooLong'))
    .transform(text => text || null),
});

export type Snippet = z.infer<typeof snippetSchema>;

/** By name, with the snippets for `languageName` first. */
export function sortSnippets(
  snippets: readonly Snippet[],
  languageName = '',
): Snippet[] {
  const getRank = ({ language }: Snippet) =>
    language?.toLowerCase() === languageName.toLowerCase() ? 0 : 1;
  return [...snippets].sort(
    (a, b) => getRank(a) - getRank(b) || a.name.localeCompare(b.name),
  );
}

/** The language and the start of the first line. */
export function summarizeSnippet({ language, body }: Snippet): string {
  const firstLine = body.trim().slice(0, SUMMARY_LENGTH).split('\n')[0];
  return [language, firstLine].filter(Boolean).join(' · ');
}

export async function createSnippetService({
  storage,
}: {
  storage: StorageService;
}) {
  const collection = await storage.openCollection({
    name: 'snippets',
    schema: snippetSchema,
  });
  return {
    collection,
    saveSnippet(
      fields: z.output<typeof snippetFormSchema>,
      id = createId(),
    ): Promise<void> {
      return collection.saveRecord({ ...fields, id, updatedAt: Date.now() });
    },
    deleteSnippet: (id: string) => collection.deleteRecord(id),
  };
}
