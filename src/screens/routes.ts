import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { ItemReference } from '../api/catalog';

export type TabParamList = {
  Home: undefined;
  Favourites: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Formulas: undefined;
  FormulaDetail: { formulaId: string };
  /** Without either id, it opens the most recent formula. */
  Calculator: { formulaId?: string; calculationId?: string } | undefined;
  Constants: { constantId: string } | undefined;
  Converter: { unitId: string } | undefined;
  Graphs: undefined;
  PlotEditor: { plotId: string } | undefined;
  Solver: undefined;
  PeriodicTable: undefined;
  ElementDetail: { symbol: string };
  SolarSystem: undefined;
  BodyDetail: { bodyId: string };
  GreekAlphabet: { letterId: string } | undefined;
  About: undefined;
  Licence: { name: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

/** Returns a stable function that opens a formula's detail screen. */
export function useOpenFormula(): (formulaId: string) => void {
  const navigation = useRootNavigation();
  return useCallback(id => openItem(navigation, { kind: 'formula', id }), [navigation]);
}

/** Opens the screen that shows a catalogue item, at that item. */
export function openItem(
  navigation: Pick<RootNavigation, 'navigate'>,
  { kind, id }: ItemReference,
): void {
  Keyboard.dismiss();
  switch (kind) {
    case 'formula':
      return navigation.navigate('FormulaDetail', { formulaId: id });
    case 'constant':
      return navigation.navigate('Constants', { constantId: id });
    case 'element':
      return navigation.navigate('ElementDetail', { symbol: id });
    case 'body':
      return navigation.navigate('BodyDetail', { bodyId: id });
    case 'greek-letter':
      return navigation.navigate('GreekAlphabet', { letterId: id });
    case 'unit':
      return navigation.navigate('Converter', { unitId: id });
  }
}
