export const SchoolYearScreen = (): null => null;
