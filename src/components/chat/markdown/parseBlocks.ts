import { lexer, type MarkedToken } from 'marked';

/** Appended text can extend the last block, and join it to the one before, as in a list. */
const UNSETTLED_TOKEN_COUNT = 3;

function tokenizeMarkdown(markdown: string): MarkedToken[] {
  try {
    return lexer(markdown, { gfm: true }) as MarkedToken[];
  } catch {
    // The lexer recurses, so thousands of nested quotes overflow the stack.
    return [{ type: 'code', raw: markdown, text: markdown }];
  }
}

/**
 * Splits Markdown into top-level tokens. Given the tokens of a prefix of `markdown`, it parses
 * only the end, so that streaming a word costs the same in a long reply as in a short one.
 */
export function parseBlocks(
  markdown: string,
  previousTokens: MarkedToken[] = [],
): MarkedToken[] {
  const candidates = previousTokens.slice(0, -UNSETTLED_TOKEN_COUNT);
  // Parsing resumes after a blank line, where the lexer needs no earlier context.
  const settledTokens = candidates.slice(
    0,
    candidates.map(token => token.type).lastIndexOf('space') + 1,
  );
  const settledText = settledTokens.map(token => token.raw).join('');
  return markdown.startsWith(settledText)
    ? [
        ...settledTokens,
        ...tokenizeMarkdown(markdown.slice(settledText.length)),
      ]
    : [...tokenizeMarkdown(markdown)];
}
