import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Appearance, StatusBar, useColorScheme } from 'react-native';
import { DefaultTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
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

// Importing MD3DarkTheme would bundle all of Paper, because its Babel plugin has no mapping for it.
function createPaperTheme({ isDark, colors, isReducedMotion }: Theme): typeof DefaultTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, ...colors, inverseSurface: colors.onSurface },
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

  // Native views, such as the keyboard and the navigation bar, follow the setting too.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  // PaperProvider is not used because it overwrites `animation.scale` of a custom theme.
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
