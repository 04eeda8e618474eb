import { runWithMetro } from './runWithMetro';

void runWithMetro([{ name: 'api', command: 'tsx dev/fixtureApi/serve.ts' }]);
