import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StatementResult } from '../../platform/remote/database';
import { AppText, IconButton, Sheet, useCopyText } from '../ui';
import { CellText } from './CellText';

interface Props {
  result: StatementResult;
  rowIndex: number;
  onDismiss(): void;
}

/** One row's values in full. */
export function RowSheet({ result, rowIndex, onDismiss }: Props) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Sheet
      title={t('databases.row', { number: rowIndex + 1 })}
      onDismiss={onDismiss}
    >
      {result.rows[rowIndex]?.map((cell, index) => (
        <View key={index} style={styles.field}>
          <View style={styles.texts}>
            <AppText bold variant="footnote" color="secondary">
              {result.columns[index]}
            </AppText>
            <CellText selectable cell={cell} />
          </View>
          {!!cell && (
            <IconButton
              icon={Copy}
              iconSize={18}
              color="secondary"
              label={t('databases.copyValue', { name: result.columns[index] })}
              onPress={() => copyText(cell)}
            />
          )}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row' },
  texts: { flex: 1 },
});
