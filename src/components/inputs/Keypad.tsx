import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../layout/useBottomInset';
import { useIsCompactHeight } from '../layout/useIsCompactHeight';
import { useNumberFormat } from '../providers/useNumberFormat';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_TARGET, spacing } from '../theme/tokens';
import type { FormActions } from './formContext';
import { Key, type KeyFace } from './Key';
import type { TextEdit } from './textEdits';

const ROW_HEIGHT = 54;

interface KeypadProps {
  actions: FormActions;
  /** Undefined on the last field, where Next becomes Done. */
  nextFieldId: string | undefined;
  onEdit: (edit: TextEdit) => void;
}

type KeypadKey = KeyFace & { onPress: () => void };

function buildKeyRows(
  { actions, nextFieldId, onEdit }: KeypadProps,
  decimalSeparator: string,
): KeypadKey[][] {
  function createOperator(text: string, label: string): KeypadKey {
    return { label, text, tone: 'operator', onPress: () => onEdit({ type: 'insert', text }) };
  }
  function createDigit(text: string, label = text): KeypadKey {
    return { ...createOperator(text, label), tone: 'digit' };
  }
  function createDigits(digits: string): KeypadKey[] {
    return [...digits].map(digit => createDigit(digit));
  }

  const backspaceKey: KeypadKey = {
    label: 'Backspace',
    icon: 'backspace-outline',
    tone: 'operator',
    onPress: () => onEdit({ type: 'backspace' }),
  };
  const hideKey: KeypadKey = {
    label: 'Hide keypad',
    icon: 'keyboard-close-outline',
    tone: 'operator',
    onPress: actions.deactivateField,
  };
  const clearKey: KeypadKey = {
    label: 'AC, clear field',
    text: 'AC',
    textVariant: 'label',
    tone: 'operator',
    onPress: () => onEdit({ type: 'clear' }),
  };
  const exponentKey: KeypadKey = {
    ...createOperator('e', 'EXP, times ten to the power'),
    text: 'EXP',
    textVariant: 'label',
  };
  const submitLabel = nextFieldId === undefined ? 'Done' : 'Next';
  const submitKey: KeypadKey = {
    label: submitLabel,
    text: submitLabel,
    textVariant: 'label',
    tone: 'primary',
    onPress:
      nextFieldId === undefined
        ? actions.deactivateField
        : () => actions.activateField(nextFieldId),
  };
  const separatorKey = createDigit(
    decimalSeparator,
    decimalSeparator === ',' ? 'Decimal comma' : 'Decimal point',
  );

  return [
    [
      createOperator('(', 'Open bracket'),
      createOperator(')', 'Close bracket'),
      ...createDigits('789'),
      backspaceKey,
    ],
    [
      createOperator('×', 'Multiply'),
      createOperator('÷', 'Divide'),
      ...createDigits('456'),
      createOperator('^', 'To the power'),
    ],
    [
      createOperator('+', 'Plus'),
      createOperator('−', 'Minus'),
      ...createDigits('123'),
      createOperator('π', 'Pi'),
    ],
    [hideKey, clearKey, createDigit('0'), separatorKey, exponentKey, submitKey],
  ];
}

/** The in-app keypad of number fields. The iOS decimal pad has no minus sign or exponent. */
export const Keypad = memo(function Keypad(props: KeypadProps): ReactElement {
  const styles = useStyles();
  const { decimalSeparator } = useNumberFormat();
  const paddingBottom = useBottomInset() + spacing.xs;
  const height = useIsCompactHeight() ? MIN_TOUCH_TARGET : ROW_HEIGHT;
  return (
    <View role="group" aria-label="Keypad" style={[styles.keypad, { paddingBottom }]}>
      {buildKeyRows(props, decimalSeparator).map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height }]}>
          {keys.map(key => (
            <Key key={key.label} {...key} style={styles.key} />
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { padding: spacing.xs, backgroundColor: colors.surfaceVariant },
  row: { flexDirection: 'row' },
  key: { flex: 1 },
}));
