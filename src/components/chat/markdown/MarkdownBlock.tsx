import type { MarkedToken, Token, Tokens } from 'marked';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../../theme';
import { AppText } from '../../ui';
import { CodeBlock } from './CodeBlock';
import { InlineTokens } from './InlineTokens';
import { MarkdownTable } from './MarkdownTable';

/** Deeper lists and quotes are shown as source text: their indentation would fill a phone's width. */
const MAX_DEPTH = 8;

function NestedBlocks({ tokens, depth }: { tokens: Token[]; depth: number }) {
  return (
    <View style={styles.nestedBlocks}>
      {tokens.map((token, index) =>
        depth < MAX_DEPTH ? (
          <MarkdownBlock
            key={index}
            token={token as MarkedToken}
            depth={depth + 1}
          />
        ) : (
          <AppText key={index}>{token.raw}</AppText>
        ),
      )}
    </View>
  );
}

function formatListMarker(
  list: Tokens.List,
  item: Tokens.ListItem,
  index: number,
): string {
  if (item.task) {
    return item.checked ? '☑' : '☐';
  }
  return list.ordered ? `${Number(list.start) + index}.` : '•';
}

interface Props {
  token: MarkedToken;
  isStreaming?: boolean;
  depth?: number;
}

/** Draws one block of an agent's reply. HTML is shown as text. */
export function MarkdownBlock({
  token,
  isStreaming,
  depth = 0,
}: Props): ReactNode {
  const { colors } = useTheme();
  switch (token.type) {
    case 'paragraph':
    case 'text':
      return (
        <AppText selectable>
          <InlineTokens tokens={token.tokens ?? []} />
        </AppText>
      );
    case 'heading':
      return (
        <AppText
          role="heading"
          selectable
          variant={token.depth === 1 ? 'title' : 'headline'}
          style={styles.heading}
        >
          <InlineTokens tokens={token.tokens} />
        </AppText>
      );
    case 'code':
      return (
        <CodeBlock
          code={token.text}
          language={token.lang?.split(/\s/)[0] ?? ''}
          isStreaming={isStreaming}
        />
      );
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {token.items.map((item, index) => (
            <View key={index} role="listitem" style={styles.row}>
              <AppText color="secondary" style={styles.marker}>
                {formatListMarker(token, item, index)}
              </AppText>
              <NestedBlocks tokens={item.tokens} depth={depth} />
            </View>
          ))}
        </View>
      );
    case 'blockquote':
      return (
        <View
          style={[styles.row, styles.quote, { borderColor: colors.hairline }]}
        >
          <NestedBlocks tokens={token.tokens} depth={depth} />
        </View>
      );
    case 'table':
      return <MarkdownTable token={token} />;
    case 'hr':
      return (
        <View style={[styles.rule, { backgroundColor: colors.hairline }]} />
      );
    case 'html':
      return <AppText selectable>{token.text.trimEnd()}</AppText>;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  nestedBlocks: { flex: 1, gap: spacing.xs },
  heading: { paddingTop: spacing.xs },
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  marker: { minWidth: spacing.lg, textAlign: 'right' },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3 },
  rule: { height: StyleSheet.hairlineWidth, marginVertical: spacing.sm },
});
