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

/** Above this font scale, the longest name does not fit beside the picture. */
const MAX_ROW_FONT_SCALE = 1.05;
const NAME_MAX_FONT_SCALE = 2;

/** Returns the largest sizes at which the longest name fits beside the picture. */
function getHeroSizes(screenWidth: number): { picture: number; name: number } {
  if (screenWidth >= 390) return { picture: 156, name: 28 };
  if (screenWidth >= 360) return { picture: 136, name: 26 };
  return { picture: 108, name: 24 };
}

/** The card at the top of a body's detail screen: its name, description and large picture. */
export function BodyHero({ body }: { body: Body }): ReactElement {
  const styles = useStyles();
  const sizes = getHeroSizes(useSafeAreaFrame().width);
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
