jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('../../src/map/chartAssets', () => ({ HULL_IMAGES: {} }));
jest.mock('../../src/map/resolveAssetUrls', () => ({ resolveAssetUrls: () => new Promise(jest.fn()) }));
