import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { presets, reactNative } from 'vitest-native';

const resolve = { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } };
// Each file that needs a database creates and migrates its own.
const patient = { testTimeout: 60_000, hookTimeout: 120_000 };

const inNode = (name: string, options = {}) => ({
  resolve,
  test: { name, include: [`tests/${name}/**/*.test.ts`], ...patient, ...options },
});

const asPhone = (platform: 'ios' | 'android') => ({
  resolve,
  plugins: [
    reactNative({
      platform,
      // No navigation preset: the real navigators run.
      presets: [
        presets.reanimated(),
        presets.gestureHandler(),
        presets.safeAreaContext(),
        presets.screens(),
        presets.expo(),
        presets.svg(),
        presets.flashList(),
        presets.bottomSheet(),
      ],
    }),
  ],
  test: {
    name: platform,
    include: ['tests/frontend/**/*.test.{ts,tsx}'],
    setupFiles: ['tests/frontend/support/nativeModules.ts'],
    expect: { poll: { timeout: 15_000 } },
    ...patient,
  },
});

// For tests that need Chromium or PostgreSQL, and so run only with `--project <name>`.
const ifAsked = (name: string, options: object) =>
  process.argv.some((word) => word.replace('--project=', '') === name)
    ? [inNode(name, options)]
    : [];

// The real backend answers when it does, outside `act`; the rest is React Native being loaded whole.
const expectedWarnings =
  /not wrapped in act|resolves to two different files|extracted from react-native core|has been deprecated and will be removed/;

export default defineConfig({
  test: {
    onConsoleLog: (log) => !expectedWarnings.test(log),
    projects: [
      inNode('domain'),
      inNode('backend'),
      asPhone('ios'),
      asPhone('android'),
      ...ifAsked('browser', { testTimeout: 120_000, expect: { poll: { timeout: 10_000 } } }),
      ...ifAsked('operations', {
        testTimeout: 240_000,
        expect: { poll: { timeout: 90_000 } },
        globalSetup: 'tests/operations/support/build.ts',
      }),
    ],
  },
});
