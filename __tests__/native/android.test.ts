import { bytesOf, FONTS, textOf, VERSION } from './projectFiles';

const MAIN = 'android/app/src/main';
const manifest = textOf(`${MAIN}/AndroidManifest.xml`);
const rootBuild = textOf('android/build.gradle');
const appBuild = textOf('android/app/build.gradle');

test("the version is the package's", () => {
  expect(appBuild).toContain(`versionName "${VERSION}"`);
});

test('location is asked for only while the app is in use', () => {
  expect(manifest.match(/\w+_LOCATION/g)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
  ]);
});

test("exact alarms are freed from background fetch's cap at Android 13", () => {
  expect(manifest).toContain('SCHEDULE_EXACT_ALARM" tools:remove="android:maxSdkVersion"');
});

test('the storage permission that react-native-fs adds is removed', () => {
  expect(manifest).toContain('WRITE_EXTERNAL_STORAGE" tools:node="remove"');
});

test('backup is off', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test.each(['cloud-backup', 'device-transfer'])('Android 12 copies nothing in a %s', kind => {
  const [, rulesName] = manifest.match(/dataExtractionRules="@(xml\/\w+)"/);
  const [, rules] = textOf(`${MAIN}/res/${rulesName}.xml`).match(`<${kind}>(.*)</${kind}>`);
  const excluded = rules.match(/(?<=<exclude domain=")\w+(?=" path="\.")/g);
  expect(excluded).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test('cleartext traffic is left to React Native, which allows it only in debug builds', () => {
  expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  expect(appBuild).not.toContain('usesCleartextTraffic');
});

test('only debug builds are signed with the debug key', () => {
  expect(appBuild.match(/\S+ \S+ signingConfig \S+/g)).toEqual([
    'debug { signingConfig signingConfigs.debug',
    'release { signingConfig signingConfigs.release',
  ]);
});

test('class names survive in a release, for the libraries that look them up', () => {
  expect(appBuild).toContain('minifyEnabled false');
});

test('the location and maps libraries compile against the same Play services', () => {
  expect(rootBuild).toContain(' playServicesLocationVersion = "21.3.0"');
  expect(rootBuild).toContain(' googlePlayServicesLocationVersion = "21.3.0"');
});

test('the SQLite library is patched not to call jcenter(), which Gradle 9 lacks', () => {
  const build = textOf('node_modules/react-native-sqlite-storage/platforms/android/build.gradle');
  expect(build).not.toContain('jcenter');
});

test('the Maps key goes from .env into the manifest', () => {
  expect(appBuild).toContain(
    '["googleMapsApiKey"] = project.env.get("GOOGLE_MAPS_API_KEY_ANDROID")',
  );
  expect(manifest).toContain('geo.API_KEY" android:value="${googleMapsApiKey}"');
});

test('react-native-screens takes over fragments before the activity is restored', () => {
  const activity = textOf(`${MAIN}/java/app/whistlestop/MainActivity.kt`);
  expect(activity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/);
});

test.each(FONTS)('%s is linked', font => {
  const linked = bytesOf(`${MAIN}/assets/fonts/${font}`);
  expect(linked.equals(bytesOf(`assets/fonts/${font}`))).toBe(true);
});

test.each(['ic_launcher_foreground', 'ic_notification'])("%s has the icon's paths", name => {
  const paths = textOf(`${MAIN}/res/drawable/${name}.xml`).match(/(?<=pathData=")[^"]+/g);
  expect(paths).toEqual([...textOf('assets/icon.svg').match(/(?<= d=")[^"]+/g)]);
});
