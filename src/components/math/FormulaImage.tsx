import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { formulaImages } from '../../../generated/formulaImages';
import { useTheme } from '../theme/theme';

interface FormulaImageProps {
  formulaId: string;
  fontSize?: number;
  /** In points before the font scale applies. A taller formula shrinks to fit. */
  maxHeight?: number;
}

/**
 * A formula that KaTeX rendered at build time. It shrinks to its parent's width. It is decorative:
 * the parent provides the spoken form.
 */
export function FormulaImage({
  formulaId,
  fontSize = 17,
  maxHeight = Infinity,
}: FormulaImageProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { source, widthEm, heightEm } = formulaImages[formulaId];
  const width = widthEm * Math.min(fontSize, maxHeight / heightEm) * fontScale;
  // Yoga applies `aspectRatio` before `maxWidth`, so the height follows the measured width instead.
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const height = (Math.min(width, availableWidth) * heightEm) / widthEm;

  function measureWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setAvailableWidth(layout.width < Math.floor(width) ? layout.width : Infinity);
  }

  return (
    <View aria-hidden onLayout={measureWidth} style={[styles.frame, { width, height }]}>
      <Image
        source={source}
        tintColor={colors.onSurface}
        resizeMode="contain"
        fadeDuration={0}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  image: { width: '100%', height: '100%' },
});
