import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { findCurrentVersion, publishVersion } from '../../../server/imports/dataset';
import { createDatasetLoader } from '../../../server/imports/loader';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const NOW = new Date('2027-01-07T12:00:00-08:00');

let datasetDirectory;
beforeEach(() => {
  datasetDirectory = join(createTemporaryDirectory(), 'dataset');
});

const publishText = (text) => publishVersion(datasetDirectory, (directory) => writeFile(join(directory, 'data'), text));
const readText = (directory) => readFile(join(directory, 'data'), 'utf8');
const readPublishedText = async () => readText((await findCurrentVersion(datasetDirectory)).directory);

function createUnpublishedVersion() {
  const directory = join(datasetDirectory, randomUUID());
  mkdirSync(directory, { recursive: true });
  return directory;
}

describe('publishVersion', () => {
  test('keeps the old version published while the build runs', async () => {
    await publishText('old');
    expect(await publishVersion(datasetDirectory, readPublishedText)).toBe('old');
  });

  test('names DATA_DIR when the directory cannot be created', async () => {
    writeFileSync(datasetDirectory, '');
    await expect(publishText('new')).rejects.toThrow(/^Cannot write to .* Set DATA_DIR/);
  });

  test('leaves the directory unchanged when the build throws', async () => {
    await publishText('old');
    const expectedEntries = readdirSync(datasetDirectory);
    await expect(publishVersion(datasetDirectory, () => Promise.reject(new Error('bad')))).rejects.toThrow('bad');
    expect(readdirSync(datasetDirectory)).toEqual(expectedEntries);
    expect(await readPublishedText()).toBe('old');
  });

  test('keeps only the current and the previous version', async () => {
    const directories = [];
    for (const text of ['first', 'second', 'third']) {
      await publishText(text);
      directories.push((await findCurrentVersion(datasetDirectory)).directory);
    }
    expect(directories.map(existsSync)).toEqual([false, true, true]);
  });

  test('removes the output of an import killed over a day ago', async () => {
    const directory = createUnpublishedVersion();
    utimesSync(directory, 0, 0);
    await publishText('new');
    expect(existsSync(directory)).toBe(false);
  });

  test('keeps the output of a concurrent import', async () => {
    const directory = createUnpublishedVersion();
    await publishText('new');
    expect(existsSync(directory)).toBe(true);
  });

  test('replaces a corrupt manifest', async () => {
    await publishText('old');
    writeFileSync(join(datasetDirectory, 'manifest.json'), '{');
    await publishText('new');
    expect(await readPublishedText()).toBe('new');
  });
});

describe('createDatasetLoader', () => {
  test('has no data before the first import', async () => {
    const loader = createDatasetLoader('text', datasetDirectory, readText);
    await loader.reloadJob.run(NOW);
    expect(loader.getData()).toBeNull();
    expect(loader.getStatus()).toEqual({ fetchedAt: null, healthy: false });
  });

  test('loads each published version once', async () => {
    const loadVersion = jest.fn(readText);
    const loader = createDatasetLoader('text', datasetDirectory, loadVersion);
    for (const text of ['old', 'new']) {
      await publishText(text);
      await loader.reloadJob.run(NOW);
      await loader.reloadJob.run(NOW);
      expect(loader.getData()).toBe(text);
    }
    expect(loadVersion).toHaveBeenCalledTimes(2);
  });

  test('keeps the loaded version when a new one fails to load', async () => {
    const loadVersion = jest.fn().mockResolvedValueOnce('old').mockRejectedValue(new Error('corrupt'));
    const loader = createDatasetLoader('text', datasetDirectory, loadVersion);
    await publishText('old');
    await loader.reloadJob.run(NOW);
    await publishText('new');
    await expect(loader.reloadJob.run(NOW)).rejects.toThrow('corrupt');
    expect(loader.getData()).toBe('old');
    expect(loader.getStatus()).toEqual({ fetchedAt: expect.any(String), healthy: false });
  });
});
