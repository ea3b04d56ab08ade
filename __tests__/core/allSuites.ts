import { readdirSync } from 'node:fs';

import fc from 'fast-check';

// The entry point of `npm run test:mutation`. Stryker loads every test file again for each mutant, and Jest gives
// each file its own module registry. With one entry point, `core` and its dependencies are loaded once per mutant.
const testPaths = readdirSync(__dirname, { recursive: true, encoding: 'utf8' }).filter((path) =>
  path.endsWith('.test.ts'),
);

// Property tests dominate the run time, so each runs only its first 10 cases here, without shrinking.
fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: 10, endOnFailure: true });

describe.each(testPaths.sort())('%s', (path) => {
  require(`./${path}`);
});
