import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { UsageError } from '../../../server/command';
import { parseInputFiles } from '../../../server/imports/arguments';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const workingDirectory = createTemporaryDirectory();

beforeAll(() => {
  process.env.INIT_CWD = workingDirectory;
  writeFileSync(join(workingDirectory, 'input.csv'), 'a,b');
  writeFileSync(join(workingDirectory, 'empty.csv'), '');
  mkdirSync(join(workingDirectory, 'directory'));
});

test('resolves a relative path against the directory that npm was run from', async () => {
  expect(await parseInputFiles('Usage', ['input.csv'])).toEqual([join(workingDirectory, 'input.csv')]);
});

test('returns a repeated file once', async () => {
  expect(await parseInputFiles('Usage', ['input.csv', './input.csv'])).toHaveLength(1);
});

test.each([
  [[], 'Usage'],
  [['--help'], 'Usage'],
  [['input.csv', 'missing.csv'], 'missing.csv: no such file.'],
  [['empty.csv'], 'empty.csv: the file is empty.'],
  [['directory'], 'directory: not a regular file.'],
])('rejects %j with "%s"', async (args, expectedMessage) => {
  await expect(parseInputFiles('Usage', args)).rejects.toStrictEqual(new UsageError(expectedMessage));
});
