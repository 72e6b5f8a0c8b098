export const schoolYear = {} as const;
