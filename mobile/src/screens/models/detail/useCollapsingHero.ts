import { type RefObject, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  SectionList,
} from 'react-native';

interface CollapsingHero {
  isCollapsed: boolean;
  measureHero: (event: LayoutChangeEvent) => void;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Scrolls back to the first content below the hero, if the hero is out of view. */
  scrollToContentStart: () => void;
}

/** Tracks whether the hero at the top of a list has scrolled out of view. */
export function useCollapsingHero<Item>(
  listRef: RefObject<SectionList<Item> | null>,
): CollapsingHero {
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isCollapsed, setIsCollapsed] = useState(false);
  return {
    isCollapsed,
    measureHero: event => setHeroHeight(Math.floor(event.nativeEvent.layout.height)),
    trackScroll: event =>
      setIsCollapsed(Math.ceil(event.nativeEvent.contentOffset.y) >= heroHeight),
    scrollToContentStart: () => {
      if (!isCollapsed) return;
      listRef.current?.getScrollResponder()?.scrollTo({ y: heroHeight, animated: false });
    },
  };
}
