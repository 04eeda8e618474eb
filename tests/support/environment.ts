import { existsSync } from 'node:fs';

import which from 'which';

if (existsSync('.env')) process.loadEnvFile();

const PORT_BASE = Number(process.env.TEST_PORT_BASE || 18000);

export const API_PORT = PORT_BASE;
export const APP_PORT = PORT_BASE + 1;
export const EMPTY_APP_PORT = PORT_BASE + 2;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export function deriveDatabaseUrl(suffix: string) {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///tinlet');
  url.pathname += `_${suffix}`;
  return url.href;
}

export function findChromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ||
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(command => which.sync(command, { nothrow: true }))
      .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return path;
}
