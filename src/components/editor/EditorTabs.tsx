import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import {
  hasUnsavedText,
  type EditorTab,
} from '../../services/editor/tabSchema';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { getBaseName, splitPath } from '../../utils/remotePath';
import { AppText, IconButton, StatusDot, Touchable } from '../ui';

interface Props {
  tabs: EditorTab[];
  activeTabId: string;
  onCloseActiveTab(): void;
}

/** Files with the same name are told apart by their directory, or else by their host. */
function getTabLabel(
  tab: EditorTab,
  tabs: EditorTab[],
  hostName: string | undefined,
): string {
  const name = getBaseName(tab.path);
  const namesakes = tabs.filter(
    other => other !== tab && getBaseName(other.path) === name,
  );
  if (namesakes.some(other => other.hostId === tab.hostId)) {
    return splitPath(tab.path).slice(-2).join('/');
  }
  return namesakes.length > 0 && hostName ? `${hostName}: ${name}` : name;
}

export function EditorTabs({ tabs, activeTabId, onCloseActiveTab }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { editor, hosts } = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const activeOffset = offsets[activeTabId] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, activeOffset - 2 * MIN_TOUCH_SIZE),
    });
  }, [activeOffset]);

  return (
    <View style={[styles.bar, { borderColor: colors.hairline }]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <View
          role="tablist"
          aria-label={t('editor.openFiles')}
          style={styles.tabs}
        >
          {tabs.map(tab => {
            const isActive = tab.id === activeTabId;
            const label = getTabLabel(
              tab,
              tabs,
              hosts.getHost(tab.hostId)?.name,
            );
            const status = hasUnsavedText(tab)
              ? t('editor.unsaved')
              : undefined;
            return (
              <Touchable
                key={tab.id}
                role="tab"
                aria-label={label}
                aria-selected={isActive}
                accessibilityHint={status}
                onPress={() => editor.selectTab(tab.id)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setOffsets(previous => ({ ...previous, [tab.id]: layout.x }))
                }
                style={[
                  styles.tab,
                  { borderColor: isActive ? colors.accent : colors.page },
                ]}
              >
                <AppText
                  bold
                  variant="footnote"
                  color={isActive ? 'text' : 'secondary'}
                  numberOfLines={1}
                  ellipsizeMode="middle"
                  style={styles.label}
                >
                  {label}
                </AppText>
                {status && <StatusDot tone="warning" label={status} />}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      <IconButton
        icon={X}
        iconSize={18}
        color="secondary"
        label={t('editor.closeTab')}
        onPress={() => onCloseActiveTab()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 2,
  },
  label: { maxWidth: 160 },
});
