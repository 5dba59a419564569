import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import plist from '@expo/plist';
import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';

const FILE_NAME = 'PrivacyInfo.xcprivacy';
const EXTENSION = 'expo-sharing-extension';

/** Apple's codes for the reasons why an app uses an API that could also fingerprint a device. */
const REASON = {
  ownDefaults: 'CA92.1',
  appGroupDefaults: '1C8F.1',
  ownFiles: 'C617.1',
  pickedFiles: '3B52.1',
  elapsedTime: '35F9.1',
  roomToWrite: 'E174.1',
};

function manifestOf(reasonsByApi: Record<string, string[]>, analyticsData: string[]) {
  return {
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: Object.entries(reasonsByApi).map(([api, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: analyticsData.map((data) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${data}`,
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
    })),
  };
}

const APP_MANIFEST = manifestOf(
  {
    UserDefaults: [REASON.ownDefaults, REASON.appGroupDefaults],
    FileTimestamp: [REASON.ownFiles, REASON.pickedFiles],
    SystemBootTime: [REASON.elapsedTime],
    DiskSpace: [REASON.roomToWrite],
  },
  ['DeviceID', 'ProductInteraction'],
);

const EXTENSION_MANIFEST = manifestOf(
  { UserDefaults: [REASON.appGroupDefaults], FileTimestamp: [REASON.ownFiles] },
  [],
);

/**
 * Expo's own helper looks for a build phase named Resources. The extension's has another name, so
 * that helper would add the file to the app instead.
 */
function addToExtension(project: XcodeProject): void {
  // An earlier prebuild has added it.
  if (project.hasFile(FILE_NAME)) return;
  const target = project.findTargetKey(EXTENSION);
  if (!target) throw new Error('List with-privacy-manifests before expo-sharing in app.config.ts.');
  const file = project.addFile(FILE_NAME, project.findPBXGroupKey({ name: EXTENSION }));
  Object.assign(file, { uuid: project.generateUuid(), group: 'Resources' });
  project.addToPbxBuildFileSection(file);
  const resourcePhases = project.getPBXObject('PBXResourcesBuildPhase');
  for (const { value } of project.pbxNativeTargetSection()[target].buildPhases) {
    resourcePhases[value]?.files.push({ value: file.uuid, comment: `${FILE_NAME} in Resources` });
  }
}

/** The App Store refuses an upload unless the app and its share extension each have a manifest. */
const withPrivacyManifests: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const file = path.join(mod.modRequest.platformProjectRoot, EXTENSION, FILE_NAME);
    addToExtension(mod.modResults);
    await writeFile(file, plist.build(EXTENSION_MANIFEST));
    return IOSConfig.PrivacyInfo.setPrivacyInfo(mod, APP_MANIFEST);
  });

export default withPrivacyManifests;
