import path from 'node:path';
import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
  type XcodeProject,
} from 'expo/config-plugins';
import { layOutMapAssets } from './mapAssets';

/** The map reads this folder as `asset://map`. */
const FOLDER = 'map';

const withAndroidAssets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const { platformProjectRoot } = project.modRequest;
      await layOutMapAssets(path.join(platformProjectRoot, 'app/src/main/assets', FOLDER));
      return project;
    },
  ]);

const withIosAssets: ConfigPlugin = (config) =>
  withXcodeProject(config, async (project) => {
    await layOutMapAssets(path.join(project.modRequest.platformProjectRoot, FOLDER));
    if (!project.modResults.hasFile(FOLDER)) addFolderReference(project.modResults);
    return project;
  });

/** Xcode copies a folder reference whole, where it would flatten the files of a group. */
function addFolderReference(project: XcodeProject): void {
  IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
  project.addResourceFile(FOLDER, {
    lastKnownFileType: 'folder',
    target: project.getFirstTarget().uuid,
  });
}

/** Ships the map's glyphs and sprite inside the app, so that labels and icons never need a network. */
const withMapAssets: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidAssets, withIosAssets]);

export default withMapAssets;
