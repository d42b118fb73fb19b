const CLIP_MARKER = '\n…\n';

/** Keeps the start and the end of `text`, `maxLength` characters in all, without splitting a surrogate pair. */
export function clipText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const partLength = Math.floor((maxLength - CLIP_MARKER.length) / 2);
  return (
    text.slice(0, partLength).replace(/[\ud800-\udbff]$/, '') +
    CLIP_MARKER +
    text.slice(-partLength).replace(/^[\udc00-\udfff]/, '')
  );
}
