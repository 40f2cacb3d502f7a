const ESM_PACKAGES = [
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

function defineProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  // Metro implements import() itself. Jest needs it compiled to require.
  const sourceOptions = { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] };
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-device.ts'],
    transform: {
      '/app/src/.+\\.tsx?$': [babelJest, sourceOptions],
      '\\.mjs$': [babelJest, babelOptions],
    },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  testTimeout: 120_000,
  maxWorkers: 2,
};
