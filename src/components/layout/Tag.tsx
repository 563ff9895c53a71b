import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../theme/AppText';
import { Icon, type IconName } from '../theme/Icon';
import { useTheme } from '../theme/theme';
import { radius, spacing, type AccentName } from '../theme/tokens';

interface TagProps {
  label: string;
  accent: AccentName;
  icon?: IconName;
  maxFontScale?: number;
}

/** A tinted, non-interactive label. */
export function Tag({ label, accent, icon, maxFontScale }: TagProps): ReactElement {
  const { accents } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: accents[accent].tint }]}>
      {icon && <Icon name={icon} size={16} accent={accent} />}
      <AppText
        variant="captionStrong"
        accent={accent}
        maxFontScale={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
