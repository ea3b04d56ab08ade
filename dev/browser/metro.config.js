const { cpSync } = require('node:fs');
const { join } = require('node:path');

// maplibre-gl loads its worker by URL, and Metro cannot bundle it. Expo serves and exports everything in public/.
cpSync(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'), join(__dirname, 'public/maplibre-gl-worker.mjs'));

module.exports = require('../../metro.shared')(__dirname);
