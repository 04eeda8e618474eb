import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = resolve('mobile/.expo/export');
const DEV_SOURCE_PATTERN = /^\/(dev|tests|mobile\/test)\/|\/react-native-web\//;
const TEST_LOGIN_STRINGS = ['/dev/identity-tokens', 'Demo account', 'test account'];

function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find(name => /\.(hbc|js)$/.test(name));
  assert(fileName, `no bundle in ${directory}`);
  const bundle = readFileSync(join(directory, fileName));
  const sourceMap = readFileSync(join(directory, `${fileName}.map`), 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(sourceMap);

  assert(
    sources.includes('/mobile/src/App.tsx'),
    'source paths are not relative to the repository',
  );
  assert.deepEqual(
    sources.filter(source => DEV_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.deepEqual(
    TEST_LOGIN_STRINGS.filter(text => bundle.includes(text)),
    [],
  );
  const sizeMb = (bundle.length / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${sizeMb} MB, nothing from dev/, no test login`,
  );
}

export function checkBundles(): void {
  // The Hermes compiler for Linux is built for x64 only.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runExpo([
    'export',
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    '--output-dir',
    OUTPUT_DIRECTORY,
    '--source-maps',
  ]);
  PLATFORMS.forEach(checkBundle);
}
