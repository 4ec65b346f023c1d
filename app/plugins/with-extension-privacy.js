const { withXcodeProject } = require('expo/config-plugins');

const comment = 'PrivacyInfo.xcprivacy in Resources';

/**
 * Apple wants a privacy manifest in each executable's bundle, and expo-sharing gives its extension none,
 * so it gets the app's. List this before expo-sharing: the last plugin listed runs first.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const { PBXBuildFile, PBXFileReference, PBXResourcesBuildPhase } = project.hash.project.objects;
    const fileRef = Object.keys(PBXFileReference).find((id) =>
      PBXFileReference[id].path?.includes('PrivacyInfo.xcprivacy'),
    );
    const resources = project
      .pbxTargetByName('expo-sharing-extension')
      .buildPhases.map(({ value }) => PBXResourcesBuildPhase[value])
      .find(Boolean);
    if (!resources.files.some(({ value }) => PBXBuildFile[value].fileRef === fileRef)) {
      const value = project.generateUuid();
      PBXBuildFile[value] = { isa: 'PBXBuildFile', fileRef };
      resources.files.push({ value, comment });
    }
    return mod;
  });
