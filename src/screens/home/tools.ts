import { getDataVersion, TOPICS } from '../../api/catalog';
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
];
