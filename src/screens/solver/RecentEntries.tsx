import { memo, useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { RowCard } from '../../components/layout/Card';
import { RecordRow } from '../../components/layout/RecordRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useUserData } from '../../components/providers/StoreProvider';
import { useWriteActions } from '../../components/providers/useWriteActions';
import { getListSeparator } from './messages';
import type { SolverInput } from './solverForm';

const PAGE_SIZE = 10;

export const RecentEntries = memo(function RecentEntries({
  onSelect,
}: {
  onSelect: (input: SolverInput) => void;
}): ReactElement | null {
  const entries = useUserData(userData => userData.solverEntries);
  const { deleteWithUndo } = useWriteActions();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title="Recent" />
      <RowCard>
        {entries.slice(0, visibleCount).map(entry => (
          <RecordRow
            key={entry.id}
            title={entry.input.replaceAll('\n', getListSeparator(entry.decimalSeparator))}
            caption={entry.resultText}
            onPress={() => onSelect(entry)}
            onDelete={() => deleteWithUndo('solverEntries', entry.id, 'Entry deleted')}
          />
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
