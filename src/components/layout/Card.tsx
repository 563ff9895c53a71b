import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { radius } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.segment, styles.first, styles.last, style]} {...viewProps} />;
}

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card, so that a virtualised list can draw a card row by row. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

/** A card with a divider between its children. */
export function RowCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
