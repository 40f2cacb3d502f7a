/** These need the Babel preset, for Flow or for Expo's build-time constants. */
const BABEL_PACKAGES = ['(jest-)?react-native', '@react-native', 'expo', '@expo'];

/** These need only their modules, JSX and types compiled, which SWC does many times faster. */
const SWC_PACKAGES = [
  'react-native-(gesture-handler|marked|reanimated|screens|svg|worklets)',
  'react-native/Libraries/Renderer/implementations',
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

const SWC_OPTIONS = {
  sourceMaps: false,
  jsc: {
    parser: { syntax: 'typescript', tsx: true },
    transform: { react: { runtime: 'automatic' } },
  },
};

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
      [`node_modules/(${SWC_PACKAGES.join('|')}).*\\.m?[jt]sx?$`]: ['@swc/jest', SWC_OPTIONS],
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')}))`,
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  testTimeout: 120_000,
  maxWorkers: 2,
};
