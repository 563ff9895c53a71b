import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Key, type KeyFace } from './Key';
import type { TextEdit } from './textEdits';

export interface ExpressionKey extends Pick<KeyFace, 'label' | 'textVariant'> {
  text: string;
  /** Defaults to `text`. */
  insertion?: string;
}

const BASIC_KEYS: ExpressionKey[] = [
  { text: 'x', label: 'x', textVariant: 'symbol' },
  { text: '^', label: 'To the power' },
];

const EXTENDED_KEYS: ExpressionKey[] = [
  { text: '(', label: 'Open bracket' },
  { text: ')', label: 'Close bracket' },
  { text: '+', label: 'Plus' },
  { text: '−', label: 'Minus' },
  { text: '×', label: 'Multiply' },
  { text: '/', label: 'Divide' },
  { text: '√', label: 'Square root', insertion: '√(' },
  { text: 'π', label: 'Pi' },
  ...['sin', 'cos', 'tan', 'exp', 'ln', 'log', 'abs'].map((name): ExpressionKey => ({
    text: name,
    label: name,
    textVariant: 'label',
    insertion: `${name}(`,
  })),
];

export const EXPRESSION_KEYS: readonly ExpressionKey[] = [...BASIC_KEYS, ...EXTENDED_KEYS];
export const EQUATION_KEYS: readonly ExpressionKey[] = [
  ...BASIC_KEYS,
  { text: '=', label: 'Equals' },
  ...EXTENDED_KEYS,
];

interface ExpressionKeyRowProps {
  keys: readonly ExpressionKey[];
  onEdit: (edit: TextEdit) => void;
  onHide: () => void;
}

/** The mathematical keys above the system keyboard. */
export const ExpressionKeyRow = memo(function ExpressionKeyRow({
  keys,
  onEdit,
  onHide,
}: ExpressionKeyRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Maths keys" style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {keys.map(({ insertion, ...face }) => (
          <Key
            key={face.label}
            {...face}
            tone="raised"
            onPress={() => onEdit({ type: 'insert', text: insertion ?? face.text })}
            style={styles.key}
          />
        ))}
      </ScrollView>
      <Key
        label="Hide keyboard"
        icon="keyboard-close-outline"
        tone="operator"
        onPress={onHide}
        style={styles.key}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', padding: spacing.xs, backgroundColor: colors.surfaceVariant },
  key: { width: 50, height: 50 },
}));
