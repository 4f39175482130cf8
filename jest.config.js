// Packages that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
  '@shopify',
  'lucide',
  'd3-',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

function createPhoneProject(platform) {
  // The same transforms as in a release, which uses the React Compiler.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.phone.test.js'],
    testEnvironment: '<rootDir>/test/jest/PhoneEnvironment.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/jest/setUpPhone.js'],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.js', '!**/*.phone.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setUpNode.js'],
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        plugins: [
          '@babel/plugin-transform-modules-commonjs',
          '@babel/plugin-transform-dynamic-import',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!p-limit|p-timeout|yocto-queue)'],
};

export default {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
};
