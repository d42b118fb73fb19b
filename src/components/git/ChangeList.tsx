import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  ChangeArea,
  GitChange,
  GitOperation,
} from '../../services/git/types';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { AppText, Button, SectionHeading } from '../ui';
import { ChangeRow } from './ChangeRow';

export type ChangeListRef = FlashListRef<ListItem>;

interface Props {
  ref: Ref<ChangeListRef>;
  changes: GitChange[];
  header: ReactElement;
  onOpen(change: GitChange): void;
  onRun(operation: GitOperation): void;
}

type ListItem =
  | { type: 'heading'; key: string; area: ChangeArea; count: number }
  | {
      type: 'change';
      key: string;
      change: GitChange;
      isFirst: boolean;
      isLast: boolean;
    };

const AREAS: ChangeArea[] = ['conflicted', 'staged', 'unstaged'];

function listItems(changes: GitChange[]): ListItem[] {
  return AREAS.flatMap((area): ListItem[] => {
    const rows = changes
      .filter(change => change.area === area)
      .map((change, index, { length }) => ({
        type: 'change' as const,
        key: `${area}:${change.kind}:${change.escapedPaths[0]}`,
        change,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    return rows.length > 0
      ? [{ type: 'heading', key: area, area, count: rows.length }, ...rows]
      : [];
  });
}

export function ChangeList({ ref, changes, header, onOpen, onRun }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const items = useMemo(() => listItems(changes), [changes]);
  // Staging or unstaging everything would also mark the conflicts as resolved.
  const hasConflicts = items[0]?.key === 'conflicted';

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'change') {
      return (
        <View
          style={[
            item.isFirst ? styles.firstRow : styles.separator,
            item.isLast && styles.lastRow,
            { backgroundColor: colors.card, borderColor: colors.hairline },
          ]}
        >
          <ChangeRow change={item.change} onOpen={onOpen} onRun={onRun} />
        </View>
      );
    }
    const type = item.area === 'staged' ? 'unstage' : 'stage';
    return (
      <View style={styles.heading}>
        <SectionHeading
          title={t(`git.areas.${item.area}`, { count: item.count })}
        />
        {!hasConflicts && (
          <Button
            compact
            variant="plain"
            label={t(`git.${type}All`)}
            onPress={() => onRun({ type, target: 'all' })}
            style={styles.headingButton}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <AppText color="secondary" style={styles.emptyText}>
          {t('git.clean')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  headingButton: { alignItems: 'flex-end' },
  separator: { borderTopWidth: StyleSheet.hairlineWidth },
  firstRow: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  lastRow: {
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  emptyText: { padding: spacing.xxl, textAlign: 'center' },
});
