import { palette } from '@/frontend/theme';

/** A text colour with the tint that it sits on. */
export const tones = {
  brand: { ink: 'brand', wash: palette.brandWash },
  neutral: { ink: 'inkSoft', wash: palette.hairline },
  good: { ink: 'kept', wash: palette.keptWash },
  gold: { ink: 'brand', wash: palette.goldWash },
  danger: { ink: 'danger', wash: palette.dangerWash },
} as const;

export type Tone = keyof typeof tones;
