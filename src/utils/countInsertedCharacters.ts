/** The length of the text that one edit inserted. `TextInput` has no paste event, so this identifies a paste. */
export function countInsertedCharacters(
  previous: string,
  current: string,
): number {
  const maxSharedLength = Math.min(previous.length, current.length);
  let prefixLength = 0;
  while (
    prefixLength < maxSharedLength &&
    previous[prefixLength] === current[prefixLength]
  ) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previous.at(-1 - suffixLength) === current.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return current.length - prefixLength - suffixLength;
}
