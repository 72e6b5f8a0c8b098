export const PointsScreen = (): null => null;
