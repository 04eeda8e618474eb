import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { registerBackgroundTask } from './src/adapters/native/backgroundTask';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { excludeDirectoryFromBackup } from './src/adapters/native/deviceBackup';
import { logUncaughtErrors } from './src/adapters/native/logUncaughtErrors';
import { App } from './src/App';
import { CACHE_DIRECTORIES } from './src/services/cacheDirectories';
import { createServices } from './src/services/createServices';
import { runBackgroundSync } from './src/services/runBackgroundSync';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is bundled');

const adapters = createNativeAdapters();
if (!__DEV__) logUncaughtErrors(adapters.logger);
const services = createServices(adapters, serverUrl);

void Promise.all(CACHE_DIRECTORIES.map(excludeDirectoryFromBackup));
void registerBackgroundTask(() => runBackgroundSync(services), adapters.logger);
registerRootComponent(() => createElement(App, { services }));
