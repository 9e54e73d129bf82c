export default {
  preset: 'jest-expo',
  roots: ['<rootDir>/tests/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: './packages/expo/babel.config.js',
        caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
      },
    ],
    '\\.(css|sculpt)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  // Besides Expo's and React Native's, these packages ship only as ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!@?expo|@?react-native|@react-navigation|nativewind|lucide|earcut|property-graph|meshoptimizer|three/)',
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
  moduleNameMapper: {
    '^three$': '<rootDir>/node_modules/three/build/three.module.js',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
  },
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/disk.ts'],
};
