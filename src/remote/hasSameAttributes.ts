import type { FileAttributes } from '../platform/remote/fileSystem';

export function hasSameAttributes(
  expected: FileAttributes,
  actual: FileAttributes | null,
): boolean {
  return (
    expected.mode === actual?.mode &&
    expected.owner === actual.owner &&
    expected.group === actual.group
  );
}
