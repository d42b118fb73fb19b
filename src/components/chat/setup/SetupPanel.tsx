import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { AgentId } from '../../../agents/agentIds';
import { AGENTS } from '../../../agents/agents';
import type { CliStatus } from '../../../agents/types';
import { useAgentsWithApiKey, useHostSetup } from '../../../hooks/useAgents';
import { useServices } from '../../../hooks/useServices';
import { translateError } from '../../../i18n/translateError';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from '../../../theme';
import { DetailBox } from '../../connections/DetailBox';
import { AppText, Banner, Button, Section, useDialogs } from '../../ui';
import { formatSetupTag, showCommandTab } from '../commandTabs';
import { describeCredentials, describeInstallation } from './describeCli';
import { PendingCheck } from './PendingCheck';
import { useApiKeyPrompt } from './useApiKeyPrompt';

interface Props {
  hostId: string;
  agent: AgentId;
  onOpenTerminal(): void;
}

type StepProps = Props & { cli: CliStatus };

function StepStatus({ isDone, label }: { isDone: boolean; label: string }) {
  const { colors } = useTheme();
  const Icon = isDone ? CircleCheck : CircleDashed;
  return (
    <View style={styles.status}>
      <Icon size={20} color={isDone ? colors.success : colors.secondary} />
      <AppText bold style={styles.fill}>
        {label}
      </AppText>
    </View>
  );
}

function InstallStep({ hostId, agent, cli, onOpenTerminal }: StepProps) {
  const { t } = useTranslation();
  const { agents, terminal } = useServices();
  const { name, installCommandLine } = AGENTS[agent];
  const isInstalled = cli.version !== null;
  const title = isInstalled
    ? t('chat.setup.update', { name })
    : t('chat.setup.install', { name });

  function installCli(): void {
    showCommandTab(terminal, {
      hostId,
      title,
      command: agents.setup.buildInstallCommand(hostId, agent),
      tag: formatSetupTag({ step: 'install', agent }),
    });
    onOpenTerminal();
  }

  return (
    <Section padded title={t('chat.setup.installSection')}>
      <StepStatus isDone={isInstalled} label={describeInstallation(t, cli)} />
      {!!cli.startupError && (
        <DetailBox tone="danger" label={name}>
          {cli.startupError}
        </DetailBox>
      )}
      <DetailBox label={t('chat.setup.installCommand')}>
        {installCommandLine}
      </DetailBox>
      <Button
        variant={isInstalled ? 'secondary' : 'primary'}
        label={title}
        onPress={installCli}
      />
    </Section>
  );
}

function SignInStep({ hostId, agent, cli, onOpenTerminal }: StepProps) {
  const { t } = useTranslation();
  const { agents, terminal } = useServices();
  const { showError } = useDialogs();
  const promptForApiKey = useApiKeyPrompt();
  const hasSavedKey = useAgentsWithApiKey().includes(agent);
  const { name, providerName } = AGENTS[agent];
  const isInstalled = cli.version !== null;
  const setUsesApiKey = (isUsed: boolean) =>
    agents.setup.setUsesApiKey(hostId, agent, isUsed);

  function startSignIn(): void {
    showCommandTab(terminal, {
      hostId,
      title: t('chat.setup.signInTab', { name }),
      command: agents.setup.buildSignInCommand(hostId, agent),
      tag: formatSetupTag({ step: 'signIn', agent }),
    });
    onOpenTerminal();
  }

  async function chooseApiKey(): Promise<void> {
    // A key that is already in use can only be replaced.
    const needsKey = !hasSavedKey || cli.usesApiKey;
    if (!needsKey || (await promptForApiKey(agent))) {
      await setUsesApiKey(true);
    }
  }

  const chooseKeyLabel = hasSavedKey
    ? t('chat.setup.useSavedKey')
    : t('chat.setup.useApiKey');
  return (
    <Section
      padded
      title={t('chat.setup.signInSection')}
      footer={t('chat.setup.plansAreSeparate')}
    >
      <StepStatus
        isDone={cli.isSignedIn || cli.usesApiKey}
        label={describeCredentials(t, cli)}
      />
      {cli.isSignedIn && cli.usesApiKey ? (
        <Button
          variant="secondary"
          label={t('chat.setup.useAccount')}
          onPress={() => setUsesApiKey(false).catch(showError)}
        />
      ) : (
        <Button
          variant={isInstalled && !cli.isReady ? 'primary' : 'secondary'}
          label={t('chat.setup.signIn', { provider: providerName })}
          disabled={!isInstalled}
          onPress={startSignIn}
        />
      )}
      <Button
        variant="secondary"
        label={cli.usesApiKey ? t('chat.setup.replaceKey') : chooseKeyLabel}
        onPress={() => chooseApiKey().catch(showError)}
      />
    </Section>
  );
}

/** Installs one agent's CLI on a host and gives it credentials. */
export function SetupPanel({
  children,
  ...props
}: Props & { children?: ReactNode }) {
  const { hostId, agent } = props;
  const { t } = useTranslation();
  const { setup } = useServices().agents;
  const hostSetup = useHostSetup(hostId);
  const cli = hostSetup?.clis?.[agent];
  const { name } = AGENTS[agent];
  if (!cli) {
    return <PendingCheck hostId={hostId} />;
  }
  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.content}>
      <AppText role="heading" variant="title">
        {cli.isReady
          ? t('chat.setup.readyHeading', { name })
          : t('chat.setup.heading', { name })}
      </AppText>
      {children}
      <InstallStep {...props} cli={cli} />
      <SignInStep {...props} cli={cli} />
      {hostSetup.error && (
        <Banner
          rounded
          tone="danger"
          message={translateError(t, hostSetup.error)}
        />
      )}
      <Button
        variant="plain"
        label={t('chat.setup.checkAgain')}
        isBusy={hostSetup.isChecking}
        onPress={() => setup.checkHost(hostId)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
