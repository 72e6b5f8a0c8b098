export const RulesScreen = (): null => null;
