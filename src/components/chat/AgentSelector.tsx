import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AGENT_IDS } from '../../agents/agentIds';
import { AGENTS } from '../../agents/agents';
import { useHostAgents, useHostSetup } from '../../hooks/useAgents';
import { useServices } from '../../hooks/useServices';
import type { Host } from '../../services/hosts/hostSchema';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { SESSION_ICONS } from '../sessions/sessionAppearance';
import { AppText, Touchable, useDialogs } from '../ui';
import { describeCli } from './setup/describeCli';

export function AgentSelector({ host }: { host: Host }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { agents } = useServices();
  const { chooseOption, showError } = useDialogs();
  const selectedAgent = useHostAgents(host.id)?.currentChat?.agent;
  const clis = useHostSetup(host.id)?.clis;
  const title = selectedAgent
    ? AGENTS[selectedAgent].name
    : t('chat.chooseAgent');

  async function chooseAgent() {
    const agent = await chooseOption({
      title: t('chat.chooseAgent'),
      selectedValue: selectedAgent ?? null,
      options: AGENT_IDS.map(value => ({
        value,
        label: AGENTS[value].name,
        description: clis
          ? describeCli(t, clis[value])
          : AGENTS[value].providerName,
        icon: SESSION_ICONS.agent,
      })),
    });
    if (agent) {
      await agents.selectAgent(host.id, agent);
    }
  }

  return (
    <Touchable
      aria-label={t('chat.chooseAgent')}
      accessibilityHint={`${title}, ${host.name}`}
      onPress={() => chooseAgent().catch(showError)}
      style={styles.selector}
    >
      <View style={styles.titleRow}>
        <AppText
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <ChevronDown size={16} color={colors.secondary} />
      </View>
      <AppText
        variant="footnote"
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {host.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selector: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
