import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themeColors } from './themeColors';

export * from './tokens';

export const ColorSchemeContext = createContext('light');
export const ReducedMotionContext = createContext(false);

/** `light` or `dark`, after the user's override of the system setting. */
export function useResolvedColorScheme() {
  return useContext(ColorSchemeContext);
}

export function useIsMotionReduced() {
  return useContext(ReducedMotionContext);
}

export function useThemeColors() {
  return themeColors[useResolvedColorScheme()];
}

/** Builds a style sheet for each theme, and returns a hook that picks one. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themeColors.light)),
    dark: StyleSheet.create(buildStyles(themeColors.dark)),
  };
  return function useStyles() {
    return styleSheets[useResolvedColorScheme()];
  };
}
