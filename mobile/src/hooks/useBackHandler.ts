import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While isEnabled and the screen is focused, Android's back action calls onBack instead. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const isActive = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
