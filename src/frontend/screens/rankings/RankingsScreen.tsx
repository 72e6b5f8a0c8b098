export const RankingsScreen = (): null => null;
