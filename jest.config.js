const phone = (platform) => {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens', '<rootDir>/test/device'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(immer|react-redux|'),
    ),
  };
};

const core = {
  displayName: 'core',
  testMatch: ['<rootDir>/test/{rules,store,theme,release}/**/*.test.js'],
};

module.exports = { projects: [core, phone('ios'), phone('android')], testTimeout: 120_000 };
