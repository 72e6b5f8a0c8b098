export const StudentDetailScreen = (): null => null;
