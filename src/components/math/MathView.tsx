import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import mathPage from '../../../generated/mathPage.json';
import { AppText } from '../theme/AppText';
import { useTheme } from '../theme/theme';
import { spacing, TYPOGRAPHY } from '../theme/tokens';
import { BundledPage } from './BundledPage';
import type { MathBlock, MathPageData, MathPageEvent } from './pageMessages';

interface MathViewProps {
  blocks: MathBlock[];
  /** The Unicode form of `blocks`, shown if the page fails to load. */
  text: string;
  /** Defaults to `text`. */
  speech?: string;
  fontSize?: number;
}

/** Typesets LaTeX live in the math page and takes the height of the output. Use one per screen. */
export function MathView({
  blocks,
  text,
  speech = text,
  fontSize = 17,
}: MathViewProps): ReactElement {
  const { colors, fontScale } = useTheme();
  // A WebView without height does not lay out its page, so the height is at least 1.
  const [height, setHeight] = useState(1);
  const data: MathPageData = {
    blocks,
    mathFontSize: fontSize * fontScale,
    headingFontSize: TYPOGRAPHY.caption.fontSize * fontScale,
    colors: {
      text: colors.onSurface,
      heading: colors.onSurfaceVariant,
      divider: colors.outlineVariant,
      badge: colors.primaryContainer,
      badgeText: colors.onPrimaryContainer,
    },
  };
  const hasSteps = blocks.some(block => block.heading);
  return (
    <View accessible role="img" aria-label={speech} aria-hidden={speech === ''}>
      <BundledPage<MathPageEvent>
        html={mathPage.html}
        data={data}
        onEvent={event => setHeight(Math.max(1, event.height))}
        height={height}
        fallback={
          text !== '' && (
            <AppText
              variant={hasSteps ? 'body' : 'value'}
              style={[styles.fallback, !hasSteps && styles.centered]}
            >
              {text}
            </AppText>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { padding: spacing.lg },
  centered: { textAlign: 'center' },
});
