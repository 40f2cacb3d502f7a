/** Packages that publish ES modules, JSX or types, which Jest has to compile. */
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@legendapp',
  'lucide-react-native',
  'dinero.js',
  'victory-native',
  'd3-',
  'internmap',
  'its-fine',
  'marked',
  'github-slugger',
];

const FLOW_PARSER = { syntax: 'flow', jsx: true, enums: true, components: true };
const TYPESCRIPT_PARSER = { syntax: 'typescript', tsx: true };

function defineSwcTransform(parser, platform) {
  // Expo's Babel preset would inline this constant, which Expo's packages branch on.
  const globals = { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } };
  const transform = { react: { runtime: 'automatic' }, optimizer: { globals, simplify: false } };
  return ['@swc/jest', { jsc: { parser, transform } }];
}

function defineProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  // Metro implements import() itself. Jest needs it compiled to require.
  const sourceOptions = { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] };
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-device.ts'],
    // Our code is compiled by Babel, as it is for a device. SWC compiles libraries many times faster.
    transform: {
      'node_modules/(react-native|@react-native[^/]*)/.+\\.js$': defineSwcTransform(
        FLOW_PARSER,
        platform,
      ),
      'node_modules/.+\\.m?[jt]sx?$': defineSwcTransform(TYPESCRIPT_PARSER, platform),
      '/app/src/.+\\.tsx?$': [babelJest, sourceOptions],
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  testTimeout: 120_000,
  maxWorkers: 2,
};
