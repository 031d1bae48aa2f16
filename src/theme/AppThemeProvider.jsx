import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Appearance,
  StatusBar,
  useColorScheme,
} from 'react-native';
import { ColorSchemeContext, ReducedMotionContext } from '.';

/** `appearance` is the user's setting: `system`, `light` or `dark`. */
export function AppThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const isMotionReduced = useSystemReducedMotion();

  // Applies the override to what the system draws: keyboards, pickers, menus.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ReducedMotionContext value={isMotionReduced}>
        {children}
      </ReducedMotionContext>
    </ColorSchemeContext>
  );
}

function useSystemReducedMotion() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}
