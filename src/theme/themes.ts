// The tokens, in the shapes that Paper and React Navigation ask for.
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type Colors, palettes, tint } from './colors';
import { fonts, textStyles } from './typography';

export type ThemeName = keyof typeof palettes;

const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

const paperFonts = configureFonts({ config: { ...face(fonts.regular), letterSpacing: 0 } });

function paperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const { raised } = colors;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: {
      ...paperFonts,
      bodyMedium: { ...paperFonts.bodyMedium, ...textStyles.body },
      labelLarge: { ...paperFonts.labelLarge, ...textStyles.strong },
    },
    colors: {
      primary: colors.primary,
      onPrimary: colors.onFill,
      primaryContainer: tint(colors.primary),
      onPrimaryContainer: colors.primary,
      secondary: colors.accent,
      onSecondary: colors.onFill,
      secondaryContainer: colors.inset,
      onSecondaryContainer: colors.text,
      tertiary: colors.urgent,
      onTertiary: colors.onFill,
      tertiaryContainer: tint(colors.urgent),
      onTertiaryContainer: colors.urgent,
      error: colors.error,
      onError: colors.onFill,
      errorContainer: tint(colors.error),
      onErrorContainer: colors.error,
      background: colors.page,
      onBackground: colors.text,
      surface: raised,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.secondary,
      surfaceDisabled: colors.inset,
      onSurfaceDisabled: colors.faint,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: colors.page,
      shadow: palettes.recorder.page,
      scrim: palettes.recorder.page,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

function navigationTheme(colors: Colors, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.urgent,
    },
    fonts: {
      regular: face(fonts.regular),
      medium: face(fonts.semiBold),
      bold: face(fonts.bold),
      heavy: face(fonts.bold),
    },
  };
}

function buildTheme(name: ThemeName) {
  const colors = palettes[name];
  const isDark = name !== 'light';
  return {
    name,
    isDark,
    colors,
    paper: paperTheme(colors, isDark),
    navigation: navigationTheme(colors, isDark),
  };
}

export const themes = {
  light: buildTheme('light'),
  dark: buildTheme('dark'),
  header: buildTheme('header'),
  recorder: buildTheme('recorder'),
};
