import { Buffer } from 'buffer';
import { decodeUtf8 } from '../../utils/utf8';
import type { BranchStatus, ChangeArea, ChangeKind, GitChange } from './types';

const C_ESCAPES: Record<string, string> = {
  a: '\x07',
  b: '\b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
};
const KINDS_BY_LETTER: Record<string, ChangeKind> = {
  A: 'added',
  C: 'added',
  D: 'deleted',
  M: 'modified',
  R: 'renamed',
  T: 'modified',
};
/** By entry type: ordinary, renamed or copied, unmerged and untracked. */
const FIELD_COUNTS_BEFORE_PATH: Record<string, number> = {
  1: 8,
  2: 9,
  u: 10,
  '?': 1,
};

/** Undoes Git's C-style quoting. The result has one character per byte. */
function unquotePath(quotedPath: string): string {
  return quotedPath
    .replace(/^"(.*)"$/, '$1')
    .replace(/\\(?:([0-7]{3})|(.))/g, (_match, octal, character) =>
      octal
        ? String.fromCharCode(parseInt(octal, 8))
        : (C_ESCAPES[character] ?? character),
    );
}

function decodePath(bytes: string): string {
  return decodeUtf8(Buffer.from(bytes, 'latin1'));
}

function escapePath(bytes: string): string {
  return bytes.replace(
    /[^ -~]|\\/g,
    byte => `\\0${byte.charCodeAt(0).toString(8).padStart(3, '0')}`,
  );
}

function createChange(
  area: ChangeArea,
  kind: ChangeKind,
  [path = '', originalPath = '']: string[],
): GitChange {
  const isRename = kind === 'renamed';
  return {
    area,
    kind,
    path: decodePath(path),
    originalPath: isRename ? decodePath(originalPath) : null,
    escapedPaths: (isRename ? [path, originalPath] : [path]).map(escapePath),
  };
}

function parseEntry(line: string): GitChange[] {
  const fields = line.split(' ');
  const [type = '', letters = ''] = fields;
  const fieldCount = FIELD_COUNTS_BEFORE_PATH[type];
  if (!fieldCount) {
    return [];
  }
  const paths = fields.slice(fieldCount).join(' ').split('\t').map(unquotePath);
  if (type === '?') {
    return [createChange('unstaged', 'untracked', paths)];
  }
  if (type === 'u') {
    return [createChange('conflicted', 'conflicted', paths)];
  }
  return (['staged', 'unstaged'] as const).flatMap((area, index) => {
    const kind = KINDS_BY_LETTER[letters.charAt(index)];
    return kind ? [createChange(area, kind, paths)] : [];
  });
}

/** Reads `git status --porcelain=v2 --branch` with `core.quotePath`. Drops an unfinished last line. */
export function parseStatus(output: string): BranchStatus {
  const readHeader = (name: string) =>
    new RegExp(`^# branch\\.${name} (.*)$`, 'm').exec(output)?.[1] ?? null;
  const branch = readHeader('head');
  const counts = /^\+(\d+) -(\d+)$/.exec(readHeader('ab') ?? '');
  return {
    branch: branch === '(detached)' ? null : branch,
    upstream: readHeader('upstream'),
    divergence: counts && {
      ahead: Number(counts[1]),
      behind: Number(counts[2]),
    },
    changes: output.split('\n').slice(0, -1).flatMap(parseEntry),
  };
}
