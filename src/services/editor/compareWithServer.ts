import { createPatch } from 'diff';
import { parseDiffLines, type DiffLine } from '../../utils/diffLines';
import { AppError } from '../../utils/errors';
import type { TabContent } from './tabSchema';
import { decodeText, rejectBinaryContent } from './textCodec';

/** The comparison blocks the screen, and unrelated texts take quadratic time. */
const COMPARE_TIMEOUT_MS = 3_000;

/** What overwriting `remoteData` with the tab's text would change. */
export function compareWithServer(
  { document, encoding }: TabContent,
  remoteData: Uint8Array,
): DiffLine[] {
  rejectBinaryContent(remoteData, encoding);
  const patch = createPatch(
    '',
    decodeText(remoteData, encoding),
    document.getFileText(),
    undefined,
    undefined,
    {
      context: 3,
      stripTrailingCr: true,
      timeout: COMPARE_TIMEOUT_MS,
    },
  );
  if (patch === undefined) {
    throw new AppError(
      'tooManyDifferences',
      `The diff exceeded ${COMPARE_TIMEOUT_MS} ms`,
    );
  }
  return parseDiffLines(patch);
}
