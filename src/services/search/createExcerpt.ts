import type { SearchRequest } from './types';

/** Two lines of a phone's list show about 80 characters. */
const MAX_LEADING_LENGTH = 30;
const MAX_TRAILING_LENGTH = 200;

/** The part of a matching line to show. A regular expression is not run here, so it is not marked. */
export function createExcerpt(
  text: string,
  { query, isCaseSensitive, isRegex }: SearchRequest,
) {
  const foldCase = (value: string) =>
    isCaseSensitive ? value : value.toLowerCase();
  const term = query.trim();
  const index = isRegex ? -1 : foldCase(text).indexOf(foldCase(term));
  const [start, end] = index < 0 ? [0, 0] : [index, index + term.length];
  return {
    before:
      start > MAX_LEADING_LENGTH
        ? `…${text.slice(start - MAX_LEADING_LENGTH, start)}`
        : text.slice(0, start),
    match: text.slice(start, end),
    after: text.slice(end, end + MAX_TRAILING_LENGTH),
  };
}
