const SOURCE = '\\.[jt]sx?$';
const TIMERS = ['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [`set${kind}`, `clear${kind}`]);
const CLOCKS = ['Date', 'performance', 'nextTick', 'queueMicrotask', 'requestAnimationFrame', 'cancelAnimationFrame'];

function project(platform) {
  const { watchPlugins: _, maxWorkers: __, passWithNoTests: ___, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [, options] = preset.transform[SOURCE];
  return {
    ...preset,
    testMatch: ['**/*.test.ts?(x)'],
    // Vitest runs the services' tests.
    testPathIgnorePatterns: ['/node_modules/', '\\.node\\.test\\.ts$'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    resolver: 'react-native-reanimated/jest/resolver',
    // The build that axios gives a phone needs XMLHttpRequest, which Node lacks.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    transform: { ...preset.transform, [SOURCE]: ['<rootDir>/testing/screens/transform.js', options] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@shopify|')),
    // `renderRouter` turns fake timers on, under which every timeout would beat the real server's answer.
    fakeTimers: { doNotFake: [...TIMERS, ...CLOCKS] },
    setupFilesAfterEnv: ['<rootDir>/testing/screens/native.ts'],
  };
}

// Leaves Node's own fetch in place, as Expo's needs a phone.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  globalSetup: '<rootDir>/testing/screens/start-server.mjs',
  globalTeardown: '<rootDir>/testing/screens/stop-server.mjs',
  testTimeout: 180_000,
  projects: ['ios', 'android'].map(project),
};
