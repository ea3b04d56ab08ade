import fc from 'fast-check';

fc.configureGlobal({ seed: 1951, numRuns: 200 });
