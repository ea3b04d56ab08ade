const { projects } = require('./jest.config');

module.exports = {
  testRunner: 'jest',
  coverageAnalysis: 'perTest',
  concurrency: 2,
  // `model` holds the terminal tables and the zod schemas, and `messages.ts` the text of notices.
  mutate: ['core/src/**/*.ts', '!core/src/model/**', '!core/src/reminders/messages.ts'],
  // A second core/package.json, in the sandbox, would make `@dockward/core` ambiguous to `npm test`.
  ignorePatterns: ['/*', '!/core', '!/__tests__', '!/dev', '!/package.json', '/core/package.json'],
  disableTypeChecks: false,
  reporters: ['clear-text', 'progress', 'html', 'json'],
  clearTextReporter: { reportTests: false, logTests: false },
  jest: {
    enableFindRelatedTests: false,
    config: {
      ...projects.find(({ displayName }) => displayName === 'core'),
      testMatch: ['<rootDir>/__tests__/core/allSuites.ts'],
      // The workspace symlink in node_modules resolves to the unmutated source, outside the sandbox.
      moduleNameMapper: { '^@dockward/core$': '<rootDir>/core/src/index.ts' },
    },
  },
};
