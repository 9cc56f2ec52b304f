import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';
import { OFFLINE_FOLDER } from '@/common/offlineFolder';

/** MapLibre keeps up to 50 MB of viewed tiles in this file. On iOS it excludes the file itself. */
const TILE_CACHE = 'mbgl-offline.db';

const EXCLUDE = [`${OFFLINE_FOLDER}/`, TILE_CACHE]
  .map((excluded) => `<exclude domain="file" path="${excluded}" />`)
  .join('');

/** Android 11 and earlier read the first file, and later versions the second. */
const ANDROID_RULES = {
  backup_rules: `<full-backup-content>${EXCLUDE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${EXCLUDE}</cloud-backup></data-extraction-rules>`,
};

const EXCLUDE_IN_SWIFT = `    var offlineFolder = URL.documentsDirectory.appending(path: "${OFFLINE_FOLDER}", directoryHint: .isDirectory)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: offlineFolder, withIntermediateDirectories: true)
    try? offlineFolder.setResourceValues(notBackedUp)`;

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, rules] of Object.entries(ANDROID_RULES)) {
        await writeFile(
          path.join(folder, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
        );
      }
      return project;
    },
  ]);

const withAndroidRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifest;
  });

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      tag: 'snowblaze-backup',
      comment: '//',
      src: appDelegate.modResults.contents,
      newSrc: EXCLUDE_IN_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
    }).contents;
    return appDelegate;
  });

/**
 * Keeps downloads out of the phone's backup. Android skips the whole backup of an app that holds
 * over 25 MB, tours and all, and Apple refuses apps that send maps to iCloud.
 */
const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidRuleFiles, withAndroidRulesInManifest, withIosExclusion]);

export default withBackupRules;
