import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;

if (typeof configured !== 'string' || !/^https?:\/\//.test(configured))
  throw new Error(
    'Set EXPO_PUBLIC_API_URL to the server’s address, such as https://check.example.org, and build the app again.',
  );

export const apiAddress: string = configured;
