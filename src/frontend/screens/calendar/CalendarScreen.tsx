export const CalendarScreen = (): null => null;
