import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { expo } from './expo';

/** Hermes's compiler is not built for Linux on Arm. */
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function exportedModules(platform) {
  const output = temporaryFolder();
  expo([
    'export',
    '--platform',
    platform,
    '--output-dir',
    output,
    ...BYTECODE_FLAGS,
    '--source-maps',
  ]);
  const folder = path.join(output, '_expo/static/js', platform);
  const sourceMap = readdirSync(folder).find((file) => file.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(folder, sourceMap), 'utf8')).sources;
}

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  let modules;

  beforeAll(() => {
    modules = exportedModules(platform);
  });

  it('holds the native adapters', () => {
    expect(modules).toContain('/native/map/createMap.tsx');
  });

  it('holds no development, test or server code', () => {
    expect(modules.filter((file) => /^\/(dev|test|bench|server)\//.test(file))).toEqual([]);
  });

  it('holds none of the libraries of the preview', () => {
    expect(
      modules.filter((file) => /\/(maplibre-gl|react-native-web|@sqlite\.org)\//.test(file)),
    ).toEqual([]);
  });
});

it('refuses to export a release whose feed is not https', () => {
  const args = ['export', '--output-dir', temporaryFolder()];

  expect(() => expo(args, { feedUrl: 'http://feed.example.org' })).toThrow('https address');
});
