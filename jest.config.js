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

module.exports = { projects: [nodeProject], testTimeout: TEST_TIMEOUT_MS };
