export const PrivacyScreen = (): null => null;
