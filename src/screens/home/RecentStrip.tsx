import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useUserData } from '../../components/providers/StoreProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { AppText } from '../../components/theme/AppText';
import { createThemedStyles } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import { openItem, useRootNavigation } from '../routes';
import { summarizeItem } from './summarizeItem';

export function RecentStrip(): ReactElement | null {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { decimalSeparator } = useNumberFormat();
  const items = useUserData(userData => userData.recentItems).flatMap(({ kind, refId }) => {
    const reference = { kind, id: refId };
    const summary = summarizeItem(reference, decimalSeparator);
    return summary ? [{ reference, ...summary }] : [];
  });
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title="Recent" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {items.map(({ reference, title, picture }) => (
          <Touchable
            key={`${reference.kind}/${reference.id}`}
            label={`${title}, recent`}
            onPress={() => openItem(navigation, reference)}
          >
            <Card style={styles.card}>
              <View style={styles.picture}>{picture}</View>
              <AppText variant="caption" color="onSurfaceVariant">
                {title}
              </AppText>
            </Card>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  strip: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: {
    flexGrow: 1,
    minWidth: 112,
    maxWidth: 280,
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  picture: { minHeight: 40 * fontScale, alignItems: 'flex-start', justifyContent: 'center' },
}));
