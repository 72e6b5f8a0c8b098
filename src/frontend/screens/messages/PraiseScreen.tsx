export const PraiseScreen = (): null => null;
