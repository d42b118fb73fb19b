import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText aria-hidden bold variant="footnote" color="secondary">
        {label}
      </AppText>
      {children}
      {!!error && (
        <AppText role="alert" variant="footnote" color="danger">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="footnote" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
