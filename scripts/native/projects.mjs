import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { AndroidConfig, IOSConfig, XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const APP_ID = 'app.wareboard';
const APP_VERSION = require('../../package.json').version;
const FONT_FILE_NAMES = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));
const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
const FORBIDDEN_RELEASE_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Takes requirements keyed by their description, and returns the unmet ones as problems. */
function listUnmetRequirements(requirements) {
  return Object.keys(requirements)
    .filter(description => !requirements[description])
    .map(description => `Expected: ${description}`);
}

export function checkIosProject() {
  const info = plist.parse(readText('ios/Wareboard/Info.plist'));
  const privacy = plist.parse(readText('ios/Wareboard/PrivacyInfo.xcprivacy'));
  const project = IOSConfig.XcodeUtils.getPbxproj('.');
  const resourceNames = project.pbxResourcesBuildPhaseObj().files.map(file => file.comment);
  const hasResource = fileName => resourceNames.includes(`${fileName} in Resources`);
  const getSetting = name => String(project.getBuildProperty(name, 'Release')).replaceAll('"', '');

  return listUnmetRequirements({
    [`the bundle identifier is ${APP_ID}`]: getSetting('PRODUCT_BUNDLE_IDENTIFIER') === APP_ID,
    [`MARKETING_VERSION is ${APP_VERSION}`]: getSetting('MARKETING_VERSION') === APP_VERSION,
    'every font is a resource and is listed in UIAppFonts': FONT_FILE_NAMES.every(
      fileName => hasResource(fileName) && info.UIAppFonts.includes(fileName),
    ),
    'the launch storyboard is a resource': hasResource(`${info.UILaunchStoryboardName}.storyboard`),
    'Info.plist has a scene manifest': info.UIApplicationSceneManifest,
    'Info.plist explains camera use': info.NSCameraUsageDescription,
    'Info.plist explains photo library use': info.NSPhotoLibraryUsageDescription,
    'the Podfile sets up the camera permission': /^setup_permissions\(.*'Camera'/m.test(
      readText('ios/Podfile'),
    ),
    'the privacy manifest is a resource': hasResource('PrivacyInfo.xcprivacy'),
    'the privacy manifest declares no tracking and no collected data':
      !privacy.NSPrivacyTracking && privacy.NSPrivacyCollectedDataTypes.length === 0,
  });
}

export async function checkAndroidProject() {
  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const main = await readAndroidManifestAsync(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`);
  const release = await readAndroidManifestAsync('android/app/src/release/AndroidManifest.xml');
  const rules = await XML.readXMLAsync({
    path: `${ANDROID_MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
  });
  const application = getMainApplicationOrThrow(main).$;
  const buildScript = readText('android/app/build.gradle');
  const permissions = [main, release].flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const findPermission = name =>
    permissions.findLast(({ $ }) => $['android:name'] === `android.permission.${name}`)?.$;

  return listUnmetRequirements({
    [`applicationId is ${APP_ID}`]: buildScript.includes(`applicationId '${APP_ID}'`),
    [`versionName is ${APP_VERSION}`]: buildScript.includes(`versionName "${APP_VERSION}"`),
    'no build type names the debug signing key': !buildScript.includes('signingConfigs.debug'),
    [`the release removes ${FORBIDDEN_RELEASE_PERMISSIONS.join(', ')}`]:
      FORBIDDEN_RELEASE_PERMISSIONS.every(
        name => findPermission(name)?.['tools:node'] === 'remove',
      ),
    'CAMERA is undeclared, as the image picker requires': !findPermission('CAMERA'),
    'cloud backup is disabled':
      application['android:allowBackup'] === 'false' &&
      rules['data-extraction-rules']?.['cloud-backup'],
    'every font in assets/fonts has an identical Android copy': FONT_FILE_NAMES.every(fileName => {
      const copyPath = `${ANDROID_MAIN_DIRECTORY}/assets/fonts/${fileName}`;
      return (
        existsSync(copyPath) &&
        readFileSync(copyPath).equals(readFileSync(`assets/fonts/${fileName}`))
      );
    }),
    'the notification icon exists': existsSync(
      `${ANDROID_MAIN_DIRECTORY}/res/drawable-xxhdpi/ic_notification.png`,
    ),
    "Notifee's Maven repository is registered": readText('android/build.gradle').includes(
      '@notifee/react-native/android/libs',
    ),
  });
}
