import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GridCard } from '../../components/layout/GridCard';
import { MathView } from '../../components/math/MathView';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { AppText } from '../../components/theme/AppText';
import { spacing } from '../../components/theme/tokens';
import { printPreview } from './printPreview';
import { listEnteredTexts, type SolverForm } from './solverForm';
import { useLatchedValue } from '../../components/inputs/useLatchedValue';

const FONT_SIZE = 21;
const PLACEHOLDERS = {
  algebraic: 'Type an equation with one unknown: any letter or Greek name.',
  system: 'Type 2 to 4 linear equations, with unknowns such as x, T or I1.',
};

interface EquationPreviewProps {
  form: SolverForm;
  isEditing: boolean;
}

/** Typesets the equations. While an edit leaves them unreadable, the last reading stays, muted. */
export function EquationPreview({ form, isEditing }: EquationPreviewProps): ReactElement {
  const { decimalSeparator } = useNumberFormat();
  const current = useMemo(() => printPreview(form, decimalSeparator), [form, decimalSeparator]);
  const isStale = isEditing && current === undefined && listEnteredTexts(form).length > 0;
  const preview = useLatchedValue(current, isStale);

  // The math page stays mounted without a preview, because loading it takes longer than a keystroke.
  return (
    <GridCard style={styles.card}>
      {!preview && (
        <AppText color="onSurfaceVariant" style={styles.placeholder}>
          {PLACEHOLDERS[form.mode]}
        </AppText>
      )}
      <View style={isStale && styles.stale}>
        <MathView
          blocks={preview ? [{ latexLines: [preview.latex] }] : []}
          text={preview?.text ?? ''}
          speech={current?.speech ?? ''}
          fontSize={FONT_SIZE}
        />
      </View>
      {preview?.hasTrigonometry && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.caption}>
          Angles are in radians
        </AppText>
      )}
    </GridCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 72, justifyContent: 'center' },
  placeholder: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md, textAlign: 'center' },
  caption: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    textAlign: 'center',
  },
  stale: { opacity: 0.6 },
});
