import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useServices } from '../providers/services';
import { useUserData } from '../providers/StoreProvider';
import { createTheme, ThemeContext, type Theme } from './theme';

function useReducedMotion(): boolean {
  const [isReducedMotion, setIsReducedMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedMotion,
    );
    return () => subscription.remove();
  }, []);
  return isReducedMotion;
}

function createPaperTheme({ isDark, colors, isReducedMotion }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...colors, inverseSurface: colors.onSurface },
    animation: { scale: isReducedMotion ? 0 : 1 },
  };
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const fontScale = useServices().useFontScale();
  const appearance = useUserData(userData => userData.settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isReducedMotion = useReducedMotion();
  const theme = useMemo(
    () => createTheme({ isDark, fontScale, isReducedMotion }),
    [isDark, fontScale, isReducedMotion],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  // PaperProvider is not used because it overwrites `animation.scale` of a custom theme.
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
