import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';
import { IconButton, useDialogs } from '../ui';
import { useSavedFontSize } from './fontSize';
import { useCloseTab } from './useCloseTab';
import { useTabName } from './useTabName';

const FONT_SIZE_STEP = 2;

interface Props {
  tab: TerminalTab;
  onFind(): void;
}

export function TabActions({ tab, onFind }: Props) {
  const { t } = useTranslation();
  const { terminal } = useServices();
  const { chooseOption } = useDialogs();
  const { savedSize, saveSize } = useSavedFontSize();
  const { name } = useTabName(tab);
  const closeTab = useCloseTab();

  async function openMenu(): Promise<void> {
    const runAction = await chooseOption<() => unknown>({
      title: name,
      options: [
        { label: t('terminal.find.open'), icon: Search, value: onFind },
        {
          label: t('terminal.menu.largerText'),
          icon: AArrowUp,
          value: () => saveSize(savedSize + FONT_SIZE_STEP),
        },
        {
          label: t('terminal.menu.smallerText'),
          icon: AArrowDown,
          value: () => saveSize(savedSize - FONT_SIZE_STEP),
        },
        {
          label: t('terminal.tabs.close'),
          icon: X,
          isDestructive: true,
          value: () => closeTab(tab.id),
        },
      ],
    });
    runAction?.();
  }

  return (
    <>
      <IconButton
        icon={Plus}
        label={t('terminal.tabs.open')}
        onPress={() => terminal.openTab({ hostId: tab.hostId })}
      />
      <IconButton
        icon={Ellipsis}
        label={t('terminal.menu.open')}
        onPress={openMenu}
      />
    </>
  );
}
