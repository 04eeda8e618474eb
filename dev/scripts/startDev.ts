import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { runWithMetro } from './runWithMetro';

const DEV_SERVER_COMMAND = 'npm run --silent dev:server --';

if (!existsSync('server/.venv/bin/tinlet')) {
  console.error("The server's packages are missing: run `npm run install:server`.");
  process.exit(1);
}

const preparation = spawnSync(`${DEV_SERVER_COMMAND} prepare`, { shell: true, stdio: 'inherit' });
if (preparation.status !== 0) process.exit(1);

void runWithMetro([
  // A phone reaches the API over the local network, as it reaches Metro.
  { name: 'api', command: `${DEV_SERVER_COMMAND} serve --host 0.0.0.0 --port 8000` },
  { name: 'worker', command: `${DEV_SERVER_COMMAND} worker` },
]);
