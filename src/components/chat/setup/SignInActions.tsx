import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  extractSignInPrompt,
  type SignInPrompt,
} from '../../../agents/setup/extractSignInPrompt';
import { useServices } from '../../../hooks/useServices';
import type { TerminalTab } from '../../../terminal/types';
import { radii, spacing, useTheme } from '../../../theme';
import { AppError } from '../../../utils/errors';
import { AppText, Button, IconButton, useCopyText, useDialogs } from '../../ui';

/** Several screens of output. It bounds the text that is searched for each new chunk. */
const MAX_OUTPUT_LENGTH = 20_000;
/** Claude Code's `CODE#STATE`. After a sign-in page, other clipboard text is often a password. */
const PASTED_CODE_PATTERN = /^[\w-]{8,}#[\w-]{8,}$/;

function useSignInPrompt(tabId: string): SignInPrompt {
  const { terminal } = useServices();
  const [prompt, setPrompt] = useState<SignInPrompt>({ url: null, code: null });
  useEffect(() => {
    let output = '';
    return terminal.subscribeToOutput(tabId, text => {
      output = (output + text).slice(-MAX_OUTPUT_LENGTH);
      const { url, code } = extractSignInPrompt(output);
      setPrompt(previous => ({
        url: url ?? previous.url,
        code: code ?? previous.code,
      }));
    });
  }, [terminal, tabId]);
  return prompt;
}

interface Props {
  tab: TerminalTab;
  /** The CLI waits for a code from the sign-in page. Otherwise it shows a code for that page. */
  takesPastedCode: boolean;
  onOpenUrl(url: string): void;
}

/** Buttons for the URL and the code of a sign-in that runs in `tab`. */
export function SignInActions({ tab, takesPastedCode, onOpenUrl }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { terminal, platform } = useServices();
  const { showError } = useDialogs();
  const copyText = useCopyText();
  const { url, code } = useSignInPrompt(tab.id);
  if (!url) {
    return null;
  }

  async function pasteCode(): Promise<void> {
    const text = (await platform.clipboard.readText()).trim();
    if (!PASTED_CODE_PATTERN.test(text)) {
      throw new AppError(
        'signInCodeInvalid',
        'The clipboard text is not in the form CODE#STATE',
      );
    }
    terminal.sendText(tab.id, `${text}\r`);
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.card }]}>
      <AppText variant="footnote" color="secondary">
        {t('chat.signIn.hint')}
      </AppText>
      <View style={styles.row}>
        <Button
          compact
          label={t('chat.signIn.openPage')}
          onPress={() => onOpenUrl(url)}
          style={styles.openButton}
        />
        <IconButton
          icon={ExternalLink}
          iconSize={18}
          label={t('common.browser.openExternally')}
          onPress={() =>
            platform.device.openSystemBrowser(url).catch(showError)
          }
          style={[styles.externalButton, { backgroundColor: colors.control }]}
        />
      </View>
      {takesPastedCode && (
        <Button
          compact
          variant="secondary"
          icon={ClipboardPaste}
          label={t('chat.signIn.pasteCode')}
          disabled={tab.status.state !== 'connected'}
          onPress={() => pasteCode().catch(showError)}
        />
      )}
      {!takesPastedCode && code !== null && (
        <Button
          compact
          variant="secondary"
          icon={Copy}
          label={t('chat.signIn.copyCode', { code })}
          onPress={() => copyText(code)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  openButton: { flex: 1 },
  externalButton: { borderRadius: radii.md },
});
