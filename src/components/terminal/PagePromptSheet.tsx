import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { AppText, Sheet, SheetButtons, useCopyText } from '../ui';
import type { PagePrompt } from './useTerminalPage';

const MAX_PREVIEW_LENGTH = 1000;

interface Props {
  prompt: PagePrompt;
  onPaste(text: string): void;
  onOpenUrl(url: string): void;
  onClose(): void;
}

function TextPreview({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.preview, { backgroundColor: colors.field }]}>
      <AppText monospace variant="footnote" numberOfLines={8}>
        {text.slice(0, MAX_PREVIEW_LENGTH).replace(/\r/g, '\n').trimEnd()}
      </AppText>
    </View>
  );
}

/** Shows what would run or open first. A link's text can differ from its address. */
export function PagePromptSheet({
  prompt,
  onPaste,
  onOpenUrl,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  function closeWith(action: (text: string) => void, text: string): void {
    onClose();
    action(text);
  }

  if (prompt.type === 'openLink') {
    return (
      <Sheet
        title={t('terminal.link.title')}
        onDismiss={onClose}
        footer={
          <SheetButtons
            cancelLabel={t('terminal.link.copy')}
            confirmLabel={t('terminal.link.open')}
            onCancel={() => closeWith(copyText, prompt.url)}
            onConfirm={() => closeWith(onOpenUrl, prompt.url)}
          />
        }
      >
        <TextPreview text={prompt.url} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('terminal.paste.title', { count: prompt.lineCount })}
      message={t('terminal.paste.message')}
      onDismiss={onClose}
      footer={
        <SheetButtons
          confirmLabel={t('terminal.paste.action')}
          onCancel={onClose}
          onConfirm={() => closeWith(onPaste, prompt.text)}
        />
      }
    >
      <TextPreview text={prompt.text} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.md, borderRadius: radii.md },
});
