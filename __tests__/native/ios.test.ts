import { bytesOf, FONTS, textOf, VERSION } from './projectFiles';

const APP = 'ios/Whistlestop';
const info = textOf(`${APP}/Info.plist`);
const project = textOf(`${APP}.xcodeproj/project.pbxproj`);

/** A build setting's values for Debug and Release. */
const buildSetting = name => project.match(new RegExp(`(?<= ${name} = )[^;]+`, 'g'));

function infoList(key) {
  const [, items] = info.match(`<key>${key}</key> <array>(.*?)</array>`);
  return items.match(/(?<=<string>)[^<]+/g);
}

test("the version is the package's", () => {
  expect(buildSetting('MARKETING_VERSION')).toEqual([VERSION, VERSION]);
});

test('location is asked for only while the app is in use, with a reason', () => {
  expect(info).toMatch(/<key>NSLocationWhenInUseUsageDescription<\/key> <string>\w/);
  expect(info).not.toContain('NSLocationAlways');
});

test('no answer is kept in the URL cache', () => {
  expect(textOf(`${APP}/AppDelegate.swift`)).toContain('memoryCapacity: 0, diskCapacity: 0');
});

test('background fetch is the one thing allowed in the background', () => {
  expect(infoList('UIBackgroundModes')).toEqual(['fetch']);
  expect(infoList('BGTaskSchedulerPermittedIdentifiers')).toEqual(['com.transistorsoft.fetch']);
});

test.each(['NSAllowsArbitraryLoads', 'NSAllowsLocalNetworking'])('%s lets no cleartext in', key => {
  expect(info).toContain(`<key>${key}</key> <false/>`);
});

test('every build may send time-sensitive notifications', () => {
  const entitled = expect.stringContaining('usernotifications.time-sensitive</key> <true/>');
  const files = buildSetting('CODE_SIGN_ENTITLEMENTS').map(path => textOf(`ios/${path}`));
  expect(files).toEqual([entitled, entitled]);
});

test('the app has the scene that the iOS 27 SDK requires', () => {
  expect(info).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(project).toContain('/* SceneDelegate.swift in Sources */,');
});

test('React Native is told the theme each time that the app comes to the front', () => {
  expect(textOf(`${APP}/SceneDelegate.swift`)).toMatch(
    /sceneDidBecomeActive.*\.RCTUserInterfaceStyleDidChange,/,
  );
  expect(textOf('node_modules/react-native/React/CoreModules/RCTAppearance.mm')).toContain(
    'name:RCTUserInterfaceStyleDidChangeNotification',
  );
});

test('a download that ends in the background is handed to the library', () => {
  expect(textOf(`${APP}/AppDelegate.swift`)).toMatch(
    /handleEventsForBackgroundURLSession.*RNFSManager\.setCompletionHandler/,
  );
  expect(textOf(`${APP}/Whistlestop-Bridging-Header.h`)).toContain('RNFSManager.h');
});

test("the app's own native module is compiled", () => {
  expect(project).toContain('/* IosStatus.m in Sources */,');
});

test('the privacy manifest is part of the app', () => {
  expect(project).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
});

test('the privacy manifest declares no tracking and no collected data', () => {
  const privacy = textOf(`${APP}/PrivacyInfo.xcprivacy`);
  expect(privacy).toContain('<key>NSPrivacyTracking</key> <false/>');
  expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key> <array/>');
});

test("Google's maps are added before autolinking", () => {
  expect(textOf('ios/Podfile')).toMatch(/pod 'react-native-maps\/Google'.*use_native_modules!/);
});

test('Google gets the Maps key from .env before React Native starts', () => {
  const appDelegate = textOf(`${APP}/AppDelegate.swift`);
  expect(appDelegate).toMatch(/"GOOGLE_MAPS_API_KEY_IOS".*provideAPIKey.*startReactNative/);
});

test('iOS is told of our fonts and the icon font', () => {
  expect(infoList('UIAppFonts').sort()).toEqual([...FONTS, 'MaterialDesignIcons.ttf'].sort());
});

test.each(FONTS)('%s is copied into the app', font => {
  expect(project).toContain(`/* ${font} in Resources */,`);
});

test('the icon has no alpha channel, which the App Store refuses', () => {
  const COLOUR_TYPE_OFFSET = 25;
  const RGB = 2;
  const png = bytesOf(`${APP}/Images.xcassets/AppIcon.appiconset/AppIcon.png`);
  expect(png[COLOUR_TYPE_OFFSET]).toBe(RGB);
});
