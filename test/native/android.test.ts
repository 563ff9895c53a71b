import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/components/theme/tokens';
import { listMatches, readProjectFile, readXmlFile } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const manifest = readXmlFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const mainActivity = readProjectFile(`${MAIN_DIRECTORY}/java/org/joulekit/app/MainActivity.kt`);
const buildScript = readProjectFile('android/app/build.gradle');

test.each([
  ['application id', buildScript, 'applicationId "org.joulekit.app"'],
  ['version', buildScript, `versionName "${version}"`],
  ['component name', mainActivity, `getMainComponentName(): String = "${name}"`],
  ['display name', readXmlFile(`${MAIN_DIRECTORY}/res/values/strings.xml`), `>${displayName}<`],
])('the %s agrees with the project', (_name, text, expected) => {
  expect(text).toContain(expected);
});

describe('privacy', () => {
  test('the main manifest requests only INTERNET', () => {
    expect(listMatches(manifest, /<uses-permission android:name="([^"]+)" \/>/g)).toEqual([
      'android.permission.INTERNET',
    ]);
  });

  test('the release manifest removes INTERNET', () => {
    expect(readXmlFile('android/app/src/release/AndroidManifest.xml')).toContain(
      '"android.permission.INTERNET" tools:node="remove"',
    );
  });

  test.each([
    '"android.permission.ACCESS_WIFI_STATE" tools:node="remove"',
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    '"android.webkit.WebView.MetricsOptOut" android:value="true"',
    '"android.webkit.WebView.EnableSafeBrowsing" android:value="false"',
  ])('the main manifest has %s', setting => {
    expect(manifest).toContain(setting);
  });
});

test('the release build type does not use the debug key', () => {
  expect(listMatches(buildScript, /release \{\s+signingConfig = (\S+)/g)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});

test.each(['fontScale', 'locale', 'orientation', 'screenSize', 'uiMode'])(
  'a change of %s does not recreate the activity',
  change => {
    expect(listMatches(manifest, /android:configChanges="([^"]+)"/g)[0].split('|')).toContain(
      change,
    );
  },
);

test('the fragment factory is set before super.onCreate', () => {
  expect(mainActivity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('edge-to-edge is enabled', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('the fonts are packaged as assets', () => {
  expect(buildScript).toContain('assets.srcDirs += ["../../assets/native"]');
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])('the colours in %s equal the theme tokens', (directory, { background, primary }) => {
  const resources = readXmlFile(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`);
  expect(resources).toContain(`<color name="background">${background}</color>`);
  expect(resources).toContain(`<color name="primary">${primary}</color>`);
});
