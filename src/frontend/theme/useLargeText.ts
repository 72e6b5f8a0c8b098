import { useWindowDimensions } from 'react-native';

/** True from the text size at which things that share a line should stack instead. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale >= 1.4;
