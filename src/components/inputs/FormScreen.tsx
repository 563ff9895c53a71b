import { useCallback, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../layout/Screen';
import { useBottomInset } from '../layout/useBottomInset';
import { useIsCompactHeight } from '../layout/useIsCompactHeight';
import { useIsLandscape } from '../layout/useIsLandscape';
import { useTheme } from '../theme/theme';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';
import { ExpressionKeyRow, type ExpressionKey } from './ExpressionKeyRow';
import { FormContext } from './formContext';
import { FormScrollView } from './FormScrollView';
import { Keypad } from './Keypad';
import type { TextEdit } from './textEdits';
import { useActiveField } from './useActiveField';

const SIDE_KEYPAD_WIDTH = 304;

interface FormScreenProps {
  header: ReactNode;
  /** The ids of the fields among `children`, in the order that the Next key visits them. */
  fieldIds: readonly string[];
  /** Pinned above the keys, or placed after `children` when the text is large. */
  result?: ReactNode;
  /** Scrolls below `children` and `result`. */
  details?: ReactNode;
  /** The keys above the system keyboard while an ExpressionField is active. */
  expressionKeys?: readonly ExpressionKey[];
  children: ReactNode;
}

/** A screen of FormFields. It shows the keys of the active field and keeps that field in view. */
export function FormScreen({
  header,
  fieldIds,
  result,
  details,
  expressionKeys,
  children,
}: FormScreenProps): ReactElement {
  const { isLargeText } = useTheme();
  const isLandscape = useIsLandscape();
  const isCompactHeight = useIsCompactHeight();
  const bottomInset = useBottomInset();
  const { activeField, actions } = useActiveField();
  const activeFieldId = activeField?.id;
  const form = useMemo(() => ({ actions, activeFieldId }), [actions, activeFieldId]);

  const activeIndex = fieldIds.findIndex(fieldId => fieldId === activeFieldId);
  const wasActiveFieldRemoved = activeField !== undefined && activeIndex === -1;
  useEffect(() => {
    if (wasActiveFieldRemoved) actions.deactivateField();
  }, [wasActiveFieldRemoved, actions]);

  const editActiveField = useCallback(
    (edit: TextEdit) => {
      if (activeFieldId === undefined) return;
      actions.activateField(activeFieldId);
      actions.getField(activeFieldId)?.applyEdit(edit);
    },
    [actions, activeFieldId],
  );

  const hasKeypad = activeField?.kind === 'number';
  const hasKeyRow = activeField?.kind === 'expression' && expressionKeys !== undefined;
  const keypad = hasKeypad && (
    <Keypad actions={actions} nextFieldId={fieldIds[activeIndex + 1]} onEdit={editActiveField} />
  );
  const keyRow = hasKeyRow && (
    <ExpressionKeyRow
      keys={expressionKeys}
      onEdit={editActiveField}
      onHide={actions.deactivateField}
    />
  );
  const pinnedResult = !isLargeText && result && <View style={styles.pinnedResult}>{result}</View>;
  const hasSideKeypad = hasKeypad && isLandscape;
  // On a phone in landscape, the keyboard and the key row leave room for the field alone.
  const isHeaderHidden = hasKeyRow && isLandscape && isCompactHeight;
  const bottomSpacer = <View style={{ height: bottomInset }} />;
  const footer = !hasSideKeypad && (pinnedResult || hasKeypad || hasKeyRow) && (
    <>
      {pinnedResult}
      {keyRow}
      {keypad || bottomSpacer}
    </>
  );

  return (
    <FormContext value={form}>
      <Screen
        header={!isHeaderHidden && header}
        footer={footer}
        maxWidth={MAX_CONTENT_WIDTH + (hasSideKeypad ? SIDE_KEYPAD_WIDTH : 0)}
      >
        <View style={styles.columns}>
          <View style={styles.formColumn}>
            <FormScrollView bottomInset={footer ? 0 : bottomInset}>
              {children}
              {isLargeText && result && <View style={styles.inlineResult}>{result}</View>}
              {details}
            </FormScrollView>
            {hasSideKeypad && pinnedResult}
            {hasSideKeypad && bottomSpacer}
          </View>
          {hasSideKeypad && <View style={styles.sideKeypad}>{keypad}</View>}
        </View>
      </Screen>
    </FormContext>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  formColumn: { flex: 1 },
  sideKeypad: { width: SIDE_KEYPAD_WIDTH, justifyContent: 'flex-end' },
  pinnedResult: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  inlineResult: { paddingTop: spacing.md },
});
