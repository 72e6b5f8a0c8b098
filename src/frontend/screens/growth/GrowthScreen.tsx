export const GrowthScreen = (): null => null;
