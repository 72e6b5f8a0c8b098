export const SchoolCodeScreen = (): null => null;
