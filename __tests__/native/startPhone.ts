/**
 * Loads a fresh React Native for one platform, with stand-ins for native modules. An adapter that
 * is required afterwards runs on its library's real JavaScript.
 */
export function startPhone(platform, nativeModules) {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = platform;
  for (const [name, members] of Object.entries(nativeModules)) {
    reactNative.NativeModules[name] = { addListener() {}, removeListeners() {}, ...members };
  }
  return reactNative;
}
