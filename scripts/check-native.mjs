// Checks the native sources and the output of `expo prebuild` without either platform's SDK.
// Requires ktlint, xmllint and a python3 with tree-sitter-swift; see docs/building-for-a-phone.md.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';

import plistModule from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, IOSConfig } = configPlugins;
const { unquote } = IOSConfig.XcodeUtils;

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const MODULE_DIRECTORY = path.join(ROOT, 'modules/togs-widget');
const APP_GROUP = 'group.app.togs.wardrobe';
const EXTENSION_TARGET_NAME = 'TogsWidgetExtension';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'togs-prebuild-'));
const resolvePath = (...segments) => path.join(projectDirectory, ...segments);
const readText = (filePath) => readFileSync(resolvePath(filePath), 'utf8');
const readPlist = (filePath) => plistModule.default.parse(readText(filePath));

function spawnCommand(command, commandArguments, environment = {}) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment };
  return spawnSync(command, commandArguments, { cwd: projectDirectory, env, encoding: 'utf8' });
}

function runCommand(command, commandArguments) {
  const { status, error, stdout, stderr } = spawnCommand(command, commandArguments);
  assert.equal(status, 0, `${command} failed: ${error?.message ?? stdout + stderr}`);
  return stdout;
}

function listFiles(directory, extension) {
  const filePaths = readdirSync(directory, { recursive: true }).filter((name) => name.endsWith(extension));
  assert.notEqual(filePaths.length, 0, `${directory} has no ${extension} file`);
  return filePaths.map((filePath) => path.join(directory, filePath));
}

function resolveLinkedModules(platform) {
  const output = runCommand('npx', ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json']);
  return JSON.parse(output).modules;
}

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(path.join(ROOT, name), resolvePath(name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), resolvePath('node_modules'), 'junction');
  runCommand('npx', ['expo', 'prebuild', '--no-install']);
  // The assertions then also prove that the plugins add nothing twice.
  runCommand('npx', ['expo', 'prebuild', '--no-install', '--no-clean']);
});

after(() => rmSync(projectDirectory, { recursive: true }));

describe('sources', () => {
  it('parses every Swift file', () => {
    runCommand('python3', [
      path.join(ROOT, 'scripts/check-native.py'),
      ...listFiles(MODULE_DIRECTORY, '.swift'),
    ]);
  });

  it('passes ktlint', () => {
    runCommand('ktlint', listFiles(resolvePath('modules'), '.kt'));
  });

  it('has well-formed XML', () => {
    const generatedFiles = listFiles(resolvePath('android/app/src/main'), '.xml');
    runCommand('xmllint', ['--noout', ...listFiles(MODULE_DIRECTORY, '.xml'), ...generatedFiles]);
  });
});

describe('iOS project', () => {
  let project;
  let infoPlist;
  const findTarget = (name) => IOSConfig.Target.findNativeTargetByName(project, name)[1];
  const listPhaseFiles = (target, type, name) => {
    const { value } = target.buildPhases.find(({ comment }) => comment === name);
    return project.hash.project.objects[type][value].files.map(({ comment }) =>
      unquote(comment.split(' in ')[0]),
    );
  };

  before(() => {
    project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    infoPlist = readPlist('ios/Togs/Info.plist');
  });

  it('has the app and one widget extension', () => {
    const targets = IOSConfig.Target.getNativeTargets(project);
    assert.deepEqual(
      targets.map(([, { name, productType }]) => [unquote(name), unquote(productType)]),
      [
        ['Togs', 'com.apple.product-type.application'],
        [EXTENSION_TARGET_NAME, 'com.apple.product-type.app-extension'],
      ],
    );
  });

  it('builds the extension before the app', () => {
    assert.equal(findTarget('Togs').dependencies.length, 1);
  });

  it('embeds the extension before the script phases', () => {
    const app = findTarget('Togs');
    const phaseNames = app.buildPhases.map(({ comment }) => comment);
    assert.deepEqual(listPhaseFiles(app, 'PBXCopyFilesBuildPhase', 'Copy Files'), [
      `${EXTENSION_TARGET_NAME}.appex`,
    ]);
    assert.equal(phaseNames.indexOf('Copy Files'), phaseNames.indexOf('Resources') + 1);
  });

  it('compiles every extension source and the shared storage file', () => {
    const expected = [...readdirSync(path.join(MODULE_DIRECTORY, 'ios-extension')), 'WidgetStorage.swift'];
    const sources = listPhaseFiles(findTarget(EXTENSION_TARGET_NAME), 'PBXSourcesBuildPhase', 'Sources');
    assert.deepEqual(sources.sort(), expected.sort());
    for (const name of sources) assert.ok(existsSync(resolvePath('ios', EXTENSION_TARGET_NAME, name)), name);
  });

  it('bundles the fonts that the extension declares', () => {
    assert.deepEqual(
      listPhaseFiles(findTarget(EXTENSION_TARGET_NAME), 'PBXResourcesBuildPhase', 'Resources'),
      readPlist(`ios/${EXTENSION_TARGET_NAME}/${EXTENSION_TARGET_NAME}-Info.plist`).UIAppFonts,
    );
  });

  it('points both configurations of the extension at its own identifier and files', () => {
    for (const buildConfiguration of ['Debug', 'Release']) {
      const options = { targetName: EXTENSION_TARGET_NAME, buildConfiguration };
      const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, options);
      assert.equal(unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER), 'app.togs.wardrobe.widget');
      assert.equal(unquote(buildSettings.PRODUCT_NAME), EXTENSION_TARGET_NAME);
      assert.ok(existsSync(resolvePath('ios', unquote(buildSettings.INFOPLIST_FILE))));
      assert.ok(existsSync(resolvePath('ios', unquote(buildSettings.CODE_SIGN_ENTITLEMENTS))));
    }
  });

  it('entitles both targets to the App Group and to nothing else', () => {
    for (const name of ['Togs', EXTENSION_TARGET_NAME]) {
      const entitlements = { ...readPlist(`ios/${name}/${name}.entitlements`) };
      assert.deepEqual(entitlements, { 'com.apple.security.application-groups': [APP_GROUP] });
    }
  });

  it('gives both targets the same App Group and versions', () => {
    const extensionInfoPlist = readPlist(`ios/${EXTENSION_TARGET_NAME}/${EXTENSION_TARGET_NAME}-Info.plist`);
    assert.equal(infoPlist.TogsAppGroup, APP_GROUP);
    for (const key of ['TogsAppGroup', 'CFBundleShortVersionString', 'CFBundleVersion']) {
      assert.equal(extensionInfoPlist[key], infoPlist[key], key);
    }
  });

  it('has a usage description only for the APIs that the binary links', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      // expo-dev-client removes this key from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // expo-location links Core Motion.
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('adopts the UIScene life cycle', () => {
    assert.ok(infoPlist.UIApplicationSceneManifest);
    assert.match(readText('ios/Togs/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  });

  it('allows background refresh', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ['fetch', 'processing']);
  });

  it('includes the records in device backups', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  it('opens the togs scheme', () => {
    assert.ok(infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('togs')));
  });

  it('autolinks the widget module', () => {
    const { pods } = resolveLinkedModules('apple').find(({ packageName }) => packageName === 'togs-widget');
    assert.deepEqual(
      pods.map(({ podName }) => podName),
      ['TogsWidget'],
    );
  });

  it("registers the date picker's view and not its rejected module provider", () => {
    const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    runCommand('node', [script, '--path', '.', '--targetPlatform', 'ios', '--outputPath', 'codegen']);
    const readGenerated = (name) => readFileSync(listFiles(resolvePath('codegen'), name)[0], 'utf8');
    assert.match(readGenerated('RCTThirdPartyComponentsProvider.mm'), /RNDatePicker/);
    assert.doesNotMatch(readGenerated('RCTModuleProviders.mm'), /RNDatePicker/);
  });
});

describe('Android project', () => {
  let manifest;
  let application;

  before(async () => {
    const manifestPath = resolvePath('android/app/src/main/AndroidManifest.xml');
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  });

  it('declares the widget receiver once', () => {
    const [receiver, ...otherReceivers] = application.receiver;
    assert.deepEqual(otherReceivers, []);
    assert.equal(receiver.$['android:name'], 'app.togs.widget.OutfitWidgetProvider');
    assert.equal(receiver['meta-data'][0].$['android:resource'], '@xml/togs_widget_info');
  });

  it('requests only the permissions that the app uses', () => {
    const permissions = manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    // The camera and notification permissions are merged in from the libraries' manifests.
    assert.deepEqual(permissions.map(({ $ }) => $['android:name']).sort(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      // expo-image-picker's camera requires it on Android 9 and earlier.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('backs up the records and the images together', () => {
    assert.equal(application.$['android:allowBackup'], 'true');
    for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
      const rules = readText(`android/app/src/main/res/${application.$[attribute].slice(1)}.xml`);
      assert.match(rules, /domain="database" path="RKStorage"/);
      assert.match(rules, /domain="file" path="images"/);
    }
  });

  it('keeps a left-to-right layout in every system language', () => {
    assert.match(readText('android/app/src/main/res/values/strings.xml'), /_supportsRTL"[^>]*>false</);
  });

  it('raises the AsyncStorage limit', () => {
    assert.deepEqual(readText('android/gradle.properties').match(/AsyncStorage_db_size.*/g), [
      'AsyncStorage_db_size_in_MB=64',
    ]);
  });

  it('opens the togs scheme', () => {
    assert.ok(AndroidConfig.Scheme.hasScheme('togs', manifest));
  });

  it('autolinks the widget module', () => {
    const module = resolveLinkedModules('android').find(({ packageName }) => packageName === 'togs-widget');
    assert.match(JSON.stringify(module.projects), /app\.togs\.widget\.TogsWidgetModule/);
  });
});

describe('production build', () => {
  const EMPTY_URLS = { EXPO_PUBLIC_API_URL: '', EXPO_PUBLIC_WEATHER_URL: '' };
  const EXPECTED_MESSAGE = /requires an https URL in EXPO_PUBLIC_API_URL and EXPO_PUBLIC_WEATHER_URL/;

  it('stops expo export when the server URLs are missing', () => {
    const { status, stderr } = spawnCommand('npx', ['expo', 'export'], EMPTY_URLS);
    assert.notEqual(status, 0);
    assert.match(stderr, EXPECTED_MESSAGE);
  });

  it("stops an EAS worker's prebuild when the server URLs are missing", () => {
    const environment = { ...EMPTY_URLS, EAS_BUILD_PROFILE: 'production' };
    const { status, stderr } = spawnCommand(
      'npx',
      ['expo', 'prebuild', '--no-install', '--no-clean'],
      environment,
    );
    assert.notEqual(status, 0);
    assert.match(stderr, EXPECTED_MESSAGE);
  });
});
