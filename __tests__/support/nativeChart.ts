import { NativeModules } from 'react-native';

// MapLibre's JavaScript runs unmodified. Only the native modules beneath it are mocked.
Object.assign(NativeModules, {
  MLRNCameraModule: { setStop: jest.fn(async () => undefined) },
  MLRNLogModule: { onLog: () => ({ remove: jest.fn() }) },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
});

// Downloads a chart asset as Android does: into the cache, under a hashed name. The file contains its source path.
jest.mock('expo-asset', () => {
  const expoAsset = jest.requireActual('expo-asset');
  const createAsset = expoAsset.Asset.fromModule;

  async function downloadChartAsset(sourcePath) {
    const { File, Paths } = require('expo-file-system');
    const hash = require('node:crypto').createHash('md5').update(sourcePath).digest('hex');
    const file = new File(Paths.cache, `ExponentAsset-${hash}.${sourcePath.split('.').at(-1)}`);
    file.write(sourcePath);
    return { localUri: file.uri };
  }

  expoAsset.Asset.fromModule = (assetModule) =>
    /\.(pmtiles|pbf)$/.test(assetModule.testUri)
      ? { downloadAsync: () => downloadChartAsset(assetModule.testUri) }
      : createAsset(assetModule);
  return expoAsset;
});
