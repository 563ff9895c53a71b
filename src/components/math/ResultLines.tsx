import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../theme/AppText';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import type { ResultValue } from './resultValues';
import { SymbolText } from './SymbolText';

const MIN_FONT_SIZE = 16;
/** A slight overestimate of the mean advance width in the result font, in em. */
const CHARACTER_WIDTH_EM = 0.6;

function countCharacters({ symbol, text }: ResultValue): number {
  return (
    text.length + (symbol === undefined ? 0 : `${symbol}=`.replace(/[_^{}]/g, '').length + 0.5)
  );
}

interface ResultLinesProps {
  values: readonly ResultValue[];
  maxFontSize: number;
}

/** Shrinks the values until the longest fits the width; below the minimum size they wrap. */
export function ResultLines({ values, maxFontSize }: ResultLinesProps): ReactElement {
  const { fontScale } = useTheme();
  const [width, setWidth] = useState(Infinity);
  const maxCharacterCount = Math.max(...values.map(countCharacters));
  const fittingSize = Math.floor(width / (maxCharacterCount * CHARACTER_WIDTH_EM * fontScale));
  const size = Math.min(maxFontSize, Math.max(MIN_FONT_SIZE / Math.sqrt(fontScale), fittingSize));
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {values.map(({ symbol, text, remark }, index) => (
        <View key={index} style={styles.line}>
          {symbol !== undefined && (
            <SymbolText markup={`${symbol}\u00A0=`} size={size} color="onResultVariant" />
          )}
          <AppText variant="result" size={size} color="onResult" style={styles.text}>
            {text}
          </AppText>
          {remark !== undefined && (
            <AppText variant="caption" color="onResultVariant">
              {remark}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  text: { maxWidth: '100%' },
});
