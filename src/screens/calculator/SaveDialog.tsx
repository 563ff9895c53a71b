import type { ReactElement } from 'react';
import type { Formula } from '../../api/catalog';
import type { CalculationDraft, SavedCalculation, WriteResult } from '../../api/storage';
import { TitleDialog } from '../../components/inputs/TitleDialog';
import { truncateTitle } from '../../components/inputs/titles';
import { useCalculatorMemory } from '../../components/providers/CalculatorMemoryProvider';
import { useStore } from '../../components/providers/StoreProvider';
import { useWriteActions } from '../../components/providers/useWriteActions';
import { useRootNavigation } from '../routes';
import type { Evaluation } from './evaluateCalculatorForm';

interface SaveDialogProps {
  formula: Formula;
  evaluation: Evaluation;
  /** The record that the calculator was opened from, if any. */
  original: SavedCalculation | undefined;
  onDismiss: () => void;
}

export function SaveDialog({
  formula,
  evaluation,
  original,
  onDismiss,
}: SaveDialogProps): ReactElement {
  const navigation = useRootNavigation();
  const { draftsByFormulaId } = useCalculatorMemory();
  const store = useStore();
  const { reportWrite } = useWriteActions();

  async function saveCalculation(
    title: string,
    writeDraft: (draft: CalculationDraft) => Promise<WriteResult>,
  ): Promise<boolean> {
    const { request, roots } = evaluation;
    const isSaved = await reportWrite(
      writeDraft({ ...request, title, formulaId: formula.id, result: roots[0], results: roots }),
    );
    if (isSaved) {
      draftsByFormulaId.delete(formula.id);
      navigation.popTo('Tabs', { screen: 'History' });
    }
    return isSaved;
  }

  const addAction = {
    label: original ? 'Save as new' : 'Save',
    onSubmit: (title: string) => saveCalculation(title, store.addCalculation),
  };
  const updateAction = original && {
    label: 'Update',
    onSubmit: (title: string) =>
      saveCalculation(title, draft => store.updateCalculation(original.id, draft)),
  };

  return (
    <TitleDialog
      heading="Save calculation"
      initialTitle={original?.title ?? truncateTitle(formula.name)}
      primaryAction={updateAction ?? addAction}
      secondaryAction={updateAction && addAction}
      onDismiss={onDismiss}
    />
  );
}
