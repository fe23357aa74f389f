const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@rnmapbox',
  'react-error-boundary',
  'supercluster',
  'kdbush',
];

const COMMON_OPTIONS = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/output', '<rootDir>/.cache'],
};

// Components, hooks, adapters and the whole app run on both phone presets.
const PHONE_TEST_PATTERNS = [
  '<rootDir>/tests/**/*.test.js',
  '**/src/adapters/**/*.test.js',
  '**/{src,dev}/**/@([A-Z]|use[A-Z])*.test.js',
];

function createPhoneProject(platform) {
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/PhoneEnvironment.cjs',
    testMatch: PHONE_TEST_PATTERNS,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/setUpPhone.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTests.js'],
  };
}

export default {
  testTimeout: 180_000,
  projects: [
    {
      ...COMMON_OPTIONS,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{src,dev}/**/*.test.js',
        ...PHONE_TEST_PATTERNS.map((pattern) => `!${pattern}`),
      ],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTests.js'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
