import {cp, mkdtemp, readFile, rm, symlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import {IOSConfig, XML} from 'expo/config-plugins';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {LANGUAGES} from '@veduta/domain/language';
import {APP_DIRECTORY, ROOT_DIRECTORY, runExpo} from '@veduta/test/operations/expoProject';

const APP_GROUP = 'group.app.veduta.weather';
const ANDROID_MAIN = 'android/app/src/main';
const NOTIFICATIONS_SERVICE_PATH = '../node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/service/NotificationsService.kt';
/** The App Store refuses an upload without the motion and photo library strings, because linked libraries refer to those APIs. */
const USAGE_DESCRIPTIONS = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription', 'NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];

let temporaryDirectory: string;

function readProjectFile(filePath: string) {
  return readFile(path.join(temporaryDirectory, 'app', filePath), 'utf8');
}

async function listMatches(filePath: string, pattern: RegExp) {
  return [...(await readProjectFile(filePath)).matchAll(pattern)].map(([, match]) => match).sort();
}

async function readPropertyList(filePath: string) {
  return plist.parse(await readProjectFile(filePath));
}

/** Lists the path of each file that Xcode copies into the bundle of `targetName`. */
function listTargetResources(targetName: string) {
  const project = IOSConfig.XcodeUtils.getPbxproj(path.join(temporaryDirectory, 'app'));
  const {PBXBuildFile, PBXFileReference, PBXResourcesBuildPhase} = project.hash.project.objects;
  const buildFiles = project.pbxTargetByName(targetName).buildPhases.flatMap(phase => PBXResourcesBuildPhase[phase.value]?.files ?? []);
  return buildFiles.map(file => PBXFileReference[PBXBuildFile[file.value].fileRef].path.replaceAll('"', ''));
}

// Prebuild writes into its project, so it runs on a copy.
beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'veduta-prebuild-'));
  const projectDirectory = path.join(temporaryDirectory, 'app');
  await cp(APP_DIRECTORY, projectDirectory, {recursive: true, filter: source => !['android', 'ios'].includes(path.relative(APP_DIRECTORY, source))});
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(temporaryDirectory, 'node_modules'));
  await runExpo(projectDirectory, ['prebuild', '--no-install']);
});

afterAll(() => rm(temporaryDirectory, {recursive: true}));

describe('iOS', () => {
  test('declares only the expected permissions', async () => {
    expect(await listMatches('ios/Veduta/Info.plist', /(\w+UsageDescription)/g)).toEqual(USAGE_DESCRIPTIONS);
  });

  test.each(LANGUAGES)('has every permission prompt in %s', async language => {
    expect(await listMatches(`ios/Veduta/Supporting/${language}.lproj/InfoPlist.strings`, /(\w+UsageDescription)/g)).toEqual(USAGE_DESCRIPTIONS);
  });

  test('has a widget extension target', async () => {
    expect(await listMatches('ios/Veduta.xcodeproj/project.pbxproj', /productType = "com\.apple\.product-type\.(.+)"/g)).toEqual(['app-extension', 'application']);
  });

  test('offers the widget in three sizes', async () => {
    expect(await readProjectFile('ios/ExpoWidgetsTarget/WeatherWidget.swift')).toContain('.supportedFamilies([.systemSmall, .systemMedium, .systemLarge])');
  });

  test.each(['Veduta', 'ExpoWidgetsTarget'])('the target %s is in the app group', async target => {
    expect(await readProjectFile(`ios/${target}/${target}.entitlements`)).toContain(APP_GROUP);
  });

  test('opens veduta:// links', async () => {
    expect(await readProjectFile('ios/Veduta/Info.plist')).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>veduta</);
  });

  test('allows the background task', async () => {
    const infoPlist = await readProjectFile('ios/Veduta/Info.plist');
    expect(infoPlist).toContain('<string>processing</string>');
    expect(infoPlist).toContain('com.expo.modules.backgroundtask.processing');
  });

  test('adopts the scene life cycle', async () => {
    const {UIApplicationSceneManifest} = await readPropertyList('ios/Veduta/Info.plist');
    expect(UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([{UISceneDelegateClassName: 'EXExpoAppSceneDelegate'}]);
  });

  test('gives the scene delegate its React Native factory', async () => {
    expect(await readProjectFile('ios/Veduta/AppDelegate.swift')).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  });

  test('starts only the JavaScript host at launch, without a root view', async () => {
    expect(await listMatches('ios/Veduta/AppDelegate.swift', /\.(initializeReactHost|startReactNative)\(/g)).toEqual(['initializeReactHost']);
  });

  test('reports the color scheme under the names that React Native observes', async () => {
    const constants = await readProjectFile('../node_modules/react-native/React/Base/RCTConstants.m');
    const [notificationName, userInfoKey] = [...constants.matchAll(/RCTUserInterfaceStyleDidChange\w+ =\s*@"(\w+)"/g)].map(([, name]) => name);
    expect(await listMatches('ios/Veduta/AppDelegate.swift', /(?:Notification\.Name\(|userInfo: \[)"(\w+)"/g)).toEqual([notificationName, userInfoKey]);
  });

  test('lets view controllers set the status bar', async () => {
    expect(await readPropertyList('ios/Veduta/Info.plist')).toMatchObject({UIViewControllerBasedStatusBarAppearance: true});
  });

  test('includes AsyncStorage in backups', async () => {
    expect(await readPropertyList('ios/Veduta/Info.plist')).toMatchObject({RCTAsyncStorageExcludeFromBackup: false});
  });

  test.each([
    ['Veduta', 'Veduta/PrivacyInfo.xcprivacy'],
    ['ExpoWidgetsTarget', 'PrivacyInfo.xcprivacy'],
  ])('the target %s bundles its own privacy manifest', (targetName, expectedPath) => {
    expect(listTargetResources(targetName).filter(filePath => filePath.endsWith('.xcprivacy'))).toEqual([expectedPath]);
  });

  test('the widget extension gives the app group as its reason for UserDefaults', async () => {
    const {NSPrivacyAccessedAPITypes} = await readPropertyList('ios/ExpoWidgetsTarget/PrivacyInfo.xcprivacy');
    expect(NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });

  test.each(['Veduta', 'ExpoWidgetsTarget'])('the privacy manifest of %s has each required-reason API', async target => {
    expect(await listMatches(`ios/${target}/PrivacyInfo.xcprivacy`, /NSPrivacyAccessedAPICategory(\w+)/g)).toEqual([
      'DiskSpace',
      'FileTimestamp',
      'SystemBootTime',
      'UserDefaults',
    ]);
  });
});

describe('Android', () => {
  const manifestPath = `${ANDROID_MAIN}/AndroidManifest.xml`;

  test('requests only the expected permissions', async () => {
    const permissions = await listMatches(manifestPath, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g);
    expect(permissions).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  });

  test('removes the unused permissions that libraries declare', async () => {
    const permissions = await listMatches(manifestPath, /android\.permission\.(\w+)"[^>]*tools:node="remove"/g);
    expect(permissions).toEqual(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED', 'SYSTEM_ALERT_WINDOW']);
  });

  const tokenRule = {include: [{$: {domain: 'file', path: 'device-token'}}]};

  test.each([
    ['fullBackupContent', {'full-backup-content': tokenRule}],
    ['dataExtractionRules', {'data-extraction-rules': {'cloud-backup': [tokenRule], 'device-transfer': [tokenRule]}}],
  ])('the rules named by %s back up only the device token', async (attributeName, expectedRules) => {
    const [resourceName] = await listMatches(manifestPath, new RegExp(`android:${attributeName}="@xml/(\\w+)"`, 'g'));
    expect(await XML.parseXMLAsync(await readProjectFile(`${ANDROID_MAIN}/res/xml/${resourceName}.xml`))).toEqual(expectedRules);
  });

  test('allows backups', async () => {
    expect(await readProjectFile(manifestPath)).toContain('android:allowBackup="true"');
  });

  test('declares the receiver of time zone changes', async () => {
    expect(await readProjectFile(manifestPath)).toMatch(
      /<receiver android:name="\.TimeZoneReceiver"[^>]*>\s*<intent-filter>\s*<action android:name="android\.intent\.action\.TIMEZONE_CHANGED"/,
    );
  });

  test('the time zone receiver uses only methods that expo-notifications leaves open', async () => {
    const methodNames = await listMatches(`${ANDROID_MAIN}/java/app/veduta/weather/TimeZoneReceiver.kt`, /(\w+)\(context/g);
    const openMethodNames = await listMatches(NOTIFICATIONS_SERVICE_PATH, /^ {2}open fun (\w+)\(context: Context, intent: Intent\)/gm);
    expect(methodNames.filter(name => openMethodNames.includes(name))).toEqual(['handleIntent', 'onSetupScheduledNotifications']);
  });

  test('has a receiver for each widget size', async () => {
    expect(await listMatches(manifestPath, /<receiver android:name="[\w.]*\.widget\.(\w+)"/g)).toEqual(['LargeWeather', 'MediumWeather', 'SmallWeather']);
  });

  test.each(['smallweather', 'mediumweather', 'largeweather'])('redraws the widget %s every 30 minutes', async widgetName => {
    expect(await readProjectFile(`${ANDROID_MAIN}/res/xml/widgetprovider_${widgetName}.xml`)).toContain('android:updatePeriodMillis="1800000"');
  });

  test.each(LANGUAGES)('has the widget descriptions in %s', async language => {
    const pattern = /name="(widget_\w+)"/g;
    const expectedNames = await listMatches(`${ANDROID_MAIN}/res/values/strings.xml`, pattern);
    expect(await listMatches(`${ANDROID_MAIN}/res/values-b+${language}/strings.xml`, pattern)).toEqual(expectedNames);
  });

  test('opens veduta:// links', async () => {
    expect(await readProjectFile(manifestPath)).toContain('<data android:scheme="veduta"/>');
  });
});
