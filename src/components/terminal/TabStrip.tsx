import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';
import { TabButton } from './TabButton';

/** Leaves the previous tab in view. */
const SCROLL_MARGIN = 60;

interface Props {
  tabs: TerminalTab[];
  activeTabId: string;
}

export function TabStrip({ tabs, activeTabId }: Props) {
  const { t } = useTranslation();
  const { terminal } = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const [tabWidths, setTabWidths] = useState<Record<string, number>>({});
  const activeIndex = tabs.findIndex(tab => tab.id === activeTabId);
  const activeOffset = tabs
    .slice(0, activeIndex)
    .reduce((offset, tab) => offset + (tabWidths[tab.id] ?? 0), 0);
  const activeWidth = tabWidths[activeTabId];

  useEffect(() => {
    if (activeWidth) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, activeOffset - SCROLL_MARGIN),
      });
    }
  }, [activeOffset, activeWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <View
        role="tablist"
        aria-label={t('terminal.tabs.list')}
        style={styles.tabs}
      >
        {tabs.map(tab => (
          <TabButton
            key={tab.id}
            tab={tab}
            isActive={tab.id === activeTabId}
            onPress={() => terminal.selectTab(tab.id)}
            onMeasure={width =>
              setTabWidths(widths => ({ ...widths, [tab.id]: width }))
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tabs: { flexDirection: 'row' },
});
