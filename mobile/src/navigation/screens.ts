import type { ComponentType } from 'react';

import type {
  AppParamList,
  BrowseParamList,
  FullScreenParamList,
  ScreenProps,
  TabRootParamList,
} from './routes';

type ScreenComponents<Names extends keyof AppParamList> = {
  [Name in Names]?: ComponentType<ScreenProps<Name>>;
};

export const TAB_ROOT_SCREENS: ScreenComponents<keyof TabRootParamList> = {};

export const BROWSE_SCREENS: ScreenComponents<keyof BrowseParamList> = {};

export const FULL_SCREENS: ScreenComponents<keyof FullScreenParamList> = {};
