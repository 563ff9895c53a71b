import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../theme/AppText';
import { Icon, type IconName } from '../theme/Icon';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_TARGET, radius, type ColorRole, type TextVariant } from '../theme/tokens';

const MAX_FONT_SCALE = 1.2;

type KeyTone = 'digit' | 'operator' | 'raised' | 'primary';

const TONE_COLORS: Record<KeyTone, { foreground: ColorRole; background: ColorRole }> = {
  digit: { foreground: 'onSurface', background: 'surface' },
  operator: { foreground: 'primary', background: 'operatorKey' },
  raised: { foreground: 'primary', background: 'surface' },
  primary: { foreground: 'onPrimary', background: 'primary' },
};

export interface KeyFace {
  /** The accessible name. */
  label: string;
  text?: string;
  textVariant?: TextVariant;
  icon?: IconName;
  tone: KeyTone;
}

interface KeyProps extends KeyFace {
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function Key({
  label,
  text,
  textVariant = 'key',
  icon,
  tone,
  onPress,
  style,
}: KeyProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Touchable label={label} onPress={onPress} style={[styles.target, style]}>
      <View style={[styles.key, { backgroundColor: colors[background] }]}>
        {icon ? (
          <Icon name={icon} size={22} color={foreground} />
        ) : (
          <AppText variant={textVariant} color={foreground} maxFontScale={MAX_FONT_SCALE}>
            {text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The gap between keys is padding, so it belongs to the touch target.
  target: { minHeight: MIN_TOUCH_TARGET, padding: 3 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
