const {writeFile} = require('node:fs/promises');
const path = require('node:path');

const {default: plist} = require('@expo/plist');
const {IOSConfig, withXcodeProject} = require('expo/config-plugins');

/** The name of the target, group and directory that expo-widgets creates. */
const TARGET_NAME = 'ExpoWidgetsTarget';
const FILE_NAME = 'PrivacyInfo.xcprivacy';

function addManifestResource(project) {
  const targetUuid = project.findTargetKey(TARGET_NAME);
  if (!targetUuid) {
    throw new Error(`The target ${TARGET_NAME} is missing. List this plugin before expo-widgets in app.json, because mods run in reverse order.`);
  }
  // Without a phase of its own, the file would be added to the app's.
  if (!project.buildPhase('Resources', targetUuid)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  IOSConfig.XcodeUtils.addResourceFileToGroup({filepath: FILE_NAME, groupName: TARGET_NAME, isBuildFile: true, project, targetUuid});
}

/**
 * Gives the widget extension its own privacy manifest, which App Store Connect requires of each executable.
 * The extension links the same required-reason APIs as the app, and collects no data.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, async modConfig => {
    addManifestResource(modConfig.modResults);
    const manifest = {...modConfig.ios.privacyManifests, NSPrivacyCollectedDataTypes: []};
    await writeFile(path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME, FILE_NAME), plist.build(manifest));
    return modConfig;
  });
};
