const node = (name) => ({
  displayName: name,
  testMatch: [`<rootDir>/__tests__/${name}/**/*.test.ts`],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These packages ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(.*/)?(cookie|content-disposition)/)'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/seed.ts'],
});

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/app/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.(pmtiles|pbf)$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  // MapLibre's native component specifications ship as TypeScript.
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map(
    (pattern) => `${pattern}(?!@maplibre/)`,
  ),
  setupFiles: ['<rootDir>/__tests__/support/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/seed.ts'],
});

module.exports = {
  // Each worker opens connection pools, and PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  // On a cold cache, a worker's first component test also transforms React Native's lazily required modules.
  testTimeout: 300_000,
  projects: [...['core', 'server', 'valhalla', 'dev', 'recordings'].map(node), ...['ios', 'android'].map(phone)],
};
