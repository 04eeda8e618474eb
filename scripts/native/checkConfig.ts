import assert from 'node:assert/strict';

import { LANGUAGES } from '@tinlet/mobile/src/domain/language';

import { runExpo } from './runExpo';

interface IntrospectedConfig {
  locales: Record<string, { ios: Record<string, string> }>;
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

const EXPECTED_PROMPTS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
/** expo-dev-client adds this prompt and removes it from release builds. */
const DEBUG_PROMPT = 'NSLocalNetworkUsageDescription';
const EXPECTED_ENTITLEMENTS = [
  'com.apple.developer.applesignin',
  'com.apple.developer.icloud-container-environment',
  'com.apple.developer.icloud-container-identifiers',
  'com.apple.developer.icloud-services',
  'com.apple.developer.ubiquity-container-identifiers',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

function checkNames(subject: string, names: unknown[], expectedNames: string[]): void {
  assert.deepEqual({ [subject]: [...names].sort() }, { [subject]: expectedNames });
  console.log(`${subject}: ${expectedNames.join(', ')}`);
}

export function checkConfig(): void {
  const config: IntrospectedConfig = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json']),
  );
  const { ios, android } = config._internal.modResults;
  const prompts = Object.keys(ios.infoPlist).filter(
    key => key.endsWith('UsageDescription') && key !== DEBUG_PROMPT,
  );
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  checkNames('iOS prompts', prompts, EXPECTED_PROMPTS);
  for (const language of LANGUAGES) {
    const localizedPrompts = Object.keys(config.locales[language]?.ios ?? {});
    checkNames(`iOS prompts in ${language}`, localizedPrompts, EXPECTED_PROMPTS);
  }
  checkNames('iOS entitlements', Object.keys(ios.entitlements), EXPECTED_ENTITLEMENTS);
  checkNames('Android permissions', permissions, EXPECTED_ANDROID_PERMISSIONS);
}
