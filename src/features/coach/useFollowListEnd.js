import { useRef, useState } from 'react';

const END_THRESHOLD = 80;

/**
 * Keeps a list at its end while a reply grows or the keyboard opens, until the player scrolls up.
 * FlashList's own autoscroll skips size changes that come within 100 ms of a scroll, as chunks do.
 */
export function useFollowListEnd() {
  const listRef = useRef(null);
  const offsetRef = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);

  function scrollToEnd() {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd < END_THRESHOLD) {
      setIsFollowing(true);
    } else if (contentOffset.y < offsetRef.current) {
      setIsFollowing(false);
    }
    offsetRef.current = contentOffset.y;
  }

  const handleResize = () => isFollowing && scrollToEnd();
  return {
    isFollowing,
    followEnd() {
      setIsFollowing(true);
      scrollToEnd();
    },
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
  };
}
