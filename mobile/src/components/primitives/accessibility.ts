import { type RefObject, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

// A screen reader ignores a view that is still off screen or transparent.
const FOCUS_DELAY_MS = 350;

export function announceText(text: string): void {
  // Without queue, VoiceOver drops text in favor of the control that was just activated.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Reads text aloud whenever it changes. aria-live works only on Android, and only on a View. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}

export function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Returns a ref for the Text that gets the screen reader's focus after the caller mounts. */
export function useInitialFocusRef(): RefObject<Text | null> {
  const textRef = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (textRef.current) AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return textRef;
}
