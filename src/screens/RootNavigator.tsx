import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useTheme, type Theme } from '../components/theme/theme';
import { BodyDetailScreen } from './bodies/BodyDetailScreen';
import { SolarSystemScreen } from './bodies/SolarSystemScreen';
import { CalculatorScreen } from './calculator/CalculatorScreen';
import { ConstantsScreen } from './constants/ConstantsScreen';
import { ConverterScreen } from './converter/ConverterScreen';
import { ElementDetailScreen } from './elements/ElementDetailScreen';
import { PeriodicTableScreen } from './elements/PeriodicTableScreen';
import { FormulaDetailScreen } from './formulas/FormulaDetailScreen';
import { FormulasScreen } from './formulas/FormulasScreen';
import { GraphsScreen } from './graphs/GraphsScreen';
import { PlotEditorScreen } from './graphs/PlotEditorScreen';
import { GreekAlphabetScreen } from './greek/GreekAlphabetScreen';
import type { RootStackParamList } from './routes';
import { AboutScreen } from './settings/AboutScreen';
import { LicenceScreen } from './settings/LicenceScreen';
import { SolverScreen } from './solver/SolverScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26, a drag anywhere goes back, which conflicts with a screen's own horizontal drag. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const animation = theme.isReducedMotion ? 'none' : 'default';

  // With Metro's inline requires, `getComponent` loads a screen's modules when it first opens.
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Formulas" getComponent={() => FormulasScreen} />
        <Stack.Screen name="FormulaDetail" getComponent={() => FormulaDetailScreen} />
        <Stack.Screen name="Calculator" getComponent={() => CalculatorScreen} />
        <Stack.Screen name="Constants" getComponent={() => ConstantsScreen} />
        <Stack.Screen name="Converter" getComponent={() => ConverterScreen} />
        <Stack.Screen name="Solver" getComponent={() => SolverScreen} />
        <Stack.Screen name="Graphs" getComponent={() => GraphsScreen} />
        <Stack.Screen
          name="PlotEditor"
          getComponent={() => PlotEditorScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen
          name="PeriodicTable"
          getComponent={() => PeriodicTableScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen name="ElementDetail" getComponent={() => ElementDetailScreen} />
        <Stack.Screen name="SolarSystem" getComponent={() => SolarSystemScreen} />
        <Stack.Screen name="BodyDetail" getComponent={() => BodyDetailScreen} />
        <Stack.Screen name="GreekAlphabet" getComponent={() => GreekAlphabetScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="Licence" getComponent={() => LicenceScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
