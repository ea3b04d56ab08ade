jest.mock('@maplibre/maplibre-react-native', () => ({}));
