import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';

import { BROWSE_SCREENS, TAB_ROOT_SCREENS } from './screens';
import { renderScreens, SCREEN_OPTIONS, Stack } from './stack';
import { TabBar, TABS } from './TabBar';
import type { TabParamList } from '../routes/appRoutes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={props => <TabBar {...props} />}>
      {TABS.map(({ rootName }) => (
        <Tab.Screen key={rootName} name={`${rootName}Tab`}>
          {() => (
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
              {renderScreens({ ...pick(TAB_ROOT_SCREENS, [rootName]), ...BROWSE_SCREENS })}
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
