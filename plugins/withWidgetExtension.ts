import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import type { ExpoConfig } from 'expo/config';
import { IOSConfig, withXcodeProject, type ConfigPlugin, type XcodeProject } from 'expo/config-plugins';

const TARGET_NAME = 'TogsWidgetExtension';
const INFO_PLIST_NAME = `${TARGET_NAME}-Info.plist`;
const ENTITLEMENTS_NAME = `${TARGET_NAME}.entitlements`;

const SOURCE_PATHS = [
  'modules/togs-widget/ios/WidgetStorage.swift',
  'modules/togs-widget/ios-extension/OutfitTimelineProvider.swift',
  'modules/togs-widget/ios-extension/OutfitWidget.swift',
  'modules/togs-widget/ios-extension/OutfitWidgetView.swift',
  'modules/togs-widget/ios-extension/WidgetPayload.swift',
  'modules/togs-widget/ios-extension/WidgetTheme.swift',
];
const FONT_PATHS = ['Regular', 'SemiBold', 'Bold'].map(
  (weight) => `assets/fonts/PlusJakartaSans-${weight}.ttf`,
);
const SOURCE_NAMES = SOURCE_PATHS.map((filePath) => path.basename(filePath));
const FONT_NAMES = FONT_PATHS.map((filePath) => path.basename(filePath));

function getBundleIdentifier(config: ExpoConfig): string {
  return `${config.ios?.bundleIdentifier}.widget`;
}

function createEntitlements(appGroup: string): Record<string, string[]> {
  return { 'com.apple.security.application-groups': [appGroup] };
}

function createInfoPlist(config: ExpoConfig, appGroup: string): object {
  return {
    CFBundleDevelopmentRegion: '$(DEVELOPMENT_LANGUAGE)',
    CFBundleDisplayName: config.name,
    CFBundleExecutable: '$(EXECUTABLE_NAME)',
    CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
    CFBundleInfoDictionaryVersion: '6.0',
    CFBundleName: '$(PRODUCT_NAME)',
    CFBundlePackageType: '$(PRODUCT_BUNDLE_PACKAGE_TYPE)',
    // The App Store requires both versions to equal the app's.
    CFBundleShortVersionString: IOSConfig.Version.getVersion(config),
    CFBundleVersion: IOSConfig.Version.getBuildNumber(config),
    NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
    TogsAppGroup: appGroup,
    UIAppFonts: FONT_NAMES,
  };
}

/** Xcode reports a dependency cycle when an extension is embedded after a script that reads the app bundle. */
function moveEmbedPhaseAfterResources(project: XcodeProject): void {
  const phases: { comment: string }[] = project.getFirstTarget().firstTarget.buildPhases;
  const resourcesIndex = phases.findIndex(({ comment }) => comment === 'Resources');
  const embedIndex = phases.findIndex(({ comment }) => comment === 'Copy Files');
  phases.splice(resourcesIndex + 1, 0, ...phases.splice(embedIndex, 1));
}

function addTarget(project: XcodeProject, config: ExpoConfig): void {
  const { objects } = project.hash.project;
  // addTarget skips the app's dependency on the extension when these sections are missing.
  objects.PBXTargetDependency ??= {};
  objects.PBXContainerItemProxy ??= {};
  const { uuid } = project.addTarget(TARGET_NAME, 'app_extension', TARGET_NAME, getBundleIdentifier(config));
  moveEmbedPhaseAfterResources(project);

  const fileNames = [...SOURCE_NAMES, ...FONT_NAMES, INFO_PLIST_NAME, ENTITLEMENTS_NAME];
  const group = project.addPbxGroup(fileNames, TARGET_NAME, TARGET_NAME);
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
  project.addBuildPhase(SOURCE_NAMES, 'PBXSourcesBuildPhase', 'Sources', uuid);
  project.addBuildPhase([], 'PBXFrameworksBuildPhase', 'Frameworks', uuid);
  project.addBuildPhase(FONT_NAMES, 'PBXResourcesBuildPhase', 'Resources', uuid);
}

function hasTarget(project: XcodeProject): boolean {
  return IOSConfig.Target.getNativeTargets(project).some(
    ([, { name }]) => IOSConfig.XcodeUtils.unquote(name) === TARGET_NAME,
  );
}

/** The deployment target is inherited from the project. */
function setBuildSettings(project: XcodeProject, config: ExpoConfig): void {
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    target.buildConfigurationList,
  );
  for (const [, { buildSettings }] of configurations) {
    Object.assign(buildSettings, {
      APPLICATION_EXTENSION_API_ONLY: 'YES',
      CODE_SIGN_ENTITLEMENTS: `"${TARGET_NAME}/${ENTITLEMENTS_NAME}"`,
      SWIFT_VERSION: '5.0',
      TARGETED_DEVICE_FAMILY: '1',
      ...(config.ios?.appleTeamId && { DEVELOPMENT_TEAM: config.ios.appleTeamId }),
    });
  }
}

/** EAS creates signing credentials before prebuild, so it learns of the target from the config. */
function declareForEas(config: ExpoConfig, appGroup: string): ExpoConfig {
  const extension = {
    targetName: TARGET_NAME,
    bundleIdentifier: getBundleIdentifier(config),
    entitlements: createEntitlements(appGroup),
  };
  const build = { experimental: { ios: { appExtensions: [extension] } } };
  return { ...config, extra: { ...config.extra, eas: { ...config.extra?.eas, build } } };
}

/** Adds the WidgetKit extension to the Xcode project. A repeated prebuild only refreshes its files and settings. */
const withWidgetExtension: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) =>
  withXcodeProject(declareForEas(config, appGroup), (modConfig) => {
    const { modResults: project, modRequest } = modConfig;
    const directory = path.join(modRequest.platformProjectRoot, TARGET_NAME);
    mkdirSync(directory, { recursive: true });
    for (const filePath of [...SOURCE_PATHS, ...FONT_PATHS]) {
      copyFileSync(
        path.join(modRequest.projectRoot, filePath),
        path.join(directory, path.basename(filePath)),
      );
    }
    writeFileSync(path.join(directory, INFO_PLIST_NAME), plist.build(createInfoPlist(modConfig, appGroup)));
    writeFileSync(path.join(directory, ENTITLEMENTS_NAME), plist.build(createEntitlements(appGroup)));

    if (!hasTarget(project)) addTarget(project, modConfig);
    setBuildSettings(project, modConfig);
    return modConfig;
  });

export default withWidgetExtension;
