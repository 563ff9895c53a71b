import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { useCopyText } from '../providers/useCopyText';
import { AppText } from '../theme/AppText';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Card } from './Card';

export interface Property {
  label: string;
  /** The value with its unit, or the reason why there is none. */
  text: string;
  caption?: string;
  /** The number that a press copies. Undefined where there is no value. */
  clipboardText?: string;
}

function PropertyCard({ label, text, caption, clipboardText }: Property): ReactElement {
  const styles = useStyles();
  const copyText = useCopyText();
  const hasValue = clipboardText !== undefined;
  const accessibleName = [label, text, caption].filter(Boolean).join(', ');
  const card = (
    <Card style={styles.card}>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant={hasValue ? 'label' : 'body'} size={16}>
        {text}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      )}
    </Card>
  );

  if (!hasValue)
    return (
      <View accessible role="group" aria-label={accessibleName} style={styles.cell}>
        {card}
      </View>
    );
  return (
    <Touchable
      label={accessibleName}
      accessibilityHint="Copies the value"
      onPress={() => copyText(clipboardText)}
      style={styles.cell}
    >
      {card}
    </Touchable>
  );
}

/** Measured values in two columns of cards. Pressing a card copies its value. */
export function PropertyGrid({ properties }: { properties: readonly Property[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {properties.map(property => (
        <PropertyCard key={property.label} {...property} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: isLargeText ? '100%' : '50%', padding: spacing.xs },
  card: {
    flexGrow: 1,
    gap: 1,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
}));
