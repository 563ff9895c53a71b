import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { GreekLetter } from '../../api/catalog';
import { Touchable } from '../../components/controls/Touchable';
import { SymbolText } from '../../components/math/SymbolText';
import { useStore } from '../../components/providers/StoreProvider';
import { useCopyText } from '../../components/providers/useCopyText';
import { AppText } from '../../components/theme/AppText';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../components/theme/tokens';
import {
  describeLetter,
  listLetterCases,
  UNUSED_LETTER_NOTE,
  type LetterCase,
} from './letterCases';

const GLYPH_SIZE = 25;
/** Below this screen width, the two buttons stack to leave more width for the meanings. */
const MIN_REGULAR_WIDTH = 360;

interface LetterRowProps {
  letter: GreekLetter;
  isHighlighted: boolean;
}

function CopyButton({
  letter,
  letterCase: { label, glyph, isUpright, accent },
  isHighlighted,
}: LetterRowProps & { letterCase: LetterCase }): ReactElement {
  const styles = useStyles();
  const { colors, accents } = useTheme();
  const store = useStore();
  const copyText = useCopyText();
  const description = `${glyph} (${label.toLowerCase()} ${letter.id})`;

  function copyGlyph(): void {
    copyText(glyph, description);
    void store.addRecentItem('greek-letter', letter.id);
  }

  return (
    <Touchable
      label={`Copy ${description}`}
      onPress={copyGlyph}
      style={[
        styles.button,
        { backgroundColor: isHighlighted ? colors.surface : accents[accent].tint },
      ]}
    >
      <SymbolText markup={glyph} isUpright={isUpright} accent={accent} size={GLYPH_SIZE} />
    </Touchable>
  );
}

export function LetterRow(props: LetterRowProps): ReactElement {
  const { letter, isHighlighted } = props;
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const hasStackedButtons = useSafeAreaFrame().width < MIN_REGULAR_WIDTH && !isLargeText;
  const letterCases = listLetterCases(letter);
  const usedCases = letterCases.filter(letterCase => letterCase.uses.length > 0);
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {isHighlighted && <View style={styles.highlightBar} />}
      <View style={[styles.buttons, hasStackedButtons && styles.stackedButtons]}>
        {letterCases.map(letterCase => (
          <CopyButton key={letterCase.label} letterCase={letterCase} {...props} />
        ))}
      </View>
      <View
        accessible
        role="group"
        aria-label={describeLetter(letter, isHighlighted)}
        style={styles.texts}
      >
        <AppText variant="label">{letter.name}</AppText>
        {usedCases.map(({ label, accent, uses }) => (
          <AppText key={label} variant="caption" color="onSurfaceVariant">
            <AppText variant="captionStrong" accent={accent}>
              {label}:
            </AppText>{' '}
            {uses.join('\u00a0· ')}
          </AppText>
        ))}
        {usedCases.length === 0 && (
          <AppText variant="caption" color="onSurfaceVariant">
            {UNUSED_LETTER_NOTE}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale, isLargeText }) => {
  const buttonSize = Math.max(MIN_TOUCH_TARGET, 38 * fontScale);
  return {
    row: {
      flexDirection: isLargeText ? 'column' : 'row',
      alignItems: 'flex-start',
      gap: spacing.md,
      padding: spacing.md,
    },
    highlighted: { backgroundColor: colors.primaryContainer },
    highlightBar: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: 4,
      backgroundColor: colors.primary,
    },
    buttons: { flexDirection: 'row', gap: 6 },
    stackedButtons: { flexDirection: 'column' },
    button: {
      width: buttonSize,
      minHeight: buttonSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    texts: {
      flex: isLargeText ? undefined : 1,
      alignSelf: 'stretch',
      justifyContent: 'center',
      gap: 2,
    },
  };
});
