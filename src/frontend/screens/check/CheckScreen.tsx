export const CheckScreen = (): null => null;
