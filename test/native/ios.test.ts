import { readdirSync, readFileSync } from 'node:fs';
import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/components/theme/tokens';
import { listMatches, readProjectFile, readXmlFile, resolveProjectPath } from './projectFiles';

const ASSET_DIRECTORY = 'ios/Joulekit/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readXmlFile('ios/Joulekit/Info.plist');
const xcodeProject = readProjectFile('ios/Joulekit.xcodeproj/project.pbxproj');
const fontFileNames = readdirSync(resolveProjectPath('assets/native/fonts')).filter(fileName =>
  fileName.endsWith('.ttf'),
);
const [androidVersionCode] = listMatches(
  readProjectFile('android/app/build.gradle'),
  /versionCode (\d+)/g,
);

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', 'org.joulekit.app'],
  ['MARKETING_VERSION', version],
  ['CURRENT_PROJECT_VERSION', androidVersionCode],
  ['TARGETED_DEVICE_FAMILY', '1,2'],
])('%s is %s in Debug and Release', (setting, expected) => {
  const values = listMatches(xcodeProject, new RegExp(`${setting} = "?([^";]+)"?;`, 'g'));
  expect(values).toEqual([expected, expected]);
});

test('the display name agrees with app.json', () => {
  expect(infoPlist).toContain(`<key>CFBundleDisplayName</key><string>${displayName}</string>`);
});

test('the scene delegate starts the component that app.json names', () => {
  expect(infoPlist).toContain('<string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>');
  expect(readProjectFile('ios/Joulekit/SceneDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

test('an iPhone rotates to landscape', () => {
  const [orientations] = listMatches(infoPlist, /Orientations<\/key><array>(.*?)<\/array>/g);
  expect(listMatches(orientations, /UIInterfaceOrientation(\w+)/g).sort()).toEqual([
    'LandscapeLeft',
    'LandscapeRight',
    'Portrait',
  ]);
});

describe('privacy', () => {
  test.each([
    '<key>NSPrivacyTracking</key><false/>',
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
  ])('the privacy manifest has %s', entry => {
    expect(readXmlFile('ios/Joulekit/PrivacyInfo.xcprivacy')).toContain(entry);
  });

  test('Info.plist has no usage description', () => {
    expect(infoPlist).not.toContain('UsageDescription');
  });

  test('App Transport Security is enabled', () => {
    expect(infoPlist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  });
});

test('UIAppFonts lists every text font and the icon font', () => {
  expect(listMatches(infoPlist, /<string>([^<]+\.ttf)</g).sort()).toEqual(
    [...fontFileNames, 'MaterialDesignIcons.ttf'].sort(),
  );
});

test.each([...fontFileNames, 'PrivacyInfo.xcprivacy'])('%s is a bundle resource', fileName => {
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
});

test('the app icon has no alpha channel', () => {
  const png = readFileSync(resolveProjectPath(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`));
  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test.each([
  ['BackgroundColor', 'background'],
  ['AccentColor', 'primary'],
] as const)('%s equals the light and dark %s tokens', (assetName, role) => {
  const colorSet: { colors: { color: { components: Record<string, string> } }[] } = JSON.parse(
    readProjectFile(`${ASSET_DIRECTORY}/${assetName}.colorset/Contents.json`),
  );
  const hexColors = colorSet.colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });
  expect(hexColors).toEqual([LIGHT_COLORS[role], DARK_COLORS[role]]);
});
