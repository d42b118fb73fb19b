import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  MONOSPACE_FONT,
  radii,
  spacing,
  typeScale,
  useTheme,
} from '../../theme';
import { useTabIndex } from './InertView';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  icon?: LucideIcon;
  monospace?: boolean;
  isInvalid?: boolean;
  /** Controls at the end of the box. */
  actions?: ReactNode;
}

/** A text input without a visible label. Autocorrection is off, because most input is code or names. */
export function InputBox({
  label,
  icon: Icon,
  monospace,
  isInvalid,
  actions,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.field;

  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.field,
          borderColor: isInvalid ? colors.danger : validBorderColor,
        },
      ]}
    >
      {Icon && (
        <View style={styles.icon}>
          <Icon size={18} color={colors.secondary} />
        </View>
      )}
      <TextInput
        aria-label={label}
        tabIndex={useTabIndex()}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          monospace && styles.monospace,
          { color: colors.text },
          style,
        ]}
      />
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
  },
  icon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: typeScale.body,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  monospace: { fontFamily: MONOSPACE_FONT },
});
