import type { TextStyle } from 'react-native';

/** Both files are built into the phone app by the expo-font plugin in app.config.ts. */
export const typeface = {
  plain: { fontFamily: 'Pretendard-Regular' },
  strong: { fontFamily: 'Pretendard-SemiBold' },
} satisfies Record<string, TextStyle>;
