export interface TextSegment {
  text: string;
  isLink: boolean;
}

/** Trailing punctuation belongs to the sentence. */
const LINK_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?')\]])/i;

/** Splits `text` into its http(s) URLs and what lies between them. */
export function splitLinks(text: string): TextSegment[] {
  return text
    .split(LINK_PATTERN)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }))
    .filter(segment => segment.text !== '');
}

export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}
