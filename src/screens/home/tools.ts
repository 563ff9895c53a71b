import { getDataVersion, listBodies, TOPICS } from '../../api/catalog';
import type { IconName } from '../../components/theme/Icon';
import type { AccentName } from '../../components/theme/tokens';

export interface Tool {
  route:
    | 'Formulas'
    | 'Calculator'
    | 'Constants'
    | 'Converter'
    | 'Graphs'
    | 'Solver'
    | 'PeriodicTable'
    | 'SolarSystem'
    | 'GreekAlphabet';
  label: string;
  caption: string;
  icon: IconName;
  accent: AccentName;
  keywords: readonly string[];
}

export const TOOLS: readonly Tool[] = [
  {
    route: 'Formulas',
    label: 'Formulas',
    caption: `${TOPICS.length} topics`,
    icon: 'function-variant',
    accent: 'blue',
    keywords: ['equations'],
  },
  {
    route: 'Calculator',
    label: 'Calculator',
    caption: 'Any unknown',
    icon: 'calculator-variant-outline',
    accent: 'violet',
    keywords: ['calculate'],
  },
  {
    route: 'Constants',
    label: 'Constants',
    caption: getDataVersion('constants').version,
    icon: 'pi',
    accent: 'amber',
    keywords: ['codata'],
  },
  {
    route: 'Converter',
    label: 'Converter',
    caption: 'eV, °C, ft, lb',
    icon: 'swap-horizontal',
    accent: 'teal',
    keywords: ['convert units', 'units', 'unit converter', 'conversion'],
  },
  {
    route: 'Graphs',
    label: 'Graphs',
    caption: 'Plot and zoom',
    icon: 'chart-bell-curve',
    accent: 'pink',
    keywords: ['plot', 'graphing', 'function'],
  },
  {
    route: 'Solver',
    label: 'Solver',
    caption: 'Find roots',
    icon: 'variable',
    accent: 'green',
    keywords: ['solve equation', 'quadratic', 'simultaneous equations', 'polynomial', 'roots'],
  },
  {
    route: 'PeriodicTable',
    label: 'Periodic Table',
    caption: '118 elements',
    icon: 'periodic-table',
    accent: 'red',
    keywords: ['elements', 'chemistry'],
  },
  {
    route: 'SolarSystem',
    label: 'Solar System',
    caption: `${listBodies().length} bodies`,
    icon: 'orbit',
    accent: 'orange',
    keywords: ['astronomy'],
  },
  {
    route: 'GreekAlphabet',
    label: 'Greek Alphabet',
    caption: '24 letters',
    icon: 'omega',
    accent: 'cyan',
    keywords: ['letters'],
  },
];

/** A shorter prefix is more often another word: "period" is not "periodic table". */
const MIN_PREFIX_FRACTION = 0.55;

/** Lists the tools whose label or keyword starts with `query`. */
export function searchTools(query: string): Tool[] {
  const prefix = query.trim().toLowerCase();
  return TOOLS.filter(({ label, keywords }) =>
    [label.toLowerCase(), ...keywords].some(
      phrase => phrase.startsWith(prefix) && prefix.length >= phrase.length * MIN_PREFIX_FRACTION,
    ),
  );
}
