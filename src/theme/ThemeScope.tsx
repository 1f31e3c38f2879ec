import { createContext, type ReactNode, use } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { type ThemeName, themes } from './themes';

const ThemeContext = createContext(themes.light);

export const useTheme = () => use(ThemeContext);

/** Gives everything inside it one theme, whatever the user's appearance setting. */
export function ThemeScope({ name, children }: { name: ThemeName; children: ReactNode }) {
  return (
    <ThemeContext value={themes[name]}>
      <ThemeProvider theme={themes[name].paper}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
