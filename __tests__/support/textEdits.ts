import { ChangeSet, type ChangeSpec } from '@codemirror/state';
import type { TextEdit } from '../../src/services/editor/pageProtocol';

/** The edit that the editor page would send for `change`. */
export function createEdit(
  document: { length: number },
  change: ChangeSpec,
): TextEdit {
  return {
    changes: ChangeSet.of(change, document.length).toJSON(),
    time: Date.now(),
  };
}
