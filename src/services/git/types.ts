import type { DiffLine } from '../../utils/diffLines';

export type ChangeArea = 'conflicted' | 'staged' | 'unstaged';
export type ChangeKind =
  'added' | 'modified' | 'deleted' | 'renamed' | 'untracked' | 'conflicted';

/** A file that is changed in both the index and the work tree has two of these. */
export interface GitChange {
  area: ChangeArea;
  kind: ChangeKind;
  /** Relative to the repository's root. */
  path: string;
  /** The name before a rename. */
  originalPath: string | null;
  /** The exact bytes of both paths, which need not be UTF-8, escaped for `printf %b`. */
  escapedPaths: string[];
}

export interface BranchStatus {
  /** `null` on a detached HEAD. */
  branch: string | null;
  upstream: string | null;
  /** `null` if there is no upstream, or it has been deleted. */
  divergence: { ahead: number; behind: number } | null;
  changes: GitChange[];
}

export interface GitStatus extends BranchStatus {
  /** Absolute. */
  rootDirectory: string;
  /** The abbreviated hash and the subject. `null` before the first commit. */
  lastCommit: string | null;
  /** There are more changes than `changes` lists. */
  isTruncated: boolean;
}

export interface GitDiff {
  lines: DiffLine[];
  isTruncated: boolean;
}

export type GitOperation =
  | { type: 'stage' | 'unstage'; target: GitChange | 'all' }
  | { type: 'commit'; message: string }
  /** Without `strategy`, the repository's configuration decides. */
  | { type: 'pull'; strategy?: 'merge' }
  | { type: 'push' };
