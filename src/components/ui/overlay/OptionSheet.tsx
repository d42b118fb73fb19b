import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../../theme';
import { normalizeSearchText } from '../../../utils/normalizeSearchText';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { SearchField } from '../SearchField';
import { Sheet } from './Sheet';

/** The sheet is not virtualized, so a longer list gets a search field. */
const MAX_VISIBLE_OPTIONS = 40;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

export interface OptionRequest<Value> {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  /** With a value, the options are radio buttons. Without one, they are a menu of buttons. */
  selectedValue?: Value;
}

export function OptionSheet<Value>({
  title,
  message,
  options,
  selectedValue,
  onClose,
}: OptionRequest<Value> & { onClose(value: Value | undefined): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const isMenu = selectedValue === undefined;
  const searchTerm = normalizeSearchText(query.trim());
  const matches = options.filter(option =>
    normalizeSearchText(`${option.label} ${option.description ?? ''}`).includes(
      searchTerm,
    ),
  );
  const visibleOptions = matches.slice(0, MAX_VISIBLE_OPTIONS);

  return (
    <Sheet
      edgeToEdge
      title={title}
      message={message}
      onDismiss={() => onClose(undefined)}
    >
      {options.length > MAX_VISIBLE_OPTIONS && (
        <View style={styles.search}>
          <SearchField
            label={t('common.search')}
            value={query}
            onChangeText={setQuery}
          />
          <AppText variant="footnote" color="secondary">
            {t('common.showingOptions', {
              visible: visibleOptions.length,
              total: options.length,
            })}
          </AppText>
        </View>
      )}
      {visibleOptions.map((option, index) => (
        <Row
          key={index}
          role={isMenu ? 'button' : 'radio'}
          aria-checked={isMenu ? undefined : option.value === selectedValue}
          label={option.label}
          description={option.description}
          icon={option.icon}
          tone={option.isDestructive ? 'danger' : 'accent'}
          accessory={
            option.value === selectedValue && (
              <Check size={20} color={colors.accent} />
            )
          }
          onPress={() => onClose(option.value)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
