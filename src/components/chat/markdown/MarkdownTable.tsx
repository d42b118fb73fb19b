import type { Tokens } from 'marked';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { spacing, useTheme } from '../../../theme';
import { AppText } from '../../ui';
import { InlineTokens } from './InlineTokens';

const CHARACTER_WIDTH = 9;
const MAX_COLUMN_CHARACTERS = 26;

export function MarkdownTable({ token }: { token: Tokens.Table }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const rows = [token.header, ...token.rows];
  const columnWidths = token.header.map((_cell, columnIndex) => {
    const characterCount = Math.max(
      ...rows.map(cells => cells[columnIndex]?.text.length ?? 0),
    );
    return (
      Math.min(characterCount, MAX_COLUMN_CHARACTERS) *
        CHARACTER_WIDTH *
        fontScale +
      spacing.xxl
    );
  });
  return (
    <ScrollView horizontal>
      <View role="table">
        {rows.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[styles.row, { borderColor: colors.hairline }]}
          >
            {cells.map((cell, columnIndex) => (
              <AppText
                key={columnIndex}
                role={cell.header ? 'columnheader' : 'cell'}
                selectable
                bold={cell.header}
                variant="footnote"
                style={[
                  styles.cell,
                  {
                    width: columnWidths[columnIndex],
                    textAlign: cell.align ?? undefined,
                  },
                ]}
              >
                <InlineTokens tokens={cell.tokens} />
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  cell: { padding: spacing.sm },
});
