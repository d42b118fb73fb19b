import { decode } from 'html-entities';
import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { MONOSPACE_FONT, typeScale, useTheme } from '../../../theme';
import { useChatView } from '../ChatViewContext';

/** An agent can repeat any text that it has read, so no other scheme is opened. */
const WEB_URL_PATTERN = /^https?:\/\//i;

function Link({ url, children }: { url: string; children: ReactNode }) {
  const { colors } = useTheme();
  const { onOpenUrl } = useChatView();
  if (!WEB_URL_PATTERN.test(url)) {
    return children;
  }
  return (
    <Text
      role="link"
      onPress={() => onOpenUrl(url)}
      style={[styles.link, { color: colors.accent }]}
    >
      {children}
    </Text>
  );
}

function InlineToken({ token }: { token: MarkedToken }): ReactNode {
  const { colors } = useTheme();
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Text style={styles[token.type]}>
          <InlineTokens tokens={token.tokens} />
        </Text>
      );
    case 'codespan':
      return (
        <Text style={[styles.code, { backgroundColor: colors.control }]}>
          {token.text}
        </Text>
      );
    case 'link':
      return (
        <Link url={token.href}>
          <InlineTokens tokens={token.tokens} />
        </Link>
      );
    case 'image':
      // Loading the image would send whatever its URL encodes to a third party.
      return <Link url={token.href}>{token.text || token.href}</Link>;
    case 'text':
      return decode(token.text, { scope: 'strict' });
    case 'escape':
      return token.text;
    case 'br':
      return '\n';
    case 'checkbox':
      return null;
    default:
      return token.raw;
  }
}

/** Renders inside a text element, from which it inherits its style. */
export function InlineTokens({ tokens }: { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => (
    <InlineToken key={index} token={token as MarkedToken} />
  ));
}

const styles = StyleSheet.create({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  code: { fontFamily: MONOSPACE_FONT, fontSize: typeScale.footnote },
});
