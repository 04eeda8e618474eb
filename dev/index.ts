import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerRootComponent(DevApp);
