import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../theme/AppText';
import { Icon, type IconName } from '../theme/Icon';
import { createThemedStyles, useTheme } from '../theme/theme';
import { MIN_TOUCH_TARGET, radius, spacing, type AccentName } from '../theme/tokens';
import { Touchable } from './Touchable';

export interface ChipAppearance {
  label: string;
  icon?: IconName;
  /** Colours the icon or, without an icon, the whole chip. */
  accent?: AccentName;
}

interface ChipProps extends ChipAppearance {
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, accent, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const { accents } = useTheme();
  const fillAccent = icon ? undefined : accent;
  const fillColor = fillAccent && accents[fillAccent][isSelected ? 'foreground' : 'tint'];
  return (
    <Touchable role="radio" aria-checked={isSelected} label={label} onPress={onPress}>
      <View
        style={[
          styles.chip,
          isSelected && styles.selected,
          fillColor !== undefined && { backgroundColor: fillColor, borderColor: fillColor },
        ]}
      >
        {isSelected && <Icon name="check" size={18} color="onPrimary" />}
        {!isSelected && icon && <Icon name={icon} size={18} accent={accent} />}
        <AppText
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'onSurface'}
          accent={isSelected ? undefined : fillAccent}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: 5,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
