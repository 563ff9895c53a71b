import { memo, type ReactElement } from 'react';
import { findFormula, findUnit } from '../../api/catalog';
import { printSymbolText } from '../../api/expression';
import { formatNumber, type NumberFormat } from '../../api/numbers';
import type { SavedCalculation } from '../../api/storage';
import { formatQuantity } from '../../api/units';
import { TOPIC_APPEARANCES } from '../../components/catalog/topics';
import { Badge } from '../../components/layout/Badge';
import { RecordRow } from '../../components/layout/RecordRow';
import { useStore } from '../../components/providers/StoreProvider';
import { useToastActions } from '../../components/providers/ToastProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { useWriteActions } from '../../components/providers/useWriteActions';
import { useRootNavigation } from '../routes';

const REMOVED_FORMULA_APPEARANCE = { icon: 'archive-outline', accent: 'slate' } as const;

function formatResults(
  { solveFor, results, resultUnitId }: SavedCalculation,
  format: NumberFormat,
): string {
  const texts = results.map(value =>
    findUnit(resultUnitId)
      ? formatQuantity({ value, unitId: resultUnitId }, format)
      : `${formatNumber(value, format)} ${resultUnitId}`,
  );
  return `${printSymbolText(solveFor)} = ${texts.join(' or ')}`;
}

export const CalculationRow = memo(function CalculationRow({
  calculation,
}: {
  calculation: SavedCalculation;
}): ReactElement {
  const navigation = useRootNavigation();
  const store = useStore();
  const format = useNumberFormat();
  const { showToast } = useToastActions();
  const { reportWrite, deleteWithUndo } = useWriteActions();
  const { id, title } = calculation;
  const formula = findFormula(calculation.formulaId);
  const { icon, accent } = formula ? TOPIC_APPEARANCES[formula.topic] : REMOVED_FORMULA_APPEARANCE;

  function openCalculation(): void {
    if (formula) navigation.navigate('Calculator', { calculationId: id });
    else showToast('This formula is no longer in Joulekit, so only its result is shown.');
  }

  return (
    <RecordRow
      leading={<Badge icon={icon} accent={accent} />}
      title={title}
      subtitle={formatResults(calculation, format)}
      caption={formula?.name ?? 'Formula no longer available'}
      onPress={openCalculation}
      onDelete={() => deleteWithUndo('calculations', id, `“${title}” deleted`)}
      rename={{
        heading: 'Rename calculation',
        onSubmit: newTitle => reportWrite(store.updateCalculation(id, { title: newTitle })),
      }}
    />
  );
});
