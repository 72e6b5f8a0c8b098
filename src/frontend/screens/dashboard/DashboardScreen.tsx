export const DashboardScreen = (): null => null;
