import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Button } from '../Button';

interface Props {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The Cancel and confirm pair for a sheet's footer. */
export function SheetButtons({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  isBusy,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => onCancel()}
        style={styles.button}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        disabled={isConfirmDisabled}
        isBusy={isBusy}
        onPress={() => onConfirm()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
