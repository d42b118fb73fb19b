import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { hasUnsavedText } from '../../services/editor/tabSchema';
import type { OpenFile } from '../../services/editor/OpenFile';
import type { Encoding } from '../../services/editor/textCodec';
import { AppError } from '../../utils/errors';
import { getBaseName } from '../../utils/remotePath';
import { useCopyText, useDialogs } from '../ui';
import type { EditorPageControls } from './useEditorPage';
import { useEncodingChoice } from './useEncodingChoice';

/** Accepts "120", and "120:8" as compilers print it. */
function parseLineNumber(text: string): number {
  const line = Number(
    /^:?(\d+)(:\d*)?$/.exec(text.normalize('NFKC').trim())?.[1],
  );
  if (!line) {
    throw new AppError('lineNumberInvalid', 'text is not a positive integer');
  }
  return line;
}

export function useTabActions(file: OpenFile, page: EditorPageControls) {
  const { t } = useTranslation();
  const { editor } = useServices();
  const { chooseOption, confirmAction, promptText, showError } = useDialogs();
  const chooseEncoding = useEncodingChoice();
  const copyText = useCopyText();
  const name = getBaseName(file.tab.path);

  const exportText = () => editor.exportText(file.tab.id).catch(showError);

  const confirmDiscard = async () =>
    !hasUnsavedText(file.tab) ||
    confirmAction({
      title: t('editor.discardTitle', { name }),
      message: t(
        file.tab.hasRecoveryCopy
          ? 'editor.recovery.notice'
          : 'editor.discardMessage',
      ),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });

  async function closeTab(): Promise<void> {
    if (await confirmDiscard()) {
      await editor.closeTab(file.tab.id).catch(showError);
    }
  }

  async function reloadFile(encoding: Encoding | undefined): Promise<void> {
    if (encoding && (await confirmDiscard())) {
      await file.reload(encoding);
    }
  }

  async function goToLine(): Promise<void> {
    const line = await promptText({
      title: t('editor.goToLine'),
      label: t('editor.lineNumber'),
      inputMode: 'numeric',
      confirmLabel: t('files.go'),
      onSubmit: async text => parseLineNumber(text),
    });
    if (line) {
      page.postMessage({ type: 'goToLine', line });
      page.focusPage();
    }
  }

  async function showMenu(): Promise<void> {
    const { encoding } = file.tab;
    const { shouldWrapLines } = editor.store.getState();
    const runAction = await chooseOption<() => unknown>({
      title: name,
      message: file.tab.path,
      options: [
        { label: t('editor.goToLine'), icon: Hash, value: goToLine },
        {
          label: t(shouldWrapLines ? 'editor.unwrapLines' : 'editor.wrapLines'),
          icon: TextWrap,
          value: editor.toggleLineWrapping,
        },
        {
          label: t('editor.copyAll'),
          icon: Copy,
          value: () => copyText(file.requireContent().document.getFileText()),
        },
        { label: t('editor.export'), icon: Download, value: exportText },
        {
          label: t('editor.reload'),
          icon: RefreshCw,
          value: () => reloadFile(encoding),
        },
        {
          label: t('editor.reopenWithEncoding'),
          description: encoding,
          icon: Languages,
          value: () => chooseEncoding(encoding).then(reloadFile),
        },
      ],
    });
    runAction?.();
  }

  return { closeTab, exportText, goToLine, showMenu };
}
