import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;

// A release build on Android blocks plain HTTP, and the app would only ever look offline.
const allowed = __DEV__ ? /^https?:\/\// : /^https:\/\//;

if (typeof configured !== 'string' || !allowed.test(configured))
  throw new Error(
    'Set EXPO_PUBLIC_API_URL to the server’s HTTPS address, such as https://check.example.org, and build the app again.',
  );

export const apiAddress: string = configured;
