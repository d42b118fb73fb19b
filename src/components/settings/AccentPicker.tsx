import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { parseAccent } from '../../services/settings/parseAccent';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { createTheme } from '../../theme/createTheme';
import { Row, Touchable, useDialogs } from '../ui';

const PRESETS = [
  { name: 'green', accent: null },
  { name: 'blue', accent: '#0A84FF' },
  { name: 'purple', accent: '#BF5AF2' },
  { name: 'pink', accent: '#FF4F8B' },
  { name: 'orange', accent: '#FF7A2F' },
  { name: 'teal', accent: '#2CC7D4' },
] as const;

export function AccentPicker() {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { settings } = useServices();
  const { promptText, showError } = useDialogs();
  const currentAccent = useSetting('accent');
  const currentPreset = PRESETS.find(preset => preset.accent === currentAccent);
  const swatches = useMemo(
    () =>
      PRESETS.map(preset => ({
        ...preset,
        colors: createTheme(scheme, preset.accent).colors,
      })),
    [scheme],
  );

  function promptCustomAccent() {
    return promptText({
      title: t('settings.customAccent'),
      message: t('settings.customAccentMessage'),
      label: t('settings.hexColor'),
      initialValue: currentAccent ?? '',
      placeholder: '#0A84FF',
      monospace: true,
      confirmLabel: t('common.save'),
      onSubmit: async text =>
        settings.updateSyncedSettings({ accent: parseAccent(text) }),
    });
  }

  return (
    <View>
      <Row
        showChevron
        icon={Palette}
        label={t('settings.accent')}
        value={
          currentPreset
            ? t(`settings.accents.${currentPreset.name}`)
            : (currentAccent ?? undefined)
        }
        onPress={promptCustomAccent}
      />
      <View
        role="radiogroup"
        aria-label={t('settings.accent')}
        style={styles.swatches}
      >
        {swatches.map(({ name, accent, colors }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`settings.accents.${name}`)}
            aria-checked={accent === currentAccent}
            onPress={() =>
              settings.updateSyncedSettings({ accent }).catch(showError)
            }
            style={styles.target}
          >
            <View
              style={[styles.swatch, { backgroundColor: colors.accentFill }]}
            >
              {accent === currentAccent && (
                <Check size={18} strokeWidth={3} color={colors.onAccent} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: spacing.xs,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
