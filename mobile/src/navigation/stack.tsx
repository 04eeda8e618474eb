import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

export const Stack = createNativeStackNavigator();

/** screens.ts checks each component against its route; Object.entries cannot keep that pairing. */
export function renderScreens(componentByName: Record<string, unknown>): ReactNode {
  return Object.entries(componentByName).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} />
  ));
}
