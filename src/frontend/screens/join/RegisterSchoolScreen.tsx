export const RegisterSchoolScreen = (): null => null;
