import assert from 'node:assert/strict';

import { LANGUAGES } from '@tinlet/mobile/src/domain/language';

import { runExpo } from './runExpo';

interface ManifestElement {
  $: Record<string, string>;
}

interface IntrospectedConfig {
  android: { versionCode?: number };
  plugins: unknown[];
  locales: Record<string, { ios: Record<string, string> }>;
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: {
        gradleProperties: { key?: string; value?: string }[];
        manifest: {
          manifest: { application: ManifestElement[]; 'uses-permission': ManifestElement[] };
        };
      };
    };
  };
}

const EXPECTED_PROMPTS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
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

function checkValue(subject: string, value: unknown, expectedValue: unknown): void {
  assert.deepEqual({ [subject]: value }, { [subject]: expectedValue });
  console.log(`${subject}: ${expectedValue}`);
}

function checkPermissions(config: IntrospectedConfig): void {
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

function checkLaunch({ plugins, _internal }: IntrospectedConfig): void {
  const { UIApplicationSceneManifest = {}, UIBackgroundModes } = _internal.modResults.ios.infoPlist;
  const hasSceneDelegate = JSON.stringify(UIApplicationSceneManifest).includes(
    'EXExpoAppSceneDelegate',
  );

  checkValue('iOS scene delegate', hasSceneDelegate, true);
  checkValue('iOS launch without a scene', plugins.includes('./config/withBackgroundLaunch'), true);
  checkValue('iOS background modes', UIBackgroundModes, ['fetch', 'processing']);
}

function checkAndroidStorage({ _internal }: IntrospectedConfig): void {
  const { gradleProperties, manifest } = _internal.modResults.android;
  const sizeProperty = gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  const attributes = manifest.manifest.application[0]?.$ ?? {};

  checkValue('Android AsyncStorage size in MB', sizeProperty?.value, '64');
  // These rules include only shared preferences, which keeps every file out of the backup.
  checkValue(
    'Android backup rules',
    [attributes['android:fullBackupContent'], attributes['android:dataExtractionRules']],
    ['@xml/secure_store_backup_rules', '@xml/secure_store_data_extraction_rules'],
  );
}

function checkBuildNumber({ android, _internal }: IntrospectedConfig): void {
  const { CFBundleVersion } = _internal.modResults.ios.infoPlist;
  checkValue('Build number on both platforms', CFBundleVersion, String(android.versionCode));
}

export function checkConfig(): void {
  const config: IntrospectedConfig = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json']),
  );
  checkPermissions(config);
  checkLaunch(config);
  checkAndroidStorage(config);
  checkBuildNumber(config);
}
