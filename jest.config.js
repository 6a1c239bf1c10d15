import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform, preset, testMatch) {
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  const plugins = ['require-context-hook', '@babel/plugin-transform-dynamic-import'];
  const babelTransform = [
    transformer,
    { ...babelOptions, presets: ['babel-preset-expo'], plugins },
  ];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/functions/domain', '<rootDir>/test/app'],
    testMatch: [testMatch],
    transform: { [SOURCE_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    // Firebase's React Native builds include ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|firebase|@firebase|'),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  };
}

// Every test runs under the Android preset. `*.native.test.js` files also run under the iOS preset.
export default {
  // With a cold cache, the first test of a file also waits for Babel to transform its screens.
  testTimeout: 180_000,
  projects: [
    createProject('android', androidPreset, '<rootDir>/test/app/**/*.test.{js,jsx}'),
    createProject('ios', iosPreset, '<rootDir>/test/app/**/*.native.test.{js,jsx}'),
  ],
};
