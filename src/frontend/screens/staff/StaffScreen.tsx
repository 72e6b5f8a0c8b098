export const StaffScreen = (): null => null;
