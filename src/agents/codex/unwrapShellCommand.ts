const WRAPPER_PATTERN = /^\S*sh -l?c /;
const WORD_PART_PATTERN = /'([^']*)'|"((?:[^"\\]|\\[^])*)"|([^\s'"\\]+)/g;

/** Codex reports `ls -a` as `/bin/bash -lc 'ls -a'`. Any other form is returned unchanged. */
export function unwrapShellCommand(commandLine: string): string {
  const word = commandLine.replace(WRAPPER_PATTERN, '');
  if (word === commandLine || word.replace(WORD_PART_PATTERN, '') !== '') {
    return commandLine;
  }
  return word.replace(
    WORD_PART_PATTERN,
    (part, singleQuoted?: string, doubleQuoted?: string) =>
      singleQuoted ?? doubleQuoted?.replace(/\\([$`"\\])/g, '$1') ?? part,
  );
}
