import type { TextStyle } from 'react-native';

// public/fonts splits the font by unicode-range, so a page loads only the syllables it shows.
const families = '"Pretendard Variable", "Apple SD Gothic Neo", "Malgun Gothic", sans-serif';

export const typeface = {
  plain: { fontFamily: families, fontWeight: '400' },
  strong: { fontFamily: families, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
