import { getDataVersion, listBodies, TOPICS } from '../../api/catalog';
import type { IconName } from '../../components/theme/Icon';
import type { AccentName } from '../../components/theme/tokens';

interface Tool {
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
}

export const TOOLS: readonly Tool[] = [
  {
    route: 'Formulas',
    label: 'Formulas',
    caption: `${TOPICS.length} topics`,
    icon: 'function-variant',
    accent: 'blue',
  },
  {
    route: 'Calculator',
    label: 'Calculator',
    caption: 'Any unknown',
    icon: 'calculator-variant-outline',
    accent: 'violet',
  },
  {
    route: 'Constants',
    label: 'Constants',
    caption: getDataVersion('constants').version,
    icon: 'pi',
    accent: 'amber',
  },
  {
    route: 'Converter',
    label: 'Converter',
    caption: 'eV, °C, ft, lb',
    icon: 'swap-horizontal',
    accent: 'teal',
  },
  {
    route: 'Graphs',
    label: 'Graphs',
    caption: 'Plot and zoom',
    icon: 'chart-bell-curve',
    accent: 'pink',
  },
  { route: 'Solver', label: 'Solver', caption: 'Find roots', icon: 'variable', accent: 'green' },
  {
    route: 'PeriodicTable',
    label: 'Periodic Table',
    caption: '118 elements',
    icon: 'periodic-table',
    accent: 'red',
  },
  {
    route: 'SolarSystem',
    label: 'Solar System',
    caption: `${listBodies().length} bodies`,
    icon: 'orbit',
    accent: 'orange',
  },
  {
    route: 'GreekAlphabet',
    label: 'Greek Alphabet',
    caption: '24 letters',
    icon: 'omega',
    accent: 'cyan',
  },
];
