import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import type { Option } from './overlay/OptionSheet';
import { useDialogs } from './overlay/useDialogs';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  /** Shown when no option has `value`. */
  placeholder?: string;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  label,
  hint,
  error,
  options,
  value,
  placeholder,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();
  const { chooseOption } = useDialogs();
  const selectedLabel = options.find(option => option.value === value)?.label;

  async function openOptions() {
    const chosenValue = await chooseOption({
      title: label,
      options,
      selectedValue: value,
    });
    if (chosenValue !== undefined) {
      onChange(chosenValue);
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        accessibilityHint={selectedLabel ?? placeholder}
        onPress={openOptions}
        style={[
          styles.box,
          {
            backgroundColor: colors.field,
            borderColor: error ? colors.danger : colors.field,
          },
        ]}
      >
        <AppText
          numberOfLines={1}
          color={selectedLabel ? 'text' : 'secondary'}
          style={styles.value}
        >
          {selectedLabel ?? placeholder}
        </AppText>
        <ChevronsUpDown size={16} color={colors.secondary} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
