import { StyleSheet, type TextProps } from 'react-native';
import type { Cell } from '../../platform/remote/database';
import { AppText } from '../ui';

/** SQL NULL is set apart from the text "NULL" and from an empty string. */
export function CellText({
  cell,
  style,
  ...textProps
}: TextProps & { cell: Cell }) {
  return (
    <AppText
      {...textProps}
      monospace
      variant="footnote"
      color={cell === null ? 'warning' : 'text'}
      style={[style, cell === null && styles.nullValue]}
    >
      {cell ?? 'NULL'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  nullValue: { fontStyle: 'italic' },
});
