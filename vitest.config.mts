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
    ...patient,
  },
});

// These need Chromium and the web build, so they run only with `--project browser`.
const browserAsked = process.argv.some((word) => /^(--project=)?browser$/.test(word));

export default defineConfig({
  test: {
    projects: [
      inNode('domain'),
      inNode('backend'),
      asPhone('ios'),
      asPhone('android'),
      ...(browserAsked
        ? [inNode('browser', { testTimeout: 120_000, expect: { poll: { timeout: 10_000 } } })]
        : []),
    ],
  },
});
