import type { ReactElement } from 'react';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { getListSeparator } from './messages';
import type { SolverInput, SolverMode } from './solverForm';

const EXAMPLES: Record<SolverMode, readonly { input: string; caption: string }[]> = {
  algebraic: [
    { input: '20t − 4.9t^2 = 15', caption: 'When a thrown ball is 15 m high' },
    { input: '1/v + 1/30 = 1/10', caption: 'Image distance for a thin lens' },
    { input: 'x^3 − 2x^2 + x = 2', caption: 'A cubic with complex roots' },
    { input: 'tan(x) = x', caption: 'Bright fringes of a single slit' },
  ],
  system: [
    { input: '2x + 3y = 12\nx − y = 1', caption: 'Where two lines cross' },
    { input: 'T − 29.4 = 3a\n49 − T = 5a', caption: 'Two masses over a pulley' },
    { input: 'I1 = I2 + I3\n2I1 + 6I2 = 12\n6I2 = 3I3', caption: 'Kirchhoff’s laws for two loops' },
  ],
};

interface ExamplesProps {
  mode: SolverMode;
  onSelect: (input: SolverInput) => void;
}

export function Examples({ mode, onSelect }: ExamplesProps): ReactElement {
  const { decimalSeparator } = useNumberFormat();
  return (
    <>
      <SectionHeader title="Try an example" />
      <RowCard>
        {EXAMPLES[mode].map(example => {
          const input = example.input.replaceAll('.', decimalSeparator);
          return (
            <ListRow
              key={input}
              title={input.replaceAll('\n', getListSeparator(decimalSeparator))}
              caption={example.caption}
              trailingIcon="arrow-top-left"
              onPress={() => onSelect({ mode, input, decimalSeparator })}
            />
          );
        })}
      </RowCard>
    </>
  );
}
