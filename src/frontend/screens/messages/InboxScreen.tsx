export const InboxScreen = (): null => null;
