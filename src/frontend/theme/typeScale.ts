import type { TextStyle } from 'react-native';
import { typeface } from './typeface';

export const typeScale = {
  giant: { ...typeface.strong, fontSize: 56, lineHeight: 64, letterSpacing: -1 },
  display: { ...typeface.strong, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { ...typeface.strong, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  lead: { ...typeface.strong, fontSize: 18, lineHeight: 26 },
  text: { ...typeface.plain, fontSize: 16, lineHeight: 24 },
  strong: { ...typeface.strong, fontSize: 15, lineHeight: 20 },
  small: { ...typeface.plain, fontSize: 13, lineHeight: 18 },
  smallStrong: { ...typeface.strong, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
