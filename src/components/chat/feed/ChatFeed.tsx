import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { AppText, Button, IconButton, useDialogs } from '../../ui';
import { useChatState, useChatView } from '../ChatViewContext';
import { createRowBuilder, type FeedRow } from './createRowBuilder';
import { FeedRowView } from './FeedRowView';
import { PauseAutoScrollContext, useAutoScroll } from './useAutoScroll';
import { useListedItems } from './useListedItems';

const getRowKey = (row: FeedRow) => row.id;
const getRowType = (row: FeedRow) =>
  row.type === 'block' ? row.token.type : row.type;
const renderRow = ({ item }: { item: FeedRow }) => <FeedRowView row={item} />;

export function ChatFeed() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { chat } = useChatView();
  const { showError } = useDialogs();
  const { listRef, isFollowing, resumeFollowing, ...autoScroll } =
    useAutoScroll();
  const { items, hasEarlierItems, loadEarlierItems } =
    useListedItems(isFollowing);
  const queuedInstructions = useChatState(state => state.queuedInstructions);
  const [buildRows] = useState(createRowBuilder);
  const rows = useMemo(
    () => buildRows(items, queuedInstructions),
    [buildRows, items, queuedInstructions],
  );

  const earlierLoad = useMutation({
    mutationFn: loadEarlierItems,
    onError: showError,
  });

  useEffect(
    () =>
      chat.store.subscribe((state, previous) => {
        if (
          state.queuedInstructions.length > previous.queuedInstructions.length
        ) {
          resumeFollowing();
        }
      }),
    [chat, resumeFollowing],
  );

  function handleScroll(event: NativeScrollEvent): void {
    autoScroll.handleScroll(event);
    const isNearStart =
      event.contentOffset.y < event.layoutMeasurement.height / 2;
    // After a failure, only the button loads again.
    if (
      isNearStart &&
      hasEarlierItems &&
      !earlierLoad.isPending &&
      !earlierLoad.isError
    ) {
      earlierLoad.mutate();
    }
  }

  const header = (
    <View style={styles.header}>
      {hasEarlierItems ? (
        <Button
          compact
          variant="plain"
          label={t('chat.feed.loadEarlier')}
          isBusy={earlierLoad.isPending}
          onPress={() => earlierLoad.mutate()}
        />
      ) : (
        <AppText variant="caption" color="secondary">
          {t('chat.feed.start')}
        </AppText>
      )}
    </View>
  );

  return (
    <PauseAutoScrollContext value={autoScroll.pauseFollowing}>
      <FlashList
        ref={listRef}
        role="region"
        aria-label={t('chat.feed.label')}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={header}
        initialScrollIndex={rows.length - 1}
        keyboardShouldPersistTaps="handled"
        onScroll={event => handleScroll(event.nativeEvent)}
        onScrollBeginDrag={() => autoScroll.setDragging(true)}
        onScrollEndDrag={() => autoScroll.setDragging(false)}
        onCommitLayoutEffect={autoScroll.followEnd}
        onContentSizeChange={(_width, contentHeight) =>
          autoScroll.handleResize({ contentHeight })
        }
        onLayout={event =>
          autoScroll.handleResize({
            viewportHeight: event.nativeEvent.layout.height,
          })
        }
      />
      {!isFollowing && (
        <IconButton
          icon={ArrowDown}
          iconSize={20}
          label={t('chat.feed.jumpToLatest')}
          onPress={resumeFollowing}
          style={[
            styles.jumpButton,
            { backgroundColor: colors.control, borderColor: colors.hairline },
          ]}
        />
      )}
    </PauseAutoScrollContext>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  jumpButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderWidth: 1,
  },
});
