import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { expo, FEED_URL } from './expo';

const NOT_COPIED = ['.git', 'node_modules', 'var', 'android', 'ios'];

// Generating rewrites package.json and any native projects, so it works on a copy.
const project = temporaryFolder();

beforeAll(() => {
  for (const name of readdirSync('.').filter((entry) => !NOT_COPIED.includes(entry))) {
    cpSync(name, path.join(project, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  expo(['prebuild', '--no-install'], { cwd: project });
});

const read = (file) => readFileSync(path.join(project, file), 'utf8');

function androidManifest() {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(read('android/app/src/main/AndroidManifest.xml')).manifest;
}

describe('Android', () => {
  it('asks only for the permissions that the app uses', () => {
    const asked = androidManifest()['uses-permission'].filter(({ node }) => node !== 'remove');

    expect(asked.map(({ name }) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('backs the app up by our rules', () => {
    expect(androidManifest().application).toMatchObject({
      allowBackup: 'true',
      fullBackupContent: '@xml/backup_rules',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['backup_rules', 'data_extraction_rules'])('leaves downloads out in %s', (rules) => {
    expect(read(`android/app/src/main/res/xml/${rules}.xml`)).toContain(
      '<exclude domain="file" path="offline/" />',
    );
  });

  it.each(['backup_rules', 'data_extraction_rules'])('leaves the tile cache out in %s', (rules) => {
    expect(read(`android/app/src/main/res/xml/${rules}.xml`)).toContain(
      '<exclude domain="file" path="mbgl-offline.db" />',
    );
  });

  it('allows no plain http in a release', () => {
    expect(androidManifest().application.usesCleartextTraffic).toBeUndefined();
  });
});

describe('iOS', () => {
  it('asks only for the local network and for location while the app is in use', () => {
    expect(read('ios/Snowblaze/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('takes the local network out of a release, where nothing looks for Metro', () => {
    expect(read('ios/Snowblaze.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  it('keeps downloads out of iCloud', () => {
    expect(read('ios/Snowblaze/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  it('points MapLibre’s default host at our feed', () => {
    expect(read('ios/Snowblaze/Info.plist')).toMatch(
      new RegExp(`MLNTileServerBaseURL</key>\\s*<string>${FEED_URL}<`),
    );
  });

  it('adds the map’s assets as a folder, which keeps their paths', () => {
    expect(read('ios/Snowblaze.xcodeproj/project.pbxproj')).toMatch(
      /path = "?map"?;.*lastKnownFileType = folder/,
    );
  });
});

describe.each(['android/app/src/main/assets/map', 'ios/map'])('%s', (assets) => {
  it('holds all 256 glyph ranges of each font', () => {
    const glyphs = path.join(project, assets, 'glyphs');
    const counts = readdirSync(glyphs).map((font) => readdirSync(path.join(glyphs, font)).length);

    expect(new Set(counts)).toEqual(new Set([256]));
  });

  it.each(['sprite.json', 'sprite.png', 'sprite@2x.json', 'sprite@2x.png'])('holds %s', (file) => {
    expect(existsSync(path.join(project, assets, file))).toBe(true);
  });
});
