module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/phone'],
  testTimeout: 20 * 60_000,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.ts$': '@swc/jest' },
};
