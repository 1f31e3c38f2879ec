export { type Colors, palettes, tint, type Tone, getVanTone } from './colors';
export { layout, radius, type Space, space } from './spacing';
export { type ThemeName, themes } from './themes';
export { ThemeScope, useTheme } from './ThemeScope';
export { fonts, textStyles, type TextVariant } from './typography';
export { useFontsSettled } from './useFontsSettled';
