const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Inline requires speed up the launch, but make each use of an import a call. The loops in
// src/transit run too often for that.
const transit = path.join(__dirname, 'src', 'transit');
const blockList = Object.fromEntries(
  readdirSync(transit, { recursive: true }).map(file => [path.join(transit, file), true]),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({ transform: { inlineRequires: { blockList } } }),
  },
});
