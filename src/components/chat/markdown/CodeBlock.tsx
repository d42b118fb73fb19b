import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { radii, spacing, useTheme } from '../../../theme';
import { AppText, IconButton, useCopyText } from '../../ui';
import { highlightCode } from './highlightCode';

/** Longer lines wrap: iOS draws no text view that is wider than a GPU texture. */
const MAX_LINE_WIDTH = 2_000;

const HighlightedText = memo(function HighlightedSpans({
  code,
  language,
}: {
  code: string;
  language: string;
}) {
  const codeColors = useTheme().code;
  return highlightCode(code, language).map(({ text, color }, index) =>
    color ? (
      <Text key={index} style={{ color: codeColors[color] }}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
});

interface Props {
  code: string;
  language: string;
  isStreaming?: boolean;
}

export function CodeBlock({ code, language, isStreaming }: Props) {
  const { t } = useTranslation();
  const { colors, code: codeColors } = useTheme();
  const copyText = useCopyText();
  // Streamed code is highlighted once per line, not once per word.
  const highlightedLength = isStreaming
    ? code.lastIndexOf('\n') + 1
    : code.length;
  return (
    <View
      style={[
        styles.block,
        {
          backgroundColor: codeColors.background,
          borderColor: colors.hairline,
        },
      ]}
    >
      <View style={styles.header}>
        <AppText
          monospace
          variant="caption"
          color="secondary"
          numberOfLines={1}
          style={styles.language}
        >
          {language}
        </AppText>
        <IconButton
          icon={Copy}
          iconSize={16}
          color="secondary"
          label={t('chat.feed.copyCode')}
          onPress={() => copyText(code)}
        />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <AppText
          monospace
          selectable
          variant="footnote"
          style={[styles.code, { color: codeColors.foreground }]}
        >
          <HighlightedText
            code={code.slice(0, highlightedLength)}
            language={language}
          />
          {code.slice(highlightedLength)}
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: StyleSheet.hairlineWidth,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  language: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  code: { maxWidth: MAX_LINE_WIDTH },
});
