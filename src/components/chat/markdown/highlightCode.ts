import hljs from 'highlight.js/lib/core';
import bash from 'highlight.js/lib/languages/bash';
import cpp from 'highlight.js/lib/languages/cpp';
import css from 'highlight.js/lib/languages/css';
import diff from 'highlight.js/lib/languages/diff';
import dockerfile from 'highlight.js/lib/languages/dockerfile';
import go from 'highlight.js/lib/languages/go';
import ini from 'highlight.js/lib/languages/ini';
import java from 'highlight.js/lib/languages/java';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import nginx from 'highlight.js/lib/languages/nginx';
import php from 'highlight.js/lib/languages/php';
import python from 'highlight.js/lib/languages/python';
import ruby from 'highlight.js/lib/languages/ruby';
import rust from 'highlight.js/lib/languages/rust';
import sql from 'highlight.js/lib/languages/sql';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';
import { decode } from 'html-entities';
import type { Theme } from '../../../theme';

const LANGUAGES = {
  bash,
  cpp,
  css,
  diff,
  dockerfile,
  go,
  ini,
  java,
  javascript,
  json,
  nginx,
  php,
  python,
  ruby,
  rust,
  sql,
  typescript,
  xml,
  yaml,
};

/** Longer code is drawn plain, because highlighting blocks the JavaScript thread. */
const MAX_HIGHLIGHTED_LENGTH = 10_000;

type CodeColor = keyof Theme['code'];

/** GitHub's mapping of highlight.js scopes. */
const COLORS_BY_SCOPE: Record<string, CodeColor> = {
  comment: 'comment',
  keyword: 'keyword',
  type: 'keyword',
  doctag: 'keyword',
  deletion: 'keyword',
  string: 'string',
  regexp: 'string',
  attr: 'constant',
  attribute: 'constant',
  literal: 'constant',
  meta: 'constant',
  number: 'constant',
  variable: 'constant',
  title: 'entity',
  section: 'entity',
  built_in: 'variable',
  symbol: 'variable',
  name: 'tag',
  selector: 'tag',
  addition: 'tag',
  subst: 'foreground',
};

export interface CodeSpan {
  text: string;
  color?: CodeColor;
}

// Metro's inline requires evaluate this module when the first code block is drawn.
for (const [name, grammar] of Object.entries(LANGUAGES)) {
  hljs.registerLanguage(name, grammar);
}
hljs.registerAliases('c', { languageName: 'cpp' });
hljs.registerAliases(['shell', 'console'], { languageName: 'bash' });

export function highlightCode(code: string, language: string): CodeSpan[] {
  if (code.length > MAX_HIGHLIGHTED_LENGTH || !hljs.getLanguage(language)) {
    return [{ text: code }];
  }
  const spans: CodeSpan[] = [];
  const colorStack: (CodeColor | undefined)[] = [];
  // The HTML has only escaped text and nested <span class="hljs-SCOPE"> elements.
  for (const part of hljs
    .highlight(code, { language })
    .value.split(/(<[^>]*>)/)) {
    if (part === '</span>') {
      colorStack.pop();
    } else if (part.startsWith('<')) {
      const scope = /hljs-(\w+)/.exec(part)?.[1] ?? '';
      colorStack.push(COLORS_BY_SCOPE[scope] ?? colorStack.at(-1));
    } else if (part) {
      spans.push({ text: decode(part), color: colorStack.at(-1) });
    }
  }
  return spans;
}
