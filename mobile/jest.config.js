const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@gorhom',
  'lucide-react-native',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts'],
    transform: { '\\.mjs$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/adapters/'],
      transform: { '\\.ts$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ].map(project => ({
    ...project,
    rootDir: __dirname,
    // culori/fn is an ES module; the CommonJS bundle has the same exports.
    moduleNameMapper: { '^culori/fn$': 'culori/require' },
  })),
};
