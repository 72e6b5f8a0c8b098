// A closed tab runs nothing.
export const defineBackgroundRefresh = (): void => undefined;
export const scheduleBackgroundRefresh = async (): Promise<void> => undefined;
