import type { DatabaseEngine } from '../../platform/remote/database';

export interface Statement {
  /** As typed, without the delimiter and surrounding whitespace. */
  text: string;
  /** Keywords and names outside strings and comments, in upper case. */
  words: string[];
  /** What precedes each opening parenthesis, in upper case. Includes every called function. */
  calledNames: string[];
}

type TokenKind = 'ignored' | 'literal' | 'word' | 'symbol';
type TokenRule = [kind: TokenKind, pattern: RegExp];

/** Includes `END IF` and the like as one word, so that they do not count as the end of a block. */
const WORD_RULE: TokenRule = [
  'word',
  /end\s+(?:if|loop|while|repeat|case)\b|[\w\u0080-\uffff][\w$\u0080-\uffff]*/iy,
];

/** An unterminated string or comment extends to the end, and the server reports it. */
const TOKEN_RULES: Record<DatabaseEngine, TokenRule[]> = {
  postgres: [
    ['ignored', /\s+|--[^\r\n]*/y],
    ['literal', /e'(?:[^'\\]+|\\[^]|'')*'?|'[^']*'?|"[^"]*"?/iy],
    ['literal', /(\$(?!\d)[\w\u0080-\uffff]*\$)[^]*?(?:\1|$)/y],
    WORD_RULE,
  ],
  mysql: [
    // The server executes comments that start with `/*!` or `/*M!`.
    ['literal', /\/\*M?![^]*?(?:\*\/|$)/y],
    ['ignored', /\s+|(?:#|--(?=\s|$))[^\n]*|\/\*[^]*?(?:\*\/|$)/y],
    ['literal', /'(?:[^'\\]+|\\[^])*'?|"(?:[^"\\]+|\\[^])*"?/y],
    ['word', /`[^`]*`?/y],
    WORD_RULE,
  ],
};

const DELIMITER_COMMAND = /delimiter[ \t]+(\S+)/iy;
const ROUTINE_KEYWORDS = ['FUNCTION', 'PROCEDURE', 'TRIGGER', 'EVENT'];
const SELECT_KEYWORDS = ['SELECT', 'WITH', 'TABLE', 'VALUES'];
const TRANSACTION_END = /^(COMMIT|ROLLBACK|END|ABORT)( WORK| TRANSACTION)?$/;

function matchAt(pattern: RegExp, sql: string, index: number) {
  pattern.lastIndex = index;
  return pattern.exec(sql);
}

function normalizeName(token: string): string {
  return token.replace(/[`"]/g, '').toUpperCase();
}

/** PostgreSQL's block comments nest. */
function readNestedComment(sql: string, startIndex: number): string {
  const text = sql.slice(startIndex);
  let depth = 0;
  for (const match of text.matchAll(/\/\*|\*\//g)) {
    depth += match[0] === '/*' ? 1 : -1;
    if (depth === 0) {
      return text.slice(0, match.index + 2);
    }
  }
  return text;
}

function readToken(
  sql: string,
  index: number,
  engine: DatabaseEngine,
  delimiter: string,
): [kind: TokenKind, text: string] {
  if (engine === 'postgres' && sql.startsWith('/*', index)) {
    return ['ignored', readNestedComment(sql, index)];
  }
  for (const rule of TOKEN_RULES[engine]) {
    const [kind, pattern] = rule;
    const text = matchAt(pattern, sql, index)?.[0];
    if (text) {
      // A delimiter such as `$$` can follow a word without a space.
      return [kind, (rule === WORD_RULE && text.split(delimiter)[0]) || text];
    }
  }
  return ['symbol', sql.charAt(index)];
}

/** Semicolons inside parentheses and inside a routine's body do not end the statement. */
function getDepthChange(token: string, words: string[]): number {
  if (token === '(' || token === ')') {
    return token === '(' ? 1 : -1;
  }
  const isBlockKeyword =
    /^(BEGIN|CASE|END(\s+CASE)?)$/i.test(token) &&
    words[0] === 'CREATE' &&
    words[1] !== 'TABLE' &&
    ROUTINE_KEYWORDS.some(keyword => words.includes(keyword));
  if (!isBlockKeyword) {
    return 0;
  }
  return /^END/i.test(token) ? -1 : 1;
}

/** Splits a script as `psql` and `mysql` do. Statements that hold only comments are dropped. */
export function splitStatements(
  sql: string,
  engine: DatabaseEngine,
): Statement[] {
  const statements: Statement[] = [];
  let delimiter = ';';
  let index = 0;

  while (index < sql.length) {
    const words: string[] = [];
    const calledNames = new Set<string>();
    let previousName = '';
    let startIndex = index;
    let isEmpty = true;
    let depth = 0;
    const isAtDelimiter = () =>
      sql.startsWith(delimiter, index) && (depth <= 0 || delimiter !== ';');

    while (index < sql.length && !isAtDelimiter()) {
      const delimiterCommand =
        engine === 'mysql' && isEmpty && matchAt(DELIMITER_COMMAND, sql, index);
      if (delimiterCommand) {
        delimiter = delimiterCommand[1] ?? delimiter;
        index += delimiterCommand[0].length;
        startIndex = index;
        continue;
      }
      const [kind, token] = readToken(sql, index, engine, delimiter);
      if (kind === 'word') {
        words.push(normalizeName(token));
      } else if (token === '(' && previousName) {
        calledNames.add(normalizeName(previousName));
      }
      if (kind !== 'ignored') {
        previousName = kind === 'symbol' ? '' : token;
      }
      isEmpty &&= kind === 'ignored';
      depth += getDepthChange(token, words);
      index += token.length;
    }

    if (!isEmpty) {
      const text = sql.slice(startIndex, index).trim();
      statements.push({ text, words, calledNames: [...calledNames] });
    }
    index += delimiter.length;
  }
  return statements;
}

export function isSelect({ words }: Statement): boolean {
  return SELECT_KEYWORDS.includes(words[0] ?? '');
}

export function isTransactionEnd({ words }: Statement): boolean {
  return TRANSACTION_END.test(words.join(' '));
}

export function containsWord(
  { words }: Statement,
  candidates: string[],
): boolean {
  return candidates.some(candidate => words.includes(candidate));
}
