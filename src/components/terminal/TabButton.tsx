import Activity from 'lucide-react-native/icons/activity';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabStatus, TerminalTab } from '../../terminal/types';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { AppText, StatusDot, Touchable, type Tone } from '../ui';
import { useTabName } from './useTabName';

const STATE_TONES: Record<TabStatus['state'], Tone> = {
  detached: 'neutral',
  connecting: 'warning',
  connected: 'success',
  reconnecting: 'warning',
  failed: 'danger',
  ended: 'neutral',
};

interface Props {
  tab: TerminalTab;
  isActive: boolean;
  onPress(): void;
  onMeasure(width: number): void;
}

export function TabButton({ tab, isActive, onPress, onMeasure }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name, baseName, suffix } = useTabName(tab);
  const { state } = tab.status;
  const isMarked = tab.hasNewOutput && state === 'connected';
  const statusLabel = t(
    isMarked ? 'terminal.tabs.newOutput' : `terminal.states.${state}`,
  );
  const inactiveColor = isMarked ? 'accent' : 'secondary';
  const textProps = {
    bold: true,
    variant: 'footnote',
    color: isActive ? 'text' : inactiveColor,
    maxFontSizeMultiplier: 1.4,
  } as const;

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isActive}
      accessibilityValue={{ text: statusLabel }}
      onPress={() => onPress()}
      onLayout={event => onMeasure(event.nativeEvent.layout.width)}
      style={styles.target}
    >
      <View
        style={[styles.pill, isActive && { backgroundColor: colors.control }]}
      >
        <View style={styles.status}>
          {isMarked ? (
            <View role="img" aria-label={statusLabel}>
              <Activity size={14} strokeWidth={3} color={colors.accent} />
            </View>
          ) : (
            <StatusDot tone={STATE_TONES[state]} label={statusLabel} />
          )}
        </View>
        <AppText {...textProps} numberOfLines={1} style={styles.name}>
          {baseName}
        </AppText>
        {suffix !== '' && <AppText {...textProps}>{suffix}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
  status: { width: 14, alignItems: 'center' },
  name: { maxWidth: 104 },
});
