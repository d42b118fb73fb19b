import type { FlashListRef } from '@shopify/flash-list';
import { createContext, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { FeedRow } from './createRowBuilder';

/** Scrolling down to within this distance of the end resumes following. */
const RESUME_DISTANCE = 40;
/** Offsets are rounded to pixels. */
const ROUNDING_TOLERANCE = 2;

/** Lets a row that the user expands stay where it is, instead of being pushed up. */
export const PauseAutoScrollContext = createContext(() => {});

/** Keeps a list at its end as it grows, except after the user has scrolled up. */
export function useAutoScroll() {
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const [isFollowing, setIsFollowing] = useState(true);

  const controls = useMemo(() => {
    const state = {
      isFollowing: true,
      isDragging: false,
      contentHeight: 0,
      viewportHeight: 0,
    };
    let lastScroll = { offset: 0, endOffset: 0 };

    function setFollowing(value: boolean): void {
      state.isFollowing = value;
      setIsFollowing(value);
    }

    function followEnd(): void {
      if (state.isFollowing && !state.isDragging) {
        // FlashList's own scrollToEnd waits for a timer, which shows as a jitter.
        listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
      }
    }

    function resumeFollowing(): void {
      setFollowing(true);
      followEnd();
    }

    return {
      followEnd,
      resumeFollowing,
      pauseFollowing: () => setFollowing(false),
      setDragging(isDragging: boolean): void {
        state.isDragging = isDragging;
      },
      handleResize(
        size: { contentHeight: number } | { viewportHeight: number },
      ): void {
        Object.assign(state, size);
        const endOffset = state.contentHeight - state.viewportHeight;
        if (
          state.isFollowing ||
          endOffset - lastScroll.offset <= ROUNDING_TOLERANCE
        ) {
          resumeFollowing();
        }
      },
      handleScroll({
        contentOffset,
        contentSize,
        layoutMeasurement,
      }: NativeScrollEvent): void {
        const offset = contentOffset.y;
        const endOffset = contentSize.height - layoutMeasurement.height;
        // The offset also falls when the content shrinks or the keyboard closes.
        const isUserScrollUp =
          offset < lastScroll.offset &&
          (state.isDragging || endOffset >= lastScroll.endOffset);
        if (isUserScrollUp && endOffset - offset > ROUNDING_TOLERANCE) {
          setFollowing(false);
        } else if (
          offset > lastScroll.offset &&
          endOffset - offset < RESUME_DISTANCE
        ) {
          setFollowing(true);
        }
        lastScroll = { offset, endOffset };
      },
    };
  }, []);

  return { listRef, isFollowing, ...controls };
}
