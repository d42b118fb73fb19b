import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { Cell, StatementResult } from '../../platform/remote/database';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { AppText, Touchable } from '../ui';
import { CellText } from './CellText';
import { RowSheet } from './RowSheet';

/** Of the monospaced font at the footnote size, rounded up. */
const CHARACTER_WIDTH = 8;
/** Fits a UUID. The row's sheet shows longer values. */
const MAX_COLUMN_CHARACTERS = 36;

/** CJK characters are twice as wide. */
function countDisplayColumns(cell: Cell | undefined): number {
  const text = (cell ?? 'NULL').slice(0, MAX_COLUMN_CHARACTERS);
  return text.replace(/[\u2e80-\ud7a3]/g, '..').length;
}

function measureColumns({ columns, rows }: StatementResult, fontScale: number) {
  return columns.map((name, index) => {
    const cells = [name, ...rows.map(row => row[index])];
    const characterCount = Math.max(...cells.map(countDisplayColumns));
    return { width: characterCount * CHARACTER_WIDTH * fontScale };
  });
}

export function ResultGrid({ result }: { result: StatementResult }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [openRowIndex, setOpenRowIndex] = useState<number | null>(null);
  const columnStyles = useMemo(
    () => measureColumns(result, fontScale),
    [result, fontScale],
  );
  const rowStyle = [styles.row, { borderColor: colors.hairline }];

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('databases.rows')}
      style={[styles.fill, { backgroundColor: colors.card }]}
      contentContainerStyle={styles.table}
    >
      <View style={styles.table}>
        <View style={rowStyle}>
          {result.columns.map((name, index) => (
            <AppText
              key={index}
              bold
              monospace
              variant="footnote"
              color="secondary"
              numberOfLines={1}
              style={columnStyles[index]}
            >
              {name}
            </AppText>
          ))}
        </View>
        <FlashList
          data={result.rows}
          renderItem={({ item: row, index: rowIndex }) => (
            <Touchable
              onPress={() => setOpenRowIndex(rowIndex)}
              style={rowStyle}
            >
              {row.map((cell, index) => (
                <CellText
                  key={index}
                  cell={cell && cell.slice(0, 2 * MAX_COLUMN_CHARACTERS)}
                  numberOfLines={1}
                  style={columnStyles[index]}
                />
              ))}
            </Touchable>
          )}
        />
      </View>
      {openRowIndex !== null && (
        <RowSheet
          result={result}
          rowIndex={openRowIndex}
          onDismiss={() => setOpenRowIndex(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  table: { flexGrow: 1 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
