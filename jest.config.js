const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const BABEL_TRANSFORMER = '<rootDir>/test/jest/babelTransformer.js';
const LOGIC_DIRECTORIES = ['bench', 'database', 'domain', 'services', 'utils', 'test/fakes'];
const ES_MODULE_PACKAGES = [
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'nativewind',
  'sql-template-tag',
];

const sharedConfig = {
  testEnvironment: '<rootDir>/test/jest/environment.js',
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [
    transformIgnorePatterns[0].replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...transformIgnorePatterns.slice(1),
  ],
};

const logicProject = {
  ...sharedConfig,
  id: 'wareboard-logic',
  displayName: 'logic',
  testMatch: LOGIC_DIRECTORIES.map(directory => `<rootDir>/${directory}/**/*.test.ts`),
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
  transform: {
    '\\.[jt]sx?$': [BABEL_TRANSFORMER, { configFile: false, presets: ['babel-preset-expo'] }],
  },
};

function createPhoneProject(platform, testSelection) {
  const transformer = [BABEL_TRANSFORMER, { caller: { name: 'metro', bundler: 'jest', platform } }];
  return {
    ...sharedConfig,
    ...testSelection,
    id: `wareboard-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts', '<rootDir>/test/jest/setupReactNative.ts'],
    transform: {
      '\\.[jt]sx?$': transformer,
      '\\.mjs$': transformer,
      '\\.css$': '<rootDir>/test/jest/cssTransformer.js',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    logicProject,
    createPhoneProject('ios', {
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '\\.android\\.test\\.tsx$',
        `<rootDir>/(${LOGIC_DIRECTORIES.join('|')})/.*\\.test\\.ts$`,
      ],
    }),
    createPhoneProject('android', {
      testMatch: [
        '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
        '<rootDir>/**/*.android.test.tsx',
      ],
    }),
  ],
};
