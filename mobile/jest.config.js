const LIBRARIES_SHIPPED_AS_SOURCE =
  '@gorhom|@shopify/flash-list|lucide-react-native|react-native-gifted-charts|gifted-charts-core';

// Only the date is simulated. Timers stay real, because the server and its sockets are.
const REAL_TIMING = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

function project(platform) {
  // The watch plugins and snapshots of the preset aren't used.
  const { watchPlugins, snapshotResolver, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packagesToSkip, ...alsoSkipped] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: '<rootDir>/test/support/resolver.js',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [packagesToSkip.replace('(?!(', `(?!(${LIBRARIES_SHIPPED_AS_SOURCE}|`), ...alsoSkipped],
    fakeTimers: { enableGlobally: true, doNotFake: REAL_TIMING },
  };
}

// With an empty cache, the first test of a file also compiles what it loads.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000 };
