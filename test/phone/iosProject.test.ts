import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from 'plist';
import sharp from 'sharp';
import { fonts } from '@/theme/metrics';
import app from '../../app.json';

const read = file => readFileSync(path.join('ios', file), 'utf8');
const info = plist.parse(read('Kerbkey/Info.plist'));
const { objects, rootObject } = parse(
  read('Kerbkey.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];
const target = objects[project.targets[0]];

const configurations = ({ buildConfigurationList }) =>
  objects[buildConfigurationList].buildConfigurations.map(id => objects[id]);

const builtBy = isa =>
  target.buildPhases
    .map(id => objects[id])
    .find(phase => phase.isa === isa)
    .files.map(id => objects[objects[id].fileRef])
    .map(file => file.name ?? file.path);

function filesUnder(id, folder) {
  const { children, path: own = '', sourceTree } = objects[id];
  const here = path.join(folder, own);
  if (sourceTree !== '<group>' || own === 'Pods') {
    return [];
  }
  return children ? children.flatMap(child => filesUnder(child, here)) : [here];
}

test('every file that the project names exists', () => {
  const files = filesUnder(project.mainGroup, 'ios');
  expect(files).toContain(path.normalize('src/assets/fonts/Inter-Bold.ttf'));
  expect(files.filter(file => !existsSync(file))).toEqual([]);
});

test('its name, id and version are those of the app', () => {
  expect(info.CFBundleDisplayName).toBe(app.displayName);
  expect(read('Kerbkey/SceneDelegate.swift')).toContain(
    `withModuleName: "${app.name}"`,
  );
  for (const { baseConfigurationReference } of configurations(project)) {
    expect(read(objects[baseConfigurationReference].path)).toContain(
      `MARKETING_VERSION = ${app.version}\n`,
    );
  }
  for (const { buildSettings } of configurations(target)) {
    expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('com.kerbkey.app');
    expect(buildSettings).not.toHaveProperty('MARKETING_VERSION');
  }
});

test('it starts through a scene delegate', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, name] = scene.UISceneDelegateClassName.split('.');
  expect(builtBy('PBXSourcesBuildPhase')).toContain(`${name}.swift`);
});

test('every font of the theme is shipped and registered, as are the icons', () => {
  const files = Object.values(fonts).map(font => `${font}.ttf`);
  expect(builtBy('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining(files),
  );
  expect(info.UIAppFonts.sort()).toEqual([...files, 'Ionicons.ttf'].sort());
});

test('it asks only for the permissions it uses, with reasons in both languages', () => {
  const asked = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(asked).toEqual([
    'NSCameraUsageDescription',
    // Never asked, but the App Store wants it for a call that geolocation links.
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  const french = read('Kerbkey/fr.lproj/InfoPlist.strings');
  for (const key of asked) {
    expect(read('Kerbkey/en.lproj/InfoPlist.strings')).toContain(
      `"${key}" = "${info[key]}";`,
    );
    expect(french).toMatch(new RegExp(`^"${key}" = "[^"]+";$`, 'm'));
    expect(french).not.toContain(info[key]);
  }
  expect(builtBy('PBXResourcesBuildPhase')).toContain('InfoPlist.strings');
  expect(project.knownRegions).toContain('fr');
});

test('it is entitled to Sign in with Apple and to its links', () => {
  for (const { buildSettings } of configurations(target)) {
    expect(plist.parse(read(buildSettings.CODE_SIGN_ENTITLEMENTS))).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:$(LINK_HOST)'],
    });
  }
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['kerbkey']);
});

test('it ships a privacy manifest, tracks nobody and refuses cleartext to the internet', () => {
  const privacy = plist.parse(read('Kerbkey/PrivacyInfo.xcprivacy'));
  expect(builtBy('PBXResourcesBuildPhase')).toContain('PrivacyInfo.xcprivacy');
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).not.toEqual([]);
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('its icon is one that the App Store accepts', async () => {
  const icon = sharp(
    'ios/Kerbkey/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
