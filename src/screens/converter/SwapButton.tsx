import type { ReactElement } from 'react';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/theme/Icon';
import { createThemedStyles } from '../../components/theme/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../components/theme/tokens';

interface SwapButtonProps {
  /** False while the field has a message beneath it, which the button must not cover. */
  overlapsField: boolean;
  onPress: () => void;
}

/** Sits in the gap between the field and the result card. */
export function SwapButton({ overlapsField, onPress }: SwapButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label="Swap units"
      onPress={onPress}
      style={[styles.button, !overlapsField && styles.detached]}
    >
      <Icon name="swap-vertical" color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  button: {
    zIndex: 1,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: isLargeText ? 0 : -spacing.lg,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  detached: { marginTop: 0 },
}));
