// Screens show some dates in the phone's own zone, which must not be that of whoever runs the tests.
process.env.TZ = 'UTC';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Packages that ship only as ES modules, which Jest must compile before it can load them. */
const ES_MODULES = [
  '@exodus',
  '@mapbox',
  '@maplibre',
  'flatbush',
  'flatqueue',
  'is-network-error',
  'jsts',
  'kdbush',
  'node-pg-migrate',
  'p-limit',
  'p-retry',
  'pbf',
  'quick-lru',
  'tinyqueue',
  'yocto-queue',
];
const REACT_NATIVE_MODULES = [
  '@gorhom',
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
];

const compileOnly = (packages) => [`/node_modules/(?!.*(${packages.join('|')}))`];

/** The checks on real data run only when a setting says where it is. */
const withoutRealData = [
  ...(process.env.SOURCES_DIR ? [] : ['\\.real\\.test\\.ts$']),
  ...(process.env.MONTHLY_PULLS_DIR ? [] : ['monthlyPulls']),
];

module.exports = {
  // With a cold cache, the first test of a screen also waits for React Native to be compiled.
  testTimeout: 240_000,
  projects: [
    {
      // Plain Node, because under jest-expo SQLite cannot open a file and HTTP answers have no body.
      displayName: 'node',
      testMatch: ['<rootDir>/**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/native/', ...withoutRealData],
      modulePathIgnorePatterns: ['<rootDir>/var/'],
      moduleNameMapper,
      transform: { '\\.m?[jt]sx?$': '@swc/jest' },
      // Looking `Math` up in the sandbox's global object makes geometry several times slower.
      sandboxInjectedGlobals: ['Math'],
      transformIgnorePatterns: compileOnly(ES_MODULES),
    },
    {
      displayName: 'react-native',
      preset: 'jest-expo',
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/**/__tests__/**/*.test.tsx', '<rootDir>/native/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/var/'],
      moduleNameMapper: {
        ...moduleNameMapper,
        // Metro takes this from its source. In the compiled copy, Babel cannot find the worklets.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      transformIgnorePatterns: compileOnly([...ES_MODULES, ...REACT_NATIVE_MODULES]),
    },
  ],
};
