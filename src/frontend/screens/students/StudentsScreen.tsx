export const StudentsScreen = (): null => null;
