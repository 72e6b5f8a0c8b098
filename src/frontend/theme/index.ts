export { corner, frame, gap, motion } from './metrics';
export { brandGradient, depth, palette, valuePalette } from './palette';
export { typeScale } from './typeScale';
export { nativeDriver, useCalmMotion } from './useCalmMotion';
export { useLargeText } from './useLargeText';
