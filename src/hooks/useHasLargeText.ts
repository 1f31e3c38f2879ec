import { useWindowDimensions } from 'react-native';

/** Above this system font scale, a text that shares a row is too narrow for its longest word. */
const MAX_INLINE_FONT_SCALE = 1.2;

export const useHasLargeText = (): boolean => useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
