const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@rn-primitives',
  '@gorhom',
  '@noble',
  '@point-of-sale',
  'expo',
  '@expo',
  'gifted-charts-core',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules[\\\\/](?!${UNCOMPILED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@gorhom/bottom-sheet$': require.resolve('@gorhom/bottom-sheet/src/index.ts'),
  },
});

// With a cold cache, the first test to open a sheet also compiles its library.
module.exports = { projects: [project('android'), project('ios')], testTimeout: 300_000 };
