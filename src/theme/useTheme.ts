import { createContext, useContext } from 'react';
import { createTheme, type Theme } from './createTheme';

export const ThemeContext = createContext<Theme>(createTheme('dark', null));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
