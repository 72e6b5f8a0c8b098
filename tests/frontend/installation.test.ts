import Constants from 'expo-constants';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loadSession, saveSession } from '@/frontend/application/sessionVault';
import { writeStored } from '@/frontend/services/deviceStorage';
import { device } from './support/device';

test('a session left in the keychain by a deleted app signs nobody in', () => {
  const session = { token: 'token', userId: 'earlier-owner', stay: false };
  writeStored('language', 'ko');
  saveSession(session);
  expect(loadSession()).toEqual(session);

  device.storage.clear();
  expect(loadSession()).toBeFalsy();
  writeStored('language', 'en');
  expect(loadSession()).toBeFalsy();
});

test('a release build takes only an HTTPS server address', async () => {
  onTestFinished(() => void vi.unstubAllGlobals());
  const addressWith = async (apiUrl: string | undefined, debug: boolean) => {
    vi.resetModules();
    vi.stubGlobal('__DEV__', debug);
    Constants.expoConfig!.extra!.apiUrl = apiUrl;
    return (await import('@/frontend/services/apiAddress')).apiAddress;
  };
  expect(await addressWith('https://school.example', false)).toBe('https://school.example');
  expect(await addressWith('http://school.example', true)).toBe('http://school.example');
  await expect(addressWith('http://school.example', false)).rejects.toThrow('HTTPS');
  await expect(addressWith(undefined, true)).rejects.toThrow('EXPO_PUBLIC_API_URL');
});
