import Constants from 'expo-constants';

export const apiAddress: string = Constants.expoConfig?.extra?.apiUrl;
