const defineProject = name => ({
  displayName: name,
  testEnvironment: 'node',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpJest.ts'],
  roots: ['<rootDir>/__tests__'],
  testMatch: [`**/__tests__/${name}/**/*.test.ts`],
  // These packages ship only ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(iconv-lite|marked)/)'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: ['unit', 'integration', 'rules'].map(defineProject),
};
