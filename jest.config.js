module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  // From source, as in Metro: the worklets of their CommonJS builds capture whole modules.
  moduleNameMapper: {
    '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '$1/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // The first test of a file that renders the app also pays for compiling React Native.
  testTimeout: 60_000,
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@mapbox/(vector-tile|point-geometry)|@maplibre|geojson-vt|lineclip|polylabel|tinyqueue|flatbush|flatqueue|pbf|p-limit|yocto-queue|quick-lru))',
  ],
};
