import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

export const Stack = createNativeStackNavigator();

export const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

/** screens.ts checks each component against its route; Object.entries cannot keep that pairing. */
export function renderScreens(getterByName: Record<string, unknown>): ReactNode {
  return Object.entries(getterByName).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
  ));
}
