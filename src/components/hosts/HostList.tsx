import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HostSection } from '../../services/hosts/hostList';
import type { Host } from '../../services/hosts/hostSchema';
import { spacing } from '../../theme';
import { SectionHeading } from '../ui';
import { HostCard } from './HostCard';
import type { OpenHostDestination } from './hostDestination';

/** The narrowest column in which a card's four actions fit on one line in Spanish. */
const MIN_COLUMN_WIDTH = 350;

type ListItem =
  | { type: 'heading'; key: string; heading: HostSection['heading'] }
  | { type: 'cards'; key: string; cells: (Host | undefined)[] };

function flattenSections(
  sections: HostSection[],
  columnCount: number,
): ListItem[] {
  return sections.flatMap(({ key, heading, hosts }) => {
    const needsHeading = sections.length > 1 || heading !== 'ungrouped';
    const items: ListItem[] = needsHeading
      ? [{ type: 'heading', key, heading }]
      : [];
    for (let offset = 0; offset < hosts.length; offset += columnCount) {
      const cells = Array.from(
        { length: columnCount },
        (_, column) => hosts[offset + column],
      );
      items.push({ type: 'cards', key: `${key}/${offset}`, cells });
    }
    return items;
  });
}

export function HostList({
  sections,
  onOpen,
}: {
  sections: HostSection[];
  onOpen: OpenHostDestination;
}) {
  const { t } = useTranslation();
  const [columnCount, setColumnCount] = useState(1);
  const items = useMemo(
    () => flattenSections(sections, columnCount),
    [sections, columnCount],
  );

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionHeading
            title={
              typeof item.heading === 'string'
                ? t(`hosts.${item.heading}`)
                : item.heading.name
            }
          />
        </View>
      );
    }
    return (
      <View style={styles.cards}>
        {item.cells.map((host, column) => (
          <View key={column} style={styles.fill}>
            {host && <HostCard host={host} onOpen={onOpen} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View
      style={styles.fill}
      onLayout={event =>
        setColumnCount(
          Math.max(
            1,
            Math.floor(event.nativeEvent.layout.width / MIN_COLUMN_WIDTH),
          ),
        )
      }
    >
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  cards: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
