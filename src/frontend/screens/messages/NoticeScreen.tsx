export const NoticeScreen = (): null => null;
