import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI on the production app and returns its standard output. */
export function runExpo(cliArguments: string[]): string {
  return execFileSync('npx', ['expo', ...cliArguments], {
    cwd: 'mobile',
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://tinlet.example',
    },
  });
}
