import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Body } from '../../api/catalog';
import { BodyPicture, ROW_PICTURE_SIZE } from '../../components/catalog/BodyPicture';
import { describeBody } from '../../components/catalog/describeBody';
import { ListRow } from '../../components/layout/ListRow';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import { formatBodySummary } from './formatBody';
import { useOpenBody } from './useOpenBody';

const NESTED_PICTURE_SIZE = 32;

interface BodyRowProps {
  body: Body;
  /** Indents the row below its parent's row. */
  isNested?: boolean;
}

export function BodyRow({ body, isNested = false }: BodyRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const openBody = useOpenBody();
  const { decimalSeparator } = useNumberFormat();
  const summary = formatBodySummary(body, decimalSeparator);
  return (
    <ListRow
      leading={
        <View style={isNested && styles.nestedPicture}>
          <BodyPicture bodyId={body.id} size={isNested ? NESTED_PICTURE_SIZE : ROW_PICTURE_SIZE} />
        </View>
      }
      title={body.name}
      caption={summary}
      // Large text and screen readers have no indentation to identify a moon's parent.
      subtitle={isNested && isLargeText ? describeBody(body) : undefined}
      accessibilityLabel={isNested ? `${body.name}, ${describeBody(body)}, ${summary}` : undefined}
      trailingIcon="chevron-right"
      onPress={() => openBody(body.id)}
    />
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  nestedPicture: { marginLeft: isLargeText ? 0 : ROW_PICTURE_SIZE + spacing.md },
}));
