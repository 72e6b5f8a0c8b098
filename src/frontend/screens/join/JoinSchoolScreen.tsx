export const JoinSchoolScreen = (): null => null;
