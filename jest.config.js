const TEST_TIMEOUT_MS = 60_000;

/** Domain, database, service, tool and server tests: `*.test.ts`, in plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,modules,server,tools}/**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!nanoevents/)'],
  // A global lookup is slow in Jest's sandbox, which matters in numeric loops.
  sandboxInjectedGlobals: ['Math'],
};

/** Packages that ship untranspiled code, by name prefix. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@shopify',
  'expo',
  'lucide-react-native',
  'nanoevents',
  'react-error-boundary',
  'react-native',
  'sonner-native',
  'standard-navigation',
];

/** Screen and component tests: `*.test.tsx`, on the iOS code path of React Native. */
const uiProject = {
  displayName: 'ui',
  preset: 'jest-expo/ios',
  testEnvironment: '<rootDir>/dev/testing/ui-environment.js',
  testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/ui-setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = { projects: [nodeProject, uiProject], testTimeout: TEST_TIMEOUT_MS };
