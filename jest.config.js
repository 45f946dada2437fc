const { compilerOptions } = require('./tsconfig.json');

// A zone with daylight saving and a negative UTC offset exposes date arithmetic errors.
process.env.TZ = 'America/New_York';

const aliasMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    directory.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

const roots = ['<rootDir>/app', '<rootDir>/test'];

/** Components, device adapters and acceptance tests run once per `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx', '**/app/Services/**/*.test.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...aliasMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'unit',
      roots,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/app/Services/'],
      moduleNameMapper: aliasMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
