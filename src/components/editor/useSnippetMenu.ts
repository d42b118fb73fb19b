import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import SquareCode from 'lucide-react-native/icons/square-code';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import {
  sortSnippets,
  summarizeSnippet,
} from '../../services/snippets/createSnippetService';
import { useDialogs } from '../ui';
import type { EditorPageControls } from './useEditorPage';

export interface SnippetNavigation {
  onAddSnippet(): void;
  onManageSnippets(): void;
}

export function useSnippetMenu(
  page: EditorPageControls,
  { onAddSnippet, onManageSnippets }: SnippetNavigation,
) {
  const { t } = useTranslation();
  const { snippets } = useServices();
  const { chooseOption } = useDialogs();

  return async () => {
    const insertOptions = sortSnippets(
      snippets.collection.listRecords(),
      page.languageName,
    ).map(snippet => ({
      label: snippet.name,
      description: summarizeSnippet(snippet),
      icon: SquareCode,
      value() {
        page.postMessage({ type: 'insert', text: snippet.body });
        page.focusPage();
      },
    }));
    const isEmpty = insertOptions.length === 0;
    const runAction = await chooseOption<() => void>({
      title: t('editor.snippets.title'),
      message: isEmpty ? t('editor.snippets.emptyMessage') : undefined,
      options: [
        isEmpty
          ? { label: t('editor.snippets.add'), icon: Plus, value: onAddSnippet }
          : {
              label: t('editor.snippets.manage'),
              icon: Settings2,
              value: onManageSnippets,
            },
        ...insertOptions,
      ],
    });
    runAction?.();
  };
}
