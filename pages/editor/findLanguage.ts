import { LanguageDescription } from '@codemirror/language';
import { languages } from '@codemirror/language-data';

/** Server files that CodeMirror's own list does not know. */
const LANGUAGE_NAME_PATTERNS: [languageName: string, fileName: RegExp][] = [
  [
    'Shell',
    /^\.(bash|zsh|z)?_?(rc|profile|aliases|logout|env)$|\.zsh$|^\.env\./,
  ],
  ['Dockerfile', /^(Docker|Container)file\b/],
  [
    'Properties files',
    /\.(conf|cnf|service|timer|socket)$|^\.(git|editor)config$/,
  ],
];

export function findLanguage(fileName: string): LanguageDescription | null {
  const fallbackName = LANGUAGE_NAME_PATTERNS.find(([, pattern]) =>
    pattern.test(fileName),
  )?.[0];
  return (
    LanguageDescription.matchFilename(languages, fileName) ??
    LanguageDescription.matchFilename(languages, fileName.toLowerCase()) ??
    languages.find(language => language.name === fallbackName) ??
    null
  );
}
