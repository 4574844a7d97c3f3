const UNCOMPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|@shopify|uuid|react-error-boundary|supercluster|kdbush';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '50%',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform }, plugins: ['babel-plugin-dynamic-import-node'] },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty.ts',
      '/DeltaMap$': '<rootDir>/test/support/PinList.tsx',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^axios$': '<rootDir>/../node_modules/axios/dist/browser/axios.cjs',
    },
  })),
};
