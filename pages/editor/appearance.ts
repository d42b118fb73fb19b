import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';
import type { PageAppearance } from '../../src/services/editor/pageProtocol';

function createHighlightStyle({ colors }: PageAppearance): HighlightStyle {
  return HighlightStyle.define([
    { tag: [tags.comment, tags.meta], color: colors.comment },
    { tag: [tags.keyword, tags.deleted, tags.invalid], color: colors.keyword },
    { tag: [tags.string, tags.regexp, tags.link], color: colors.string },
    {
      tag: [
        tags.literal,
        tags.atom,
        tags.propertyName,
        tags.standard(tags.variableName),
      ],
      color: colors.constant,
    },
    {
      tag: [tags.function(tags.variableName), tags.function(tags.propertyName)],
      color: colors.entity,
    },
    {
      tag: [tags.typeName, tags.className, tags.definition(tags.variableName)],
      color: colors.variable,
    },
    { tag: [tags.tagName, tags.inserted], color: colors.tag },
    { tag: tags.heading, color: colors.constant, fontWeight: 'bold' },
    { tag: tags.strong, fontWeight: 'bold' },
    { tag: tags.emphasis, fontStyle: 'italic' },
  ]);
}

export function createAppearanceExtension(
  appearance: PageAppearance,
): Extension {
  const { colors, cursorColor, fontSize, isDark, label, shouldWrapLines } =
    appearance;
  const theme = EditorView.theme(
    {
      '&': {
        height: '100%',
        color: colors.foreground,
        backgroundColor: colors.background,
        fontSize: `${fontSize}px`,
        colorScheme: isDark ? 'dark' : 'light',
      },
      '&.cm-focused': { outline: 'none' },
      '.cm-scroller': { fontFamily: 'Menlo, monospace', lineHeight: '1.5' },
      '.cm-content': { caretColor: cursorColor, padding: '8px 0' },
      '.cm-content ::selection': { backgroundColor: colors.selection },
      '.cm-gutters': {
        color: colors.comment,
        backgroundColor: colors.background,
        border: 'none',
      },
      '.cm-lineNumbers .cm-gutterElement': { padding: '0 6px 0 12px' },
      // Translucent, so that the selection shows through.
      '.cm-activeLine, .cm-activeLineGutter': {
        backgroundColor: `${colors.comment}14`,
      },
      '.cm-searchMatch': { backgroundColor: `${colors.variable}33` },
      '.cm-searchMatch.cm-searchMatch-selected': {
        backgroundColor: colors.selection,
        outline: `1px solid ${colors.constant}`,
      },
      '.cm-panels': { display: 'none' },
    },
    { dark: isDark },
  );
  return [
    theme,
    syntaxHighlighting(createHighlightStyle(appearance)),
    EditorView.contentAttributes.of({ 'aria-label': label, tabindex: '0' }),
    shouldWrapLines ? EditorView.lineWrapping : [],
  ];
}
