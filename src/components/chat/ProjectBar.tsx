import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Eye from 'lucide-react-native/icons/eye';
import Folder from 'lucide-react-native/icons/folder';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AGENT_MODES } from '../../agents/agentIds';
import { useHostAgents } from '../../hooks/useAgents';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { AppText, Touchable, useDialogs } from '../ui';

const MODE_ICONS = { projectWrite: ShieldCheck, readOnly: Eye };

interface SelectorPillProps {
  label: string;
  value: string;
  icon: LucideIcon;
  style?: ViewStyle;
  onPress(): void;
}

function SelectorPill({
  label,
  value,
  icon: Icon,
  style,
  onPress,
}: SelectorPillProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={value}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, { backgroundColor: colors.field }]}>
        <Icon size={15} color={colors.accent} />
        <AppText
          bold
          variant="footnote"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.shrinking}
        >
          {value}
        </AppText>
        <ChevronDown size={14} color={colors.secondary} />
      </View>
    </Touchable>
  );
}

interface Props {
  hostId: string;
  /** `null` for the home directory. */
  directoryName: string | null;
  hasModes: boolean;
  onChooseDirectory(): void;
}

/** The header's second row: where the agent works, and what it may change there. */
export function ProjectBar({
  hostId,
  directoryName,
  hasModes,
  onChooseDirectory,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { agents } = useServices();
  const { chooseOption, showError } = useDialogs();
  const mode = useHostAgents(hostId)?.mode;

  async function chooseMode() {
    const newMode = await chooseOption({
      title: t('chat.chooseMode'),
      message: t('chat.modeApplies'),
      selectedValue: mode,
      options: AGENT_MODES.map(value => ({
        value,
        label: t(`chat.modes.${value}`),
        description:
          value === 'projectWrite' && directoryName === null
            ? t('chat.modeDescriptions.homeWrite')
            : t(`chat.modeDescriptions.${value}`),
        icon: MODE_ICONS[value],
      })),
    });
    if (newMode) {
      await agents.setMode(hostId, newMode);
    }
  }

  return (
    <View style={[styles.bar, { borderColor: colors.hairline }]}>
      <SelectorPill
        label={t('chat.projectDirectory')}
        value={directoryName ?? t('chat.homeDirectory')}
        icon={Folder}
        style={styles.shrinking}
        onPress={onChooseDirectory}
      />
      {hasModes && mode && (
        <SelectorPill
          label={t('chat.chooseMode')}
          value={t(`chat.modes.${mode}`)}
          icon={MODE_ICONS[mode]}
          onPress={() => chooseMode().catch(showError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 30,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  shrinking: { flexShrink: 1 },
});
