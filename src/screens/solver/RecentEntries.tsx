import { memo, useMemo, useState, type ReactElement } from 'react';
import type { SolverEntry } from '../../api/storage';
import { Button } from '../../components/controls/Button';
import { RowCard } from '../../components/layout/Card';
import { RecordRow } from '../../components/layout/RecordRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useUserData } from '../../components/providers/StoreProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { useWriteActions } from '../../components/providers/useWriteActions';
import { evaluateSolverForm, summarizeOutcome } from './evaluateSolverForm';
import { getListSeparator } from './messages';
import { EMPTY_FORM, loadInput, type SolverInput } from './solverForm';

const PAGE_SIZE = 10;

interface EntryRowProps {
  entry: SolverEntry;
  onSelect: (input: SolverInput) => void;
}

function EntryRow({ entry, onSelect }: EntryRowProps): ReactElement {
  const format = useNumberFormat();
  const { deleteWithUndo } = useWriteActions();
  // Solving again applies the current significant figures and decimal separator.
  const resultText = useMemo(() => {
    const form = loadInput(EMPTY_FORM, entry, format.decimalSeparator);
    return summarizeOutcome(evaluateSolverForm(form, format).outcome) ?? entry.resultText;
  }, [entry, format]);
  return (
    <RecordRow
      title={entry.input.replaceAll('\n', getListSeparator(entry.decimalSeparator))}
      caption={resultText}
      onPress={() => onSelect(entry)}
      onDelete={() => deleteWithUndo('solverEntries', entry.id, 'Entry deleted')}
    />
  );
}

export const RecentEntries = memo(function RecentEntries({
  onSelect,
}: {
  onSelect: (input: SolverInput) => void;
}): ReactElement | null {
  const entries = useUserData(userData => userData.solverEntries);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title="Recent" />
      <RowCard>
        {entries.slice(0, visibleCount).map(entry => (
          <EntryRow key={entry.id} entry={entry} onSelect={onSelect} />
        ))}
      </RowCard>
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label="Show older entries"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
});
