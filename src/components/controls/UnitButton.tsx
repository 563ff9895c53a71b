import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getUnit } from '../../api/catalog';
import { getUnitLabel } from '../catalog/getUnitLabel';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

export interface UnitButtonProps {
  unitId: string;
  /** Starts the accessible name: "Unit for mass". */
  label: string;
  onPress: () => void;
  isOnResult?: boolean;
}

export function UnitButton({
  unitId,
  label,
  onPress,
  isOnResult = false,
}: UnitButtonProps): ReactElement {
  const styles = useStyles();
  const unit = getUnit(unitId);
  const unitLabel = getUnitLabel(unit);
  const color = isOnResult ? 'onResult' : 'onSurface';
  return (
    <Touchable
      label={`${label}: ${unitLabel}, ${unit.name}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.button, isOnResult && styles.onResult]}>
        <AppText variant="label" color={color} style={styles.label}>
          {unitLabel}
        </AppText>
        <Icon name="chevron-down" size={18} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: 3 },
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: 6,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  onResult: { backgroundColor: colors.resultControl },
  label: { flexShrink: 1 },
}));
