import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import type { DiffLine } from '../../utils/diffLines';
import { AppText } from '../ui';

/** One line of a minified file would take seconds to lay out. */
const MAX_LINE_LENGTH = 2_000;
const NO_BREAK_SPACE = '\u00a0';

const LINE_STYLES = {
  context: { marker: NO_BREAK_SPACE, background: 'background' },
  added: { marker: '+', background: 'addedBackground' },
  removed: { marker: '-', background: 'removedBackground' },
  hunk: { marker: NO_BREAK_SPACE, background: 'hunkBackground' },
  noNewline: { marker: NO_BREAK_SPACE, background: 'background' },
} as const;

export function DiffRow({
  line,
  digitCount,
}: {
  line: DiffLine;
  digitCount: number;
}) {
  const { t } = useTranslation();
  const { code } = useTheme();
  const { marker, background } = LINE_STYLES[line.kind];
  const isAnnotation = line.kind === 'hunk' || line.kind === 'noNewline';
  const lineNumber = String(line.lineNumber ?? '').padStart(
    digitCount,
    NO_BREAK_SPACE,
  );
  const text = line.text
    .slice(0, MAX_LINE_LENGTH)
    .replace(/\r$/, '')
    .replace(/\t/g, '    ');
  return (
    <View
      accessible
      style={[styles.row, { backgroundColor: code[background] }]}
    >
      <AppText monospace variant="footnote" color="secondary">
        {`${lineNumber}${NO_BREAK_SPACE}${marker}`}
      </AppText>
      <AppText
        monospace
        variant="footnote"
        color={isAnnotation ? 'secondary' : 'text'}
        style={styles.text}
      >
        {line.kind === 'noNewline' ? t('files.noFinalNewline') : text}
        {line.text.length > MAX_LINE_LENGTH && '…'}
      </AppText>
    </View>
  );
}

/** A virtualized unified diff that fills its parent. Long lines wrap. */
export function DiffView({ lines }: { lines: readonly DiffLine[] }) {
  const { t } = useTranslation();
  const { code } = useTheme();
  const digitCount = useMemo(
    () =>
      String(
        lines.reduce((max, line) => Math.max(max, line.lineNumber ?? 0), 0),
      ).length,
    [lines],
  );
  return (
    <View
      role="region"
      aria-label={t('files.differences')}
      style={[styles.container, { backgroundColor: code.background }]}
    >
      <FlashList
        data={lines}
        tabIndex={0}
        nestedScrollEnabled
        renderItem={({ item }) => (
          <DiffRow line={item} digitCount={digitCount} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
  },
  text: { flex: 1, minWidth: 0 },
});
