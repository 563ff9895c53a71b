import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Body } from '../../api/catalog';
import { BodyPicture } from '../../components/catalog/BodyPicture';
import { describeBody } from '../../components/catalog/describeBody';
import { AppText } from '../../components/theme/AppText';
import { createThemedStyles } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import { StarFieldCard } from './StarFieldCard';

const MIN_REGULAR_WIDTH = 390;
const REGULAR_SIZES = { picture: 156, name: 28 };
const COMPACT_SIZES = { picture: 112, name: 24 };
/** Above this font scale, the longest name does not fit beside the picture. */
const MAX_ROW_FONT_SCALE = 1.05;
const NAME_MAX_FONT_SCALE = 2;

/** The card at the top of a body's detail screen: its name, description and large picture. */
export function BodyHero({ body }: { body: Body }): ReactElement {
  const styles = useStyles();
  const sizes = useSafeAreaFrame().width < MIN_REGULAR_WIDTH ? COMPACT_SIZES : REGULAR_SIZES;
  return (
    <StarFieldCard style={styles.card}>
      <View style={styles.texts}>
        <AppText
          variant="display"
          color="onResult"
          size={sizes.name}
          maxFontScale={NAME_MAX_FONT_SCALE}
          style={styles.text}
        >
          {body.name}
        </AppText>
        <AppText color="onResultVariant" style={styles.text}>
          {describeBody(body)}
        </AppText>
      </View>
      <BodyPicture bodyId={body.id} size={sizes.picture} />
    </StarFieldCard>
  );
}

const useStyles = createThemedStyles(({ fontScale }) => {
  const isStacked = fontScale > MAX_ROW_FONT_SCALE;
  return {
    card: {
      flexDirection: isStacked ? 'column-reverse' : 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginBottom: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.lg,
    },
    texts: isStacked ? { alignSelf: 'stretch' } : { flex: 1, gap: 2 },
    text: { textAlign: isStacked ? 'center' : 'left' },
  };
});
