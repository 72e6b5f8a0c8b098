import type { TextStyle } from 'react-native';

// public/fonts splits the font by unicode-range, so a page loads only the syllables it shows.
const fontFamily = '"Pretendard Variable", "Apple SD Gothic Neo", "Malgun Gothic", sans-serif';

export const typeface = {
  plain: { fontFamily, fontWeight: '400' },
  strong: { fontFamily, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
