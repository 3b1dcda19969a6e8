import { createContext, useContext } from 'react';
import { lightTheme, type Colors, type Theme } from '../styles/theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that calls `createStyles` once for each theme. */
export function createStylesHook<Styles>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? createStyles(theme.colors);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
