export const schoolCode = {} as const;
