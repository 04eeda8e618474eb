import { type RefObject, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

interface CollapsingHero {
  isCollapsed: boolean;
  measureHero: (event: LayoutChangeEvent) => void;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Scrolls back to the first content below the hero, if the hero is out of view. */
  scrollToContentStart: () => void;
}

/** Tracks whether the hero at the top of a scroll view has scrolled out of view. */
export function useCollapsingHero(scrollViewRef: RefObject<ScrollView | null>): CollapsingHero {
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isCollapsed, setIsCollapsed] = useState(false);
  return {
    isCollapsed,
    measureHero: event => setHeroHeight(Math.floor(event.nativeEvent.layout.height)),
    trackScroll: event =>
      setIsCollapsed(Math.ceil(event.nativeEvent.contentOffset.y) >= heroHeight),
    scrollToContentStart: () => {
      if (isCollapsed) scrollViewRef.current?.scrollTo({ y: heroHeight, animated: false });
    },
  };
}
